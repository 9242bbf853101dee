import type {FC} from 'react';
import {PendingDefectsAlert} from '../../components/alerts/PendingDefectsAlert';
import {AttentionRow} from '../../components/AttentionRow';
import {CONDITION_ICONS} from '../../components/condition/ConditionBadge';
import {getRatingCondition} from '../../domain/condition';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {
  selectOpenFindings,
  selectPendingDefectCount,
} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {messages} from './messages';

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
      <PendingDefectsAlert count={pendingCount} />
    </>
  );
};
