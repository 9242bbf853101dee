import type {StoragePort} from '../../device/ports/storage';
import type {Database} from '../../domain/records/database';
import {createTaskQueue} from '../../domain/taskQueue';
import type {StoredLayout} from './readRows';
import {
  EMPTY_LAYOUT,
  listAllRows,
  listChangedRows,
  updateLayout,
  type Row,
  type RowLayout,
} from './rowLayout';
import {writeRows} from './writeRows';

/** Writes the database to storage rows, one atomic commit at a time. */
interface Engine {
  /** Unlocks `commit`, starting from what storage is known to hold. */
  open: (stored: StoredLayout) => void;
  /** Sets the database that the next `commit` writes. */
  stage: (database: Database) => void;
  /** Writes the dirty rows. They stay dirty until a write succeeds. */
  commit: () => Promise<void>;
  /**
   * Overwrites every row and unlocks `commit`. `onReplaced` runs before any
   * other database can be staged.
   */
  replace: (database: Database, onReplaced: () => void) => Promise<void>;
}

export const createEngine = (storage: StoragePort): Engine => {
  const enqueueTask = createTaskQueue();
  const dirtyRows = new Map<string, Row>();
  let layout: RowLayout | undefined;
  let stagedDatabase = EMPTY_LAYOUT.database;

  const markDirty = (rows: Row[]): void =>
    rows.forEach(row => dirtyRows.set(row.key, row));

  const open = (stored: StoredLayout): void => {
    layout = stored.layout;
    stagedDatabase = layout.database;
    dirtyRows.clear();
    if (stored.status === 'outdated') {
      markDirty(listAllRows(layout));
    }
  };

  const commit = async (): Promise<void> => {
    if (!layout) {
      return;
    }
    const previousLayout = layout;
    layout = updateLayout(previousLayout, stagedDatabase);
    markDirty(listChangedRows(previousLayout, layout));
    if (dirtyRows.size > 0) {
      await writeRows(storage, layout, [...dirtyRows.values()]);
      dirtyRows.clear();
    }
  };

  const replace: Engine['replace'] = async (database, onReplaced) => {
    const nextLayout = updateLayout(EMPTY_LAYOUT, database);
    // If a rejected write was applied after all, the next commit reverts it.
    markDirty(layout ? listAllRows(layout) : []);
    await writeRows(storage, nextLayout, listAllRows(nextLayout));
    open({layout: nextLayout, status: 'current'});
    onReplaced();
  };

  return {
    open,
    stage: database => {
      stagedDatabase = database;
    },
    commit: () => enqueueTask(commit),
    replace: (database, onReplaced) =>
      enqueueTask(() => replace(database, onReplaced)),
  };
};
