import type {FC} from 'react';
import {FLAG_THRESHOLD_PERCENT} from '../../domain/tension/change';
import type {SeriesEntry} from '../../domain/tension/series';
import {useFormatter} from '../../helpers/services';
import {formatSinceBaseline} from '../../i18n/tensionText';
import {Badge} from '../Badge';
import {Typography} from '../Typography';
import {tensionMessages} from './messages';
import {ReadingChangeLabel} from './ReadingChangeLabel';

/** A stored reading's change and drift, in words. */
export const EntryChanges: FC<{entry: SeriesEntry}> = ({
  entry: {sincePrevious, sinceBaseline, isMistaken},
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  if (!sincePrevious) {
    return (
      <Typography variant="secondary">
        {formatText(
          isMistaken ? tensionMessages.mistaken : tensionMessages.firstOnScale,
        )}
      </Typography>
    );
  }
  return (
    <>
      <ReadingChangeLabel change={sincePrevious} />
      {sinceBaseline && (
        <Typography variant="secondary">
          {formatSinceBaseline(formatter, sinceBaseline)}
        </Typography>
      )}
      {sinceBaseline?.isFlagged && !sincePrevious.isFlagged && (
        <Badge
          icon="stock"
          label={formatText(tensionMessages.drift, {
            percent: FLAG_THRESHOLD_PERCENT,
          })}
        />
      )}
    </>
  );
};
