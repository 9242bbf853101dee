import {ignoreFailure} from './ignoreFailure';
import type {AppThunk} from './types';

/** Never rejects: a failure shows as `runtime.hasUnsavedChanges`. */
export const retrySave =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {saveChanges}) =>
    ignoreFailure(saveChanges());
