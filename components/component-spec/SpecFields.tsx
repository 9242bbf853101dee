import {useField} from 'formik';
import type {FC} from 'react';
import {LIFESPAN_RANGE_YEARS} from '../../domain/age';
import {MATERIALS, type Material} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {componentFieldMessages, materialMessages} from '../../i18n/vocabulary';
import {DiameterField} from '../forms/DiameterField';
import {InstallDateField} from '../forms/InstallDateField';
import {IntegerField} from '../forms/IntegerField';
import {createOptions} from '../forms/option';
import {RadioField} from '../forms/RadioField';
import {messages} from './messages';

const STAY_MATERIALS = MATERIALS.filter(
  material => material !== 'stainlessHardware',
);

/** Edits the `SpecValues` that the form holds under `spec`. */
export const SpecFields: FC<{isForStay: boolean}> = ({isForStay}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const [{value: material}] = useField<Material>('spec.material');
  return (
    <>
      <RadioField
        name="spec.material"
        label={formatText(componentFieldMessages.material)}
        options={createOptions(
          formatter,
          isForStay ? STAY_MATERIALS : MATERIALS,
          materialMessages,
        )}
      />
      {material === 'other' && (
        <IntegerField
          required
          name="spec.lifespanYears"
          label={formatText(componentFieldMessages.lifespan)}
          hint={formatText(messages.lifespanHelp)}
          range={LIFESPAN_RANGE_YEARS}
        />
      )}
      <InstallDateField
        name="spec.installDate"
        label={formatText(componentFieldMessages.installDate)}
      />
      {isForStay && (
        <DiameterField
          name="spec.diameter"
          label={formatText(componentFieldMessages.diameter)}
        />
      )}
    </>
  );
};
