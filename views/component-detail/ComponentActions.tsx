import type {FC} from 'react';
import {photoMessages} from '../../components/photos/messages';
import {useAddPhoto} from '../../components/photos/useAddPhoto';
import {Toolbar} from '../../components/Toolbar';
import {isStay} from '../../domain/componentKinds';
import type {Component} from '../../domain/records/component';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages, titleMessages} from '../../i18n/commonMessages';
import {useStoreSelector} from '../../store/hooks';
import {selectOutstandingDefect} from '../../store/inspections/quickRate';

export const ComponentActions: FC<{component: Component}> = ({component}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const addPhoto = useAddPhoto();
  const {id: componentId, boatId} = component;
  const isDefect = useStoreSelector(
    state => selectOutstandingDefect(state, componentId) !== undefined,
  );

  return (
    <Toolbar
      actions={[
        {
          icon: 'check-square',
          label: formatText(titleMessages.quickRate),
          onPress: () => openScreen('QuickRate', {componentId}),
        },
        {
          icon: 'dashboard',
          label: formatText(titleMessages.addTension),
          isHidden: !isStay(component),
          onPress: () => openScreen('TensionForm', {componentId}),
        },
        {
          icon: 'camera',
          label: formatText(photoMessages.addPhoto),
          onPress: () => addPhoto({boatId, componentId, isDefect}),
        },
        {
          icon: 'edit',
          label: formatText(commonMessages.edit),
          onPress: () => openScreen('ComponentForm', {componentId}),
        },
        {
          icon: 'sync',
          label: formatText(titleMessages.replace),
          onPress: () => openScreen('Replace', {boatId, componentId}),
        },
      ]}
    />
  );
};
