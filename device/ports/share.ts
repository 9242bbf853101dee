export interface OutgoingFile {
  path: string;
  /** The name that the recipient sees. It contains no path separator. */
  fileName: string;
  mimeType: string;
}

export type ShareResult = 'shared' | 'cancelled' | 'unavailable';

export interface SharePort {
  /** Shares a cache copy and leaves `file.path` unchanged. Never rejects. */
  shareFile: (file: OutgoingFile) => Promise<ShareResult>;
}

/** The subdirectory of the cache directory that holds shared copies. */
export const SHARE_CACHE_DIRECTORY_NAME = 'shared';
