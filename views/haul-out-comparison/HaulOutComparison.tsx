import {useMemo, type FC} from 'react';
import {shallowEqual} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {tensionMessages} from '../../components/tension/messages';
import type {ScreenParams} from '../../device/ports/screens';
import {listHaulOuts} from '../../domain/tension/haulOuts';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectRigWithHistory} from '../../store/rig/rig';
import {listComponentSeries} from '../../store/tension/tensionSeries';
import {ComparisonTable} from './ComparisonTable';
import {messages} from './messages';

export const HaulOutComparison: FC<ScreenParams['HaulOutComparison']> = ({
  boatId,
  date,
}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const rig = useStoreSelector(state => selectRigWithHistory(state, boatId));
  const stays = useStoreSelector(
    state => listComponentSeries(state, rig?.components ?? []),
    shallowEqual,
  );
  const haulOuts = useMemo(() => listHaulOuts(stays), [stays]);
  // The oldest haul-out cannot be the later of a pair.
  const laterIndex = Math.max(
    0,
    haulOuts.slice(0, -1).findIndex(haulOut => haulOut.date === date),
  );
  const [later, earlier] = haulOuts.slice(laterIndex);

  return (
    <Screen
      title={formatText(tensionMessages.compareHaulOuts)}
      subtitle={rig?.boat.name}>
      {rig && earlier && later ? (
        <ComparisonTable
          rig={rig}
          stays={stays}
          haulOuts={haulOuts}
          initialDates={[earlier.date, later.date]}
        />
      ) : (
        <EmptyState
          icon="split-cells"
          title={formatText(messages.emptyTitle)}
          text={formatText(messages.emptyText)}
          action={{
            label: formatText(tensionMessages.tensionSheet),
            onPress: () => openScreen('TensionSheet', {boatId}),
          }}
        />
      )}
    </Screen>
  );
};
