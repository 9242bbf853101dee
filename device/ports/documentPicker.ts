import type {OutgoingFile} from './share';

export interface PickedDocument {
  fileName: string;
  /** Undefined when the document provider does not report it. */
  byteCount?: number;
  /** Resolves to the path of a cache copy, which the caller must remove. */
  copyToCache: () => Promise<string>;
}

export interface DocumentPickerPort {
  /** Resolves to undefined when the user cancels. */
  pickDocument: () => Promise<PickedDocument | undefined>;
  /** Copies the file to a location that the user picks. Rejects on failure. */
  saveDocument: (file: OutgoingFile) => Promise<'saved' | 'cancelled'>;
}
