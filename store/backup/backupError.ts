import {createFailure, createSuccess, type Result} from '../../domain/result';

export type BackupProblemCode =
  | 'cancelled'
  | 'emptyFile'
  | 'foreignFile'
  | 'damagedFile'
  | 'newerFormat'
  | 'tooLarge'
  | 'unsafePath'
  | 'multipleBackups'
  | 'invalidRecord'
  | 'brokenReference'
  | 'missingRecords'
  | 'noSpace'
  | 'nothingReadable'
  | 'sharingUnavailable'
  | 'deviceFailed';

export interface BackupProblem {
  code: BackupProblemCode;
  /** The offending field or archive entry, such as `components[12].side`. */
  location?: string;
}

export type BackupResult<TValue> = Result<TValue, BackupProblem>;

/** Ends an export or import. `toBackupResult` turns it into a failure. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(code: BackupProblemCode, location?: string) {
    super(location ? `${code} at ${location}` : code);
    this.problem = {code, location};
  }
}

/** Any other rejection is a failed storage, file or archive call. */
export const toBackupResult = async <TValue>(
  task: Promise<TValue>,
  signal?: AbortSignal,
): Promise<BackupResult<TValue>> => {
  try {
    return createSuccess(await task);
  } catch (error) {
    if (signal?.aborted) {
      return createFailure({code: 'cancelled'});
    }
    return createFailure(
      error instanceof BackupError ? error.problem : {code: 'deviceFailed'},
    );
  }
};
