import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {tensionMessages} from '../../components/tension/messages';
import {NoStaysState} from '../../components/tension/NoStaysState';
import type {ScreenParams} from '../../device/ports/screens';
import {isStay} from '../../domain/componentKinds';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {SheetForm} from './SheetForm';

export const TensionSheet: FC<ScreenParams['TensionSheet']> = ({boatId}) => {
  const {formatText} = useFormatter();
  const rig = useStoreSelector(state => selectRig(state, boatId));
  return rig?.components.some(isStay) ? (
    <SheetForm rig={rig} />
  ) : (
    <Screen title={formatText(tensionMessages.tensionSheet)}>
      {rig && <NoStaysState />}
    </Screen>
  );
};
