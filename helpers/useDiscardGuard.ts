import {commonMessages} from '../i18n/commonMessages';
import {createMessages} from '../i18n/createMessages';
import {useBackInterceptor, useNavigation} from './navigation';
import {useFormatter} from './services';
import {useAskChoice} from './useAskChoice';

const messages = createMessages('discardGuard', {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  keepEditing: 'Keep editing',
});

/** Makes Back ask before losing changes. Returns the handler for Cancel. */
export const useDiscardGuard = (hasChanges: boolean): (() => Promise<void>) => {
  const {formatText} = useFormatter();
  const {closeScreen} = useNavigation();
  const askChoice = useAskChoice();

  const confirmDiscard = async (): Promise<boolean> => {
    const choice = await askChoice({
      title: formatText(messages.title),
      message: formatText(messages.message),
      options: [
        {
          value: 'discard',
          label: formatText(commonMessages.discard),
          variant: 'destructive',
        },
      ],
      cancelLabel: formatText(messages.keepEditing),
    });
    return choice === 'discard';
  };

  const requestClose = async (): Promise<void> => {
    if (!hasChanges || (await confirmDiscard())) {
      await closeScreen();
    }
  };

  useBackInterceptor(hasChanges, requestClose);
  return requestClose;
};
