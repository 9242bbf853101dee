export interface StoragePort {
  /** A missing key maps to null. At most 999 keys per call. */
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Atomic. Overlapping calls are not ordered. At most 999 entries per call. */
  setMany: (entries: Record<string, string>) => Promise<void>;
}
