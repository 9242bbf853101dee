import type {FC} from 'react';
import {PendingDefectsAlert} from '../../components/alerts/PendingDefectsAlert';
import {UnknownAgeAlert} from '../../components/alerts/UnknownAgeAlert';
import {AttentionRow} from '../../components/AttentionRow';
import {CONDITION_ICONS} from '../../components/condition/ConditionBadge';
import {PageSection} from '../../components/layout/PageSection';
import {Typography} from '../../components/Typography';
import {groupByKey} from '../../domain/collections';
import {getRatingCondition} from '../../domain/condition';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {formatComponentCounts} from '../../i18n/componentCounts';
import type {Message} from '../../i18n/createMessages';
import {ratingMessages} from '../../i18n/vocabulary';
import {
  selectOpenFindings,
  selectPendingDefectCount,
} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectAgeSummary} from '../../store/rig/rigStatus';
import {messages} from './messages';

export const DueNow: FC<{boatId: Id}> = ({boatId}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const colors = useColors();
  const {openScreen} = useNavigation();
  const {overdue, unknownAge} = useStoreSelector(state =>
    selectAgeSummary(state, boatId),
  );
  const findings = useStoreSelector(state => selectOpenFindings(state, boatId));
  const pendingCount = useStoreSelector(state =>
    selectPendingDefectCount(state, boatId),
  );

  // Findings are sorted worst first.
  const worstCondition = getRatingCondition(findings[0]?.rating);
  const findingCounts = [...groupByKey(findings, ({rating}) => rating)].map(
    ([rating, {length: count}]) =>
      formatText(messages.findingCount, {
        count,
        rating: formatText(ratingMessages[rating]),
      }),
  );

  const formatSummary = (title: Message, summary: string): string =>
    formatText(messages.summary, {title: formatText(title), summary});
  const openList = (title: Message, records: {id: Id}[]): Promise<void> =>
    openScreen('DueList', {
      boatId,
      title: formatText(title),
      recordIds: records.map(({id}) => id),
    });

  return (
    <PageSection title={formatText(messages.now)} gap="xs">
      {overdue.length > 0 && (
        <AttentionRow
          icon="clock-circle"
          text={formatSummary(
            messages.overdue,
            formatComponentCounts(formatter, overdue),
          )}
          colors={colors.condition.poor}
          onPress={() => openList(messages.overdue, overdue)}
        />
      )}
      {findings.length > 0 && (
        <AttentionRow
          icon={CONDITION_ICONS[worstCondition]}
          text={formatSummary(messages.findings, findingCounts.join(', '))}
          colors={colors.condition[worstCondition]}
          onPress={() => openList(messages.findings, findings)}
        />
      )}
      <PendingDefectsAlert count={pendingCount} />
      <UnknownAgeAlert boatId={boatId} components={unknownAge} />
      {overdue.length + findings.length + pendingCount + unknownAge.length ===
        0 && <Typography>{formatText(messages.nothingNow)}</Typography>}
    </PageSection>
  );
};
