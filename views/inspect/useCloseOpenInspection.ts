import {useStore} from 'react-redux';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useAskChoice} from '../../helpers/useAskChoice';
import {commonMessages} from '../../i18n/commonMessages';
import {inspectionMessages} from '../../i18n/inspectionText';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {selectOpenItemCounts} from '../../store/inspections/draftAnswers';
import {useStoreDispatch} from '../../store/hooks';
import {completeInspection} from '../../store/inspections/completeInspection';
import {goToItem} from '../../store/inspections/editInspection';
import {selectBoatOpenInspection} from '../../store/inspections/openInspections';
import type {RootState} from '../../store/types';
import {messages} from './messages';
import {useDiscardInspection} from './useDiscardInspection';

/** Asks what to do with the open inspection. Resolves to true once none is open. */
export const useCloseOpenInspection = (
  boatId: Id,
): (() => Promise<boolean>) => {
  const {getState} = useStore<RootState>();
  const dispatch = useStoreDispatch();
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const askChoice = useAskChoice();
  const showToast = useShowToast();
  const requestDiscard = useDiscardInspection();

  const skipAndComplete = async (
    inspectionId: Id,
    name: string,
    itemCount: number,
  ): Promise<boolean> => {
    const {ok} = dispatch(
      completeInspection(inspectionId, {skipRemaining: true}),
    );
    if (ok) {
      showToast({text: formatText(messages.completed, {name})});
    } else {
      // The summary page names the measurement that prevents completion.
      dispatch(goToItem(inspectionId, itemCount));
      await openScreen('Runner', {inspectionId});
    }
    return ok;
  };

  return async () => {
    const state = getState();
    const inspectionId = selectBoatOpenInspection(state, boatId)?.id;
    if (!inspectionId) {
      return true;
    }
    const name = selectInspectionTemplate(state, inspectionId)?.name ?? '';
    const {total, unanswered} = selectOpenItemCounts(state, inspectionId);
    const choice = await askChoice({
      title: formatText(messages.openTitle, {name}),
      message: formatText(messages.openMessage),
      options: [
        {
          value: 'resume',
          label: formatText(messages.resume),
          variant: 'primary',
        },
        {
          value: 'discard',
          label: formatText(commonMessages.discard),
          variant: 'destructive',
        },
        {
          value: 'complete',
          label: formatText(inspectionMessages.complete, {unanswered}),
        },
      ],
    });
    switch (choice) {
      case 'resume':
        await openScreen('Runner', {inspectionId});
        return false;
      case 'complete':
        return skipAndComplete(inspectionId, name, total);
      case 'discard':
        return requestDiscard(inspectionId);
      default:
        return false;
    }
  };
};
