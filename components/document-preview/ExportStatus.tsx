import type {FC} from 'react';
import type {PdfExportState} from '../../documents/export/usePdfExport';
import {useFormatter} from '../../helpers/services';
import {Stack} from '../layout/Stack';
import {Notice} from '../Notice';
import {ProgressIndicator} from '../ProgressIndicator';
import {Typography} from '../Typography';
import {messages} from './messages';

export const ExportStatus: FC<{state: PdfExportState}> = ({state}) => {
  const {formatText} = useFormatter();
  switch (state.status) {
    case 'idle':
      return null;
    case 'working': {
      const {preparedPhotoCount, photoCount} = state.progress;
      const label =
        preparedPhotoCount < photoCount
          ? formatText(messages.preparingPhotos, {
              number: preparedPhotoCount + 1,
              count: photoCount,
            })
          : formatText(messages.rendering);
      // Starting and rendering each count as one step.
      const fraction = (preparedPhotoCount + 1) / (photoCount + 2);
      return (
        <Stack gap="xs">
          <Typography variant="secondary">{label}</Typography>
          <ProgressIndicator fraction={fraction} label={label} />
        </Stack>
      );
    }
    case 'notShared':
      return (
        <Notice
          tone={state.reason === 'unavailable' ? 'alert' : 'info'}
          title={formatText(messages.savedTitle)}
          text={formatText(
            state.reason === 'unavailable'
              ? messages.shareUnavailable
              : messages.shareCancelled,
            {fileName: state.file.fileName},
          )}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="alert"
          title={formatText(messages.failedTitle)}
          text={formatText(messages.failedText)}
        />
      );
  }
};
