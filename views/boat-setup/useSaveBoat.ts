import {LARGE_RIG_COMPONENT_COUNT} from '../../domain/rig/plan';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useConfirm} from '../../helpers/useConfirm';
import {editBoat} from '../../store/rig/boatEditing';
import {createBoat} from '../../store/rig/boats';
import {useStoreDispatch} from '../../store/hooks';
import {messages} from './messages';
import type {Draft} from './useDraft';

type SaveBoat = (draft: Draft, removalReason: string) => Promise<void>;

/** Saves and leaves the screen, unless the owner declines a large rig. */
export const useSaveBoat = (): SaveBoat => {
  const {formatText} = useFormatter();
  const dispatch = useStoreDispatch();
  const askToConfirm = useConfirm();
  const {closeScreen, openTab} = useNavigation();

  const confirmSize = async ({rig, savedRig}: Draft): Promise<boolean> => {
    const count = rig.components.length;
    const limit = LARGE_RIG_COMPONENT_COUNT;
    if (count <= Math.max(limit, savedRig?.components.length ?? 0)) {
      return true;
    }
    return askToConfirm({
      title: formatText(messages.largeRigTitle, {count}),
      message: formatText(messages.largeRigText, {limit}),
      confirmLabel: formatText(messages.largeRigConfirm, {count}),
      cancelLabel: formatText(messages.keepReviewing),
    });
  };

  return async (draft, removalReason) => {
    const {plan, savedRig, removedDefects} = draft;
    if (!(await confirmSize(draft))) {
      return;
    }
    if (!savedRig) {
      dispatch(createBoat(plan));
      await openTab('Rig');
      return;
    }
    const reason = removedDefects.length > 0 ? removalReason : '';
    // On failure the screen already shows why: the reason field, or no boat.
    if (dispatch(editBoat(savedRig.boat.id, plan, reason)).ok) {
      await closeScreen();
    }
  };
};
