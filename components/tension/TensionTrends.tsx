import {useMemo, type FC} from 'react';
import {shallowEqual} from 'react-redux';
import {isStay} from '../../domain/componentKinds';
import {pairBySide} from '../../domain/componentOrder';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {selectComponentReadings} from '../../store/tension/tensionReadings';
import {EmptyState} from '../EmptyState';
import {PageList} from '../layout/PageList';
import {Toolbar} from '../Toolbar';
import {tensionMessages} from './messages';
import {NoStaysState} from './NoStaysState';
import {StayTrend} from './StayTrend';

const LINKS = [
  {
    screen: 'TensionSheet',
    label: tensionMessages.tensionSheet,
    icon: 'dashboard',
  },
  {
    screen: 'HaulOutComparison',
    label: tensionMessages.compareHaulOuts,
    icon: 'split-cells',
  },
  {screen: 'GaugePoints', label: tensionMessages.gaugePoints, icon: 'table'},
] as const;

/** A virtualized list with a chart for each measured stay or pair of stays. */
export const TensionTrends: FC<{boatId: Id}> = ({boatId}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const measuredComponents = useStoreSelector(
    state =>
      (rig?.components ?? []).filter(
        ({id}) => selectComponentReadings(state, id).length > 0,
      ),
    shallowEqual,
  );
  const pairs = useMemo(
    () => pairBySide(measuredComponents, rig?.components ?? []),
    [measuredComponents, rig],
  );
  if (!rig) {
    return null;
  }
  if (pairs.length === 0 && !rig.components.some(isStay)) {
    return <NoStaysState />;
  }

  const actions = LINKS.map(({screen, label, icon}) => ({
    label: formatText(label),
    icon,
    onPress: () => openScreen(screen, {boatId}),
  }));
  return (
    <PageList
      data={pairs}
      initialNumToRender={2}
      keyExtractor={pair => pair.map(({id}) => id).join()}
      renderItem={({item}) => <StayTrend components={item} rig={rig} />}
      ListHeaderComponent={<Toolbar actions={actions} />}
      ListEmptyComponent={
        <EmptyState
          icon="line-chart"
          title={formatText(tensionMessages.noReadingsTitle)}
          text={formatText(tensionMessages.noReadingsText)}
        />
      }
    />
  );
};
