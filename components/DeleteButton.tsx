import type {FC} from 'react';
import {useFormatter} from '../helpers/services';
import {useAskChoice} from '../helpers/useAskChoice';
import {commonMessages} from '../i18n/commonMessages';
import {Button} from './Button';

interface DeleteButtonProps {
  label: string;
  confirmation: {title: string; message: string};
  onDelete: () => Promise<void>;
}

/** Calls `onDelete` once the user has confirmed. */
export const DeleteButton: FC<DeleteButtonProps> = ({
  label,
  confirmation,
  onDelete,
}) => {
  const {formatText} = useFormatter();
  const askChoice = useAskChoice();

  const confirmDeletion = async (): Promise<void> => {
    const deleteLabel = formatText(commonMessages.delete);
    const choice = await askChoice({
      ...confirmation,
      options: [{value: 'delete', label: deleteLabel, variant: 'destructive'}],
    });
    if (choice === 'delete') {
      await onDelete();
    }
  };

  return (
    <Button
      variant="destructive"
      icon="delete"
      label={label}
      onPress={confirmDeletion}
    />
  );
};
