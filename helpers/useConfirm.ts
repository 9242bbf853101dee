import type {ChoiceRequest} from '../device/ports/screens';
import {commonMessages} from '../i18n/commonMessages';
import {useFormatter} from './services';
import {useAskChoice} from './useAskChoice';

interface Confirmation extends Omit<ChoiceRequest, 'options'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export type DeletionText = Pick<Confirmation, 'title' | 'message'>;

/** Asks a question with one answer besides Cancel. Resolves to true for it. */
export const useConfirm = (): ((
  confirmation: Confirmation,
) => Promise<boolean>) => {
  const askChoice = useAskChoice();
  return async ({confirmLabel, isDestructive, ...request}) => {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choice = await askChoice({
      ...request,
      options: [{value: 'confirm', label: confirmLabel, variant}],
    });
    return choice === 'confirm';
  };
};

export const useConfirmDeletion = (): ((
  text: DeletionText,
) => Promise<boolean>) => {
  const {formatText} = useFormatter();
  const askToConfirm = useConfirm();
  return text =>
    askToConfirm({
      ...text,
      confirmLabel: formatText(commonMessages.delete),
      isDestructive: true,
    });
};
