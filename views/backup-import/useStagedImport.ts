import {useEffect, useState} from 'react';
import type {BackupTask} from '../../components/backup/useBackupTask';
import type {ImportSource} from '../../device/ports/screens';
import {
  discardImport,
  stageLocalCopy,
  stagePickedBackup,
  type StagedImport,
} from '../../store/backup/stageImport';
import {useStoreDispatch} from '../../store/hooks';

/** Checks `source`, and removes its temporary copy when the screen closes. */
export const useStagedImport = (
  source: ImportSource,
  runTask: BackupTask['runTask'],
): StagedImport | undefined => {
  const dispatch = useStoreDispatch();
  const [staged, setStaged] = useState<StagedImport>();

  useEffect(() => {
    const staging = runTask(({signal}) =>
      'document' in source
        ? stagePickedBackup(source.document, signal)
        : stageLocalCopy(source.localCopyFileName, signal),
    ).then(result => (result.ok ? result.value : undefined));
    staging.then(setStaged);
    return () => {
      staging.then(value => value && dispatch(discardImport(value)));
    };
  }, [dispatch, runTask, source]);

  return staged;
};
