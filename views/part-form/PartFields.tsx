import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {createOptions} from '../../components/forms/option';
import {PriceField} from '../../components/forms/PriceField';
import {RadioField} from '../../components/forms/RadioField';
import {TextField} from '../../components/forms/TextField';
import {
  CurrencyField,
  toCurrencyCode,
} from '../../components/quotes/CurrencyField';
import {getTypicalMaterial} from '../../domain/componentKinds';
import {
  COMPONENT_KINDS,
  MATERIALS,
  type ComponentKind,
} from '../../domain/records/component';
import {useFormatter} from '../../helpers/services';
import {quoteMessages} from '../../i18n/quoteText';
import {
  componentFieldMessages,
  kindMessages,
  materialMessages,
} from '../../i18n/vocabulary';
import {messages} from './messages';
import type {PartValues} from './partValues';

export const PartFields: FC = () => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {initialValues, values, setFieldValue} = useFormikContext<PartValues>();

  const preselectMaterial = (kind: ComponentKind): void => {
    if (values.material === 'other') {
      setFieldValue('material', getTypicalMaterial(kind));
    }
  };

  return (
    <>
      <TextField
        required
        name="name"
        label={formatText(messages.name)}
        autoFocus={initialValues.name === ''}
      />
      <PriceField
        required
        name="unitPrice"
        label={formatText(quoteMessages.unitPrice)}
        currency={toCurrencyCode(values.currency)}
      />
      <CurrencyField name="currency" />
      <TextField
        name="size"
        label={formatText(messages.size)}
        hint={formatText(messages.sizeHint)}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RadioField
        name="kind"
        label={formatText(messages.kind)}
        options={createOptions(formatter, COMPONENT_KINDS, kindMessages)}
        onChange={preselectMaterial}
      />
      <RadioField
        name="material"
        label={formatText(componentFieldMessages.material)}
        options={createOptions(formatter, MATERIALS, materialMessages)}
      />
      <TextField name="supplier" label={formatText(messages.supplier)} />
    </>
  );
};
