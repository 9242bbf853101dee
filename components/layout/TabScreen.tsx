import type {FC} from 'react';
import type {TabName} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {tabMessages} from '../../i18n/commonMessages';
import {useStoreSelector} from '../../store/hooks';
import {selectCurrentBoat} from '../../store/rig/rig';
import {Screen, type ScreenProps} from './Screen';

interface TabScreenProps extends Pick<ScreenProps, 'footer' | 'children'> {
  tab: TabName;
}

export const TabScreen: FC<TabScreenProps> = ({tab, ...screenProps}) => {
  const {formatText} = useFormatter();
  const boatName = useStoreSelector(state => selectCurrentBoat(state)?.name);
  return (
    <Screen
      title={formatText(tabMessages[tab])}
      subtitle={boatName}
      {...screenProps}
    />
  );
};
