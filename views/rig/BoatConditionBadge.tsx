import type {FC} from 'react';
import {ConditionBadge} from '../../components/condition/ConditionBadge';
import {getRatingCondition} from '../../domain/condition';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {selectOpenFindings} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {
  selectBoatCondition,
  selectComponentStatuses,
} from '../../store/rig/rigStatus';
import {boatConditionMessages} from './messages';

export const BoatConditionBadge: FC<{boatId: Id}> = ({boatId}) => {
  const {formatText} = useFormatter();
  const condition = useStoreSelector(state =>
    selectBoatCondition(state, boatId),
  );
  const statuses = useStoreSelector(state =>
    selectComponentStatuses(state, boatId),
  );
  const [worstFinding] = useStoreSelector(state =>
    selectOpenFindings(state, boatId),
  );
  const isOnlyOverdue =
    condition === 'poor' && getRatingCondition(worstFinding?.rating) !== 'poor';
  const unratedCount = statuses.filter(
    status => status.condition === 'unrated',
  ).length;

  return (
    <ConditionBadge
      condition={condition}
      label={formatText(
        boatConditionMessages[isOnlyOverdue ? 'overdue' : condition],
        {unratedCount},
      )}
    />
  );
};
