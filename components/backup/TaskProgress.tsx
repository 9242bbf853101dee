import type {FC} from 'react';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {Button} from '../Button';
import {Stack} from '../layout/Stack';
import {ProgressIndicator} from '../ProgressIndicator';
import {Typography} from '../Typography';

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

export const TaskProgress: FC<TaskProgressProps> = ({
  label,
  fraction,
  onCancel,
}) => {
  const {formatText} = useFormatter();
  return (
    <Stack>
      <Typography aria-live="polite">{label}</Typography>
      <ProgressIndicator fraction={fraction} label={label} />
      <Button
        variant="secondary"
        label={formatText(commonMessages.cancel)}
        onPress={onCancel}
      />
    </Stack>
  );
};
