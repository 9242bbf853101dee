import {useField} from 'formik';
import type {FC} from 'react';
import {InstallDateField} from '../../components/forms/InstallDateField';
import {IntegerField} from '../../components/forms/IntegerField';
import {createOptions} from '../../components/forms/option';
import {RadioField} from '../../components/forms/RadioField';
import {TextField} from '../../components/forms/TextField';
import {useSelectionField} from '../../components/forms/useSelectionField';
import {Stack} from '../../components/layout/Stack';
import {LIFESPAN_RANGE_YEARS} from '../../domain/age';
import {isStay} from '../../domain/componentKinds';
import {MATERIALS, type Material} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {componentFieldMessages, materialMessages} from '../../i18n/vocabulary';
import {messages} from './messages';

export type MaterialChoice = Material | 'same';

export const ReplacementFields: FC<{rig: Rig}> = ({rig}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const [{value: material}] = useField<MaterialChoice>('material');
  const {isSelected} = useSelectionField('componentIds');
  const includesStay = rig.components.some(
    component => isStay(component) && isSelected([component]),
  );

  return (
    <Stack gap="lg">
      <InstallDateField
        name="installDate"
        label={formatText(componentFieldMessages.installDate)}
      />
      <RadioField
        name="material"
        label={formatText(
          includesStay
            ? messages.stayMaterial
            : componentFieldMessages.material,
        )}
        options={createOptions(formatter, ['same', ...MATERIALS], {
          same: messages.sameMaterial,
          ...materialMessages,
        })}
      />
      {material === 'other' && (
        <IntegerField
          required
          name="lifespan"
          label={formatText(componentFieldMessages.lifespan)}
          range={LIFESPAN_RANGE_YEARS}
        />
      )}
      <TextField
        name="note"
        multiline
        label={formatText(messages.note)}
        hint={formatText(messages.noteHint)}
      />
    </Stack>
  );
};
