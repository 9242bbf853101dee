import {useCallback, useEffect, useRef, useState} from 'react';
import {createFailure} from '../../domain/result';
import type {BackupProblem, BackupResult} from '../../store/backup/backupError';
import {useStoreDispatch} from '../../store/hooks';
import type {TaskOptions} from '../../store/backup/timeSlices';
import type {AppThunk} from '../../store/types';

interface TaskState {
  /** 0 to 1 while a task runs, otherwise undefined. */
  fraction?: number;
  /** Why the last task failed. A cancellation is not a problem. */
  problem?: BackupProblem;
}

export interface BackupTask extends TaskState {
  runTask: <TValue>(
    createThunk: (
      options: TaskOptions,
    ) => AppThunk<Promise<BackupResult<TValue>>>,
  ) => Promise<BackupResult<TValue>>;
  cancelTask: () => void;
}

/** Runs one export or import at a time, and aborts it when the screen closes. */
export const useBackupTask = (): BackupTask => {
  const dispatch = useStoreDispatch();
  const [state, setState] = useState<TaskState>({});
  const controllerRef = useRef<AbortController>(undefined);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<BackupTask['runTask']>(
    async createThunk => {
      if (controllerRef.current) {
        return createFailure({code: 'cancelled'});
      }
      const controller = new AbortController();
      controllerRef.current = controller;
      let shownPercent: number | undefined;
      const onProgress = (fraction: number): void => {
        const percent = Math.floor(fraction * 100);
        // A native progress event can arrive after its task has ended.
        if (controllerRef.current === controller && percent !== shownPercent) {
          shownPercent = percent;
          setState({fraction});
        }
      };
      onProgress(0);
      const result = await dispatch(
        createThunk({signal: controller.signal, onProgress}),
      );
      controllerRef.current = undefined;
      const hasProblem = !result.ok && result.error.code !== 'cancelled';
      setState(hasProblem ? {problem: result.error} : {});
      return result;
    },
    [dispatch],
  );

  return {...state, runTask, cancelTask};
};
