import {useField} from 'formik';
import type {FC} from 'react';
import {listDateCandidates} from '../../domain/input/date';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectToday} from '../../store/runtime';
import {Button} from '../Button';
import {Stack, WrapRow} from '../layout/Stack';
import {dateErrorMessages} from './inputMessages';
import {ParsedField, type ParsedFieldProps} from './ParsedField';

/** Offers a button for each interpretation of an ambiguous date. */
export const ParsedDateField: FC<ParsedFieldProps> = ({
  hint,
  ...fieldProps
}) => {
  const {formatText, formatInstallDate} = useFormatter();
  const today = useStoreSelector(selectToday);
  const [{value: text}, , {setValue}] = useField<string>(fieldProps.name);
  const candidates = listDateCandidates(text, today);
  const isAmbiguous = candidates.length > 1;

  const replaceText = (nextText: string): void => {
    setValue(nextText);
    fieldProps.onChangeText?.(nextText);
  };

  return (
    <Stack gap="sm">
      <ParsedField
        hint={isAmbiguous ? formatText(dateErrorMessages.ambiguous) : hint}
        {...fieldProps}
      />
      {isAmbiguous && (
        <WrapRow>
          {candidates.map(candidate => (
            <Button
              key={candidate.date}
              variant="secondary"
              label={formatInstallDate(candidate)}
              onPress={() => replaceText(formatInstallDate(candidate))}
            />
          ))}
        </WrapRow>
      )}
    </Stack>
  );
};
