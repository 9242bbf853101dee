import {useSelectionField} from '../../components/forms/useSelectionField';
import {listOppositeStays} from '../../domain/quotes/replacements';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {joinDetails} from '../../i18n/joinText';
import {formatLifeWithWarning, formatStatusWord} from '../../i18n/statusText';
import {selectPendingDefectComponentIds} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectStatusesById} from '../../store/rig/rigStatus';
import {messages} from './messages';

/** Gives the reasons to quote a component, or undefined when there are none. */
export const useDescribeCandidate = ({
  boat,
  components,
}: Rig): ((component: Component) => string | undefined) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {isSelected} = useSelectionField('componentIds');
  const statusesById = useStoreSelector(state =>
    selectStatusesById(state, boat.id),
  );
  const pendingDefectIds = useStoreSelector(state =>
    selectPendingDefectComponentIds(state, boat.id),
  );
  const oppositeStays = listOppositeStays(
    components.filter(component => isSelected([component])),
    components,
  );

  return component => {
    const status = statusesById[component.id];
    const swages = components.filter(
      ({stayId, kind}) => stayId === component.id && kind === 'swage',
    );
    const reasons = [
      (status?.condition === 'poor' || status?.condition === 'fair') &&
        formatStatusWord(formatter, status),
      status?.life.state === 'warning' &&
        formatLifeWithWarning(formatter, status.life),
      pendingDefectIds.includes(component.id) &&
        formatText(messages.pendingDefect),
      oppositeStays.includes(component) &&
        formatText(messages.counterpartSelected),
      isSelected(swages) &&
        !isSelected([component]) &&
        formatText(messages.swageSelected),
    ];
    return joinDetails(reasons) || undefined;
  };
};
