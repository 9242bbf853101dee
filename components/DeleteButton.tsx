import type {FC} from 'react';
import {useConfirmDeletion, type DeletionText} from '../helpers/useConfirm';
import {Button} from './Button';

interface DeleteButtonProps {
  label: string;
  confirmation: DeletionText;
  onDelete: () => Promise<void>;
}

/** Calls `onDelete` once the user has confirmed. */
export const DeleteButton: FC<DeleteButtonProps> = ({
  label,
  confirmation,
  onDelete,
}) => {
  const confirmDeletion = useConfirmDeletion();
  const requestDeletion = async (): Promise<void> => {
    if (await confirmDeletion(confirmation)) {
      await onDelete();
    }
  };

  return (
    <Button
      variant="destructive"
      icon="delete"
      label={label}
      onPress={requestDeletion}
    />
  );
};
