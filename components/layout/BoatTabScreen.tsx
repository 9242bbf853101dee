import type {ComponentType, FC} from 'react';
import type {TabName} from '../../device/ports/screens';
import type {Id} from '../../domain/records/common';
import {useStoreSelector} from '../../store/hooks';
import {selectCurrentBoat} from '../../store/rig/rig';
import {NoBoatPrompt} from './NoBoatPrompt';
import {TabScreen} from './TabScreen';

interface BoatTabScreenProps {
  tab: TabName;
  /** Remounted when the owner switches boats. */
  Content: ComponentType<{boatId: Id}>;
}

export const BoatTabScreen: FC<BoatTabScreenProps> = ({tab, Content}) => {
  const boatId = useStoreSelector(state => selectCurrentBoat(state)?.id);
  return (
    <TabScreen tab={tab}>
      {boatId ? <Content key={boatId} boatId={boatId} /> : <NoBoatPrompt />}
    </TabScreen>
  );
};
