import type {FC} from 'react';
import {tensionMessages} from '../../components/tension/messages';
import {Toolbar} from '../../components/Toolbar';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';

export const RigToolbar: FC<{boatId: Id}> = ({boatId}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  return (
    <Toolbar
      actions={[
        {
          icon: 'dashboard',
          label: formatText(tensionMessages.tensionSheet),
          onPress: () => openScreen('TensionSheet', {boatId}),
        },
        {
          icon: 'calendar',
          label: formatText(titleMessages.due),
          onPress: () => openScreen('Due', {boatId}),
        },
        {
          icon: 'sync',
          label: formatText(titleMessages.rerig),
          onPress: () => openScreen('Replace', {boatId}),
        },
        {
          icon: 'file-text',
          label: formatText(titleMessages.rigSummary),
          onPress: () => openScreen('RigSummary', {boatId}),
        },
      ]}
    />
  );
};
