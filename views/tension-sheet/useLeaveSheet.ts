import type {Id} from '../../domain/records/common';
import {useBackInterceptor, useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useAskChoice} from '../../helpers/useAskChoice';
import {commonMessages} from '../../i18n/commonMessages';
import {useStoreDispatch} from '../../store/hooks';
import {sheetDraftCleared} from '../../store/tension/tensionDrafts';
import {messages} from './messages';

/** Back keeps the draft. Returns the handler for Cancel, which can discard it. */
export const useLeaveSheet = (
  boatId: Id,
  hasDraft: boolean,
): (() => Promise<void>) => {
  const {formatText} = useFormatter();
  const dispatch = useStoreDispatch();
  const {closeScreen} = useNavigation();
  const askChoice = useAskChoice();
  const showToast = useShowToast();

  const closeKeepingDraft = async (): Promise<void> => {
    await closeScreen();
    showToast({text: formatText(messages.draftKept)});
  };
  useBackInterceptor(hasDraft, closeKeepingDraft);

  const askAboutDraft = async (): Promise<void> => {
    const choice = await askChoice({
      title: formatText(messages.cancelTitle),
      message: formatText(messages.cancelMessage),
      options: [
        {value: 'keep', label: formatText(commonMessages.finishLater)},
        {
          value: 'discard',
          label: formatText(commonMessages.discard),
          variant: 'destructive',
        },
      ],
      cancelLabel: formatText(commonMessages.keepEditing),
    });
    if (choice === 'keep') {
      await closeKeepingDraft();
    } else if (choice === 'discard') {
      dispatch(sheetDraftCleared(boatId));
      await closeScreen();
    }
  };

  return hasDraft ? askAboutDraft : closeScreen;
};
