import {object, string, type AnyObjectSchema} from 'yup';
import {createPriceFormat} from '../../components/forms/inputFormats';
import {
  createRequiredTextSchema,
  createTextSchema,
} from '../../components/forms/schemas';
import {
  createCurrencySchema,
  toCurrencyCode,
} from '../../components/quotes/CurrencyField';
import type {Formatter} from '../../i18n/formatter';
import type {PartDraft} from '../../store/quotes/partEditing';

/** `unitPrice` and `currency` hold the text as typed. */
export type PartValues = Required<PartDraft>;

export const toPartValues = (
  formatter: Formatter,
  {
    name = '',
    size = '',
    unitPrice,
    currency = formatter.region.currency,
    kind = 'other',
    material = 'other',
    supplier = '',
  }: Partial<PartDraft>,
): PartValues => ({
  name,
  size,
  unitPrice: createPriceFormat(formatter, currency).toText(unitPrice),
  currency,
  kind,
  material,
  supplier,
});

export const createPartSchema = (formatter: Formatter): AnyObjectSchema =>
  object({
    name: createRequiredTextSchema(formatter, 'title'),
    unitPrice: string().when(
      'currency',
      ([currency]) =>
        createPriceFormat(formatter, toCurrencyCode(currency)).schema,
    ),
    currency: createCurrencySchema(formatter),
    size: createTextSchema(formatter, 'name'),
    supplier: createTextSchema(formatter, 'name'),
  });

export const toPartDraft = (
  formatter: Formatter,
  values: PartValues,
): PartDraft => {
  const currency = toCurrencyCode(values.currency);
  return {
    ...values,
    name: values.name.trim(),
    size: values.size.trim(),
    unitPrice: createPriceFormat(formatter, currency).getValue(
      values.unitPrice,
    ),
    currency,
    supplier: values.supplier.trim() || undefined,
  };
};
