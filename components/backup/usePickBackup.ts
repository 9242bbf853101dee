import type {ImportSource} from '../../device/ports/screens';
import {useDevice, useFormatter, useShowToast} from '../../helpers/services';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {backupMessages} from './messages';

/** Returns a press handler that opens the system's file picker. */
export const usePickBackup = (
  onPicked: (source: ImportSource) => void,
): (() => Promise<void>) => {
  const {documentPicker} = useDevice();
  const {formatText} = useFormatter();
  const showToast = useShowToast();
  // The picker rejects a second request while it is open.
  return useExclusiveCallback(() =>
    documentPicker.pickDocument().then(
      document => document && onPicked({document}),
      () => showToast({text: formatText(backupMessages.pickerFailed)}),
    ),
  );
};
