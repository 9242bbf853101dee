export interface ArchiveEntry {
  path: string;
  isDirectory: boolean;
  /** Uncompressed size. */
  byteCount: number;
}

export interface ArchiveOptions {
  /** `fraction` is 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the operation and may leave partial output. */
  signal?: AbortSignal;
}

interface ExtractOptions extends ArchiveOptions {
  /**
   * Extracts only these entries. A directory's path selects all under it. Keep
   * the list short: the native code compares every entry with every path.
   */
  entryPaths?: string[];
}

/** Zip operations that run natively, outside JavaScript memory. */
export interface ArchivePort {
  /**
   * Stores each listed file, and the contents of each listed directory, at the
   * archive's root without compression. `archivePath` must not exist.
   */
  createArchive: (
    sourcePaths: string[],
    archivePath: string,
    options?: ArchiveOptions,
  ) => Promise<void>;
  /** Rejects when the file is not a readable zip. */
  listEntries: (archivePath: string) => Promise<ArchiveEntry[]>;
  extractArchive: (
    archivePath: string,
    targetDirectory: string,
    options?: ExtractOptions,
  ) => Promise<void>;
}
