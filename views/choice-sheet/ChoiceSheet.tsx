import {useEffect, useRef, type FC} from 'react';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/layout/Sheet';
import {Stack} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import type {ChoiceSheetParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';

export const ChoiceSheet: FC<ChoiceSheetParams> = ({
  title,
  message,
  options,
  cancelLabel,
  onResult,
}) => {
  const {formatText} = useFormatter();
  const {closeScreen} = useNavigation();
  const hasChosenRef = useRef(false);

  // The hardware back button dismisses the sheet without calling `chooseOption`.
  useEffect(
    () => () => {
      if (!hasChosenRef.current) {
        onResult(undefined);
      }
    },
    [onResult],
  );

  const chooseOption = async (optionIndex?: number): Promise<void> => {
    if (hasChosenRef.current) {
      return;
    }
    hasChosenRef.current = true;
    // iOS cannot present a picker while this modal is still being dismissed.
    await closeScreen();
    onResult(optionIndex);
  };

  return (
    <Sheet title={title} onRequestClose={() => chooseOption()}>
      {message ? <Typography>{message}</Typography> : null}
      <Stack gap="sm">
        {options.map((option, index) => (
          <Button
            key={option.value}
            label={option.label}
            variant={option.variant ?? 'secondary'}
            onPress={() => chooseOption(index)}
          />
        ))}
        <Button
          variant="link"
          label={cancelLabel ?? formatText(commonMessages.cancel)}
          onPress={() => chooseOption()}
        />
      </Stack>
    </Sheet>
  );
};
