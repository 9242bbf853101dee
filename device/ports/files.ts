export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

/** Paths are absolute and decoded, with no `file://` prefix. */
export interface FilesPort {
  /** Persistent. iOS moves it on update, so records never store it. */
  documentDirectory: string;
  /** The system may clear it at any time. */
  cacheDirectory: string;
  /** Rejects when the file is missing. */
  getByteCount: (path: string) => Promise<number>;
  getFreeByteCount: () => Promise<number>;
  /** Resolves to an empty array when the directory is missing. */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  /** Creates parents too. Resolves when the directory exists. */
  createDirectory: (path: string) => Promise<void>;
  /** `targetPath` must not exist. A failure may leave a partial file. */
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** `targetPath` must not exist. */
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Recursive. Resolves when the path is missing. */
  removePath: (path: string) => Promise<void>;
  /** Invalid UTF-8 rejects on iOS and gives replacement characters on Android. */
  readText: (path: string) => Promise<string>;
  readBase64: (path: string) => Promise<string>;
  /** Unsigned bytes, fewer than `byteCount` when the file is shorter. */
  readLeadingBytes: (path: string, byteCount: number) => Promise<number[]>;
  /** UTF-8. Not atomic on Android. */
  writeText: (path: string, text: string) => Promise<void>;
  appendText: (path: string, text: string) => Promise<void>;
  /** A URI that `Image` can load. Loading fails when the file is missing. */
  getImageUri: (path: string) => string;
}
