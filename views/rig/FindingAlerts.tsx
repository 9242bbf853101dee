import type {FC} from 'react';
import {AttentionRow} from '../../components/AttentionRow';
import {CONDITION_ICONS} from '../../components/condition/ConditionBadge';
import {getRatingCondition} from '../../domain/condition';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {selectOpenItemCounts} from '../../store/draftAnswers';
import {selectOpenFindings} from '../../store/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectBoatOpenInspection} from '../../store/openInspections';
import type {RootState} from '../../store/types';
import {messages} from './messages';

// Counts items, so a defect that names no component shows too.
const selectPendingDefectCount = (state: RootState, boatId: Id): number => {
  const inspection = selectBoatOpenInspection(state, boatId);
  if (!inspection) {
    return 0;
  }
  const {fair, poor} = selectOpenItemCounts(state, inspection.id);
  return fair + poor;
};

interface FindingAlertsProps {
  boatId: Id;
  onShowFindings: () => void;
}

export const FindingAlerts: FC<FindingAlertsProps> = ({
  boatId,
  onShowFindings,
}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const {openTab} = useNavigation();
  const findings = useStoreSelector(state => selectOpenFindings(state, boatId));
  const pendingCount = useStoreSelector(state =>
    selectPendingDefectCount(state, boatId),
  );
  const worstCondition = getRatingCondition(findings[0]?.rating);

  return (
    <>
      {findings.length > 0 && (
        <AttentionRow
          icon={CONDITION_ICONS[worstCondition]}
          text={formatText(messages.findingCount, {count: findings.length})}
          colors={colors.condition[worstCondition]}
          onPress={onShowFindings}
        />
      )}
      {pendingCount > 0 && (
        <AttentionRow
          icon="exclamation-circle"
          text={formatText(messages.pendingCount, {count: pendingCount})}
          colors={{tint: colors.alertTint, text: colors.alert}}
          onPress={() => openTab('Inspect')}
        />
      )}
    </>
  );
};
