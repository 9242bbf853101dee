import {commonMessages} from '../i18n/commonMessages';
import {createMessages} from '../i18n/createMessages';
import {useBackInterceptor, useNavigation} from './navigation';
import {useFormatter} from './services';
import {useConfirm} from './useConfirm';

const messages = createMessages('discardGuard', {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
});

/** Makes Back ask before losing changes. Returns the handler for Cancel. */
export const useDiscardGuard = (hasChanges: boolean): (() => Promise<void>) => {
  const {formatText} = useFormatter();
  const {closeScreen} = useNavigation();
  const askToConfirm = useConfirm();

  const confirmDiscard = (): Promise<boolean> =>
    askToConfirm({
      title: formatText(messages.title),
      message: formatText(messages.message),
      confirmLabel: formatText(commonMessages.discard),
      isDestructive: true,
      cancelLabel: formatText(commonMessages.keepEditing),
    });

  const requestClose = async (): Promise<void> => {
    if (!hasChanges || (await confirmDiscard())) {
      await closeScreen();
    }
  };

  useBackInterceptor(hasChanges, requestClose);
  return requestClose;
};
