import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ConditionBadge} from '../../components/condition/ConditionBadge';
import {LifeLabel} from '../../components/condition/LifeLabel';
import {Stack, WrapRow} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {Typography} from '../../components/Typography';
import {getRatingCondition} from '../../domain/condition';
import type {LatestRating} from '../../domain/records/inspection';
import type {ComponentStatus} from '../../domain/rigStatus';
import {useFormatter} from '../../helpers/services';
import {CORNER_RADIUS, SPACING, useColors} from '../../helpers/theme';
import {formatLatestRating, formatStatusWord} from '../../i18n/statusText';
import {locationMessages, ratingMessages} from '../../i18n/vocabulary';
import {selectPendingDefect} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {messages} from './messages';

const styles = StyleSheet.create({
  finding: {borderRadius: CORNER_RADIUS, padding: SPACING.md},
});

const FindingPanel: FC<{latestRating: LatestRating}> = ({
  latestRating: {rating, location, findingNote, findingOpenedAt},
}) => {
  const {formatText, formatDate} = useFormatter();
  const {tint, text} = useColors().condition[getRatingCondition(rating)];
  if (!findingOpenedAt) {
    return null;
  }
  return (
    <Stack gap="xs" style={[styles.finding, {backgroundColor: tint}]}>
      <Typography variant="strong" color={text}>
        {formatText(messages.finding, {date: formatDate(findingOpenedAt)})}
      </Typography>
      {location && (
        <Typography>{formatText(locationMessages[location])}</Typography>
      )}
      {findingNote ? <Typography>{findingNote}</Typography> : null}
      <Typography variant="secondary">
        {formatText(messages.findingHelp)}
      </Typography>
    </Stack>
  );
};

export const ConditionSummary: FC<{status: ComponentStatus}> = ({status}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {component, condition, life, latestRating} = status;
  const pendingRating = useStoreSelector(
    state => selectPendingDefect(state, component.id)?.rating,
  );

  return (
    <Stack gap="sm">
      <WrapRow>
        <ConditionBadge
          condition={condition}
          label={formatStatusWord(formatter, status)}
        />
        <LifeLabel life={life} />
      </WrapRow>
      {latestRating && (
        <Typography variant="secondary">
          {formatLatestRating(formatter, latestRating)}
        </Typography>
      )}
      {life.state === 'overdue' && (
        <Typography>
          {formatText(messages.overdueReason, {
            lifespan: component.lifespanYears,
          })}
        </Typography>
      )}
      {latestRating && <FindingPanel latestRating={latestRating} />}
      {pendingRating && (
        <Notice
          tone="alert"
          text={formatText(messages.pendingDefect, {
            rating: formatText(ratingMessages[pendingRating]),
          })}
        />
      )}
    </Stack>
  );
};
