import {createStore, delMany, entries, setMany} from 'idb-keyval';

export type FileNode = Blob | 'directory';

interface FileTable {
  nodes: ReadonlyMap<string, FileNode>;
  setNode: (path: string, node: FileNode) => Promise<void>;
  deleteNodes: (paths: string[]) => Promise<void>;
}

/** A content key and its blob, or a path and its content key or `directory`. */
type Row = [string, Blob | string];

/**
 * Persists nodes by path. Paths that share a blob store it once, and writes made
 * together share a transaction, so that thousands of sample photos load quickly.
 */
export const openFileTable = async (namespace: string): Promise<FileTable> => {
  const store = createStore(`${namespace}-files`, 'files');
  const rows = new Map(await entries<string, Row[1]>(store));
  const referencedKeys = new Set(rows.values());
  const nodes = new Map<string, FileNode>();
  const unusedKeys: string[] = [];
  for (const [key, value] of rows) {
    if (typeof value === 'string') {
      const content = rows.get(value);
      nodes.set(key, content instanceof Blob ? content : 'directory');
    } else if (!referencedKeys.has(key)) {
      unusedKeys.push(key);
    }
  }
  await delMany(unusedKeys, store);

  const contentKeys = new WeakMap<Blob, string>();
  const pendingRows: Row[] = [];
  let pendingWrite = Promise.resolve();

  const enqueueRow = (row: Row): void => {
    if (pendingRows.length === 0) {
      pendingWrite = Promise.resolve().then(() =>
        setMany(pendingRows.splice(0), store),
      );
    }
    pendingRows.push(row);
  };

  const enqueueContent = (blob: Blob): string => {
    const contentKey = crypto.randomUUID();
    contentKeys.set(blob, contentKey);
    enqueueRow([contentKey, blob]);
    return contentKey;
  };

  return {
    nodes,
    setNode: async (path, node) => {
      enqueueRow([
        path,
        node === 'directory'
          ? node
          : (contentKeys.get(node) ?? enqueueContent(node)),
      ]);
      await pendingWrite;
      nodes.set(path, node);
    },
    deleteNodes: async paths => {
      await delMany(paths, store);
      paths.forEach(path => nodes.delete(path));
    },
  };
};
