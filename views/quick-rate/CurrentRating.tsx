import type {FC} from 'react';
import {Stack} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {formatRating} from '../../i18n/inspectionText';
import {formatLatestRating} from '../../i18n/statusText';
import {selectPendingDefect} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectLatestRating} from '../../store/inspections/latestRatings';
import {messages} from './messages';

interface CurrentRatingProps {
  component: Component;
  rig: Rig;
}

export const CurrentRating: FC<CurrentRatingProps> = ({component, rig}) => {
  const formatter = useFormatter();
  const {formatText, formatDate} = formatter;
  const latest = useStoreSelector(state =>
    selectLatestRating(state, component.id),
  );
  const pending = useStoreSelector(state =>
    selectPendingDefect(state, component.id),
  );
  const latestRating = formatLatestRating(formatter, latest);
  return (
    <Stack gap="xs">
      <Typography variant="title">
        {formatComponentName(formatter, component, rig)}
      </Typography>
      <Typography variant="secondary">
        {latest
          ? formatText(messages.latestRating, {latestRating})
          : latestRating}
      </Typography>
      {latest?.findingNote ? (
        <Typography numberOfLines={3}>{latest.findingNote}</Typography>
      ) : null}
      {pending && (
        <Typography variant="secondary">
          {formatText(messages.pendingDefect, {
            rating: formatRating(formatter, pending.rating),
            date: formatDate(pending.ratedAt),
          })}
        </Typography>
      )}
    </Stack>
  );
};
