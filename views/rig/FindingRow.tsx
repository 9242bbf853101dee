import type {FC} from 'react';
import {WrapRow} from '../../components/layout/Stack';
import {ListRow} from '../../components/ListRow';
import {LatestFindingPhoto} from '../../components/photos/LatestFindingPhoto';
import {RatingBadge} from '../../components/ratings/RatingBadge';
import {Typography} from '../../components/Typography';
import {countDaysBetween} from '../../domain/dates';
import type {OpenFinding} from '../../domain/inspections/findings';
import type {Rig} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {formatLatestRating} from '../../i18n/statusText';
import {useStoreSelector} from '../../store/hooks';
import {selectToday} from '../../store/runtime';
import {messages} from './messages';

export const FindingRow: FC<{finding: OpenFinding; rig: Rig}> = ({
  finding,
  rig,
}) => {
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const today = useStoreSelector(selectToday);
  const isOnBoat = finding.type === 'boat';
  const days = Math.max(0, countDaysBetween(finding.openedAt, today));

  const openFinding = (): Promise<void> =>
    isOnBoat
      ? openScreen('BoatFinding', {findingId: finding.id})
      : openScreen('ComponentDetail', {componentId: finding.id});

  return (
    <ListRow
      title={
        isOnBoat
          ? finding.description
          : formatComponentName(formatter, finding.component, rig)
      }
      actions={<LatestFindingPhoto finding={finding} />}
      onPress={openFinding}>
      <WrapRow>
        <RatingBadge rating={finding.rating} />
        <Typography variant="label">
          {formatter.formatText(messages.findingAge, {days})}
        </Typography>
      </WrapRow>
      {finding.note ? (
        <Typography numberOfLines={4}>{finding.note}</Typography>
      ) : null}
      <Typography variant="secondary">
        {formatLatestRating(formatter, finding)}
      </Typography>
    </ListRow>
  );
};
