import * as v from 'valibot';
import {COMPONENT_KINDS, MATERIALS} from '../../domain/records/component';
import {
  CURRENCY_PATTERN,
  CUT_UNITS,
  type Cut,
  type Money,
  type Part,
  type PartSpec,
  type Quote,
  type QuoteLine,
} from '../../domain/records/quote';
import {
  boatRecordFields,
  countSchema,
  createObjectSchema,
  dimensionSchema,
  idSchema,
  noteSchema,
  timestampSchema,
  titleSchema,
} from './commonSchemas';

export const currencySchema = v.pipe(v.string(), v.regex(CURRENCY_PATTERN));

const priceSchema = v.pipe(v.string(), v.regex(/^\d{1,20}(\.\d{1,20})?$/));

export const partSchema = createObjectSchema<Part>({
  id: idSchema,
  name: titleSchema,
  kind: v.picklist(COMPONENT_KINDS),
  material: v.picklist(MATERIALS),
  size: titleSchema,
  unitPrice: priceSchema,
  currency: currencySchema,
  supplier: v.optional(titleSchema),
});

export const quoteSchema = createObjectSchema<Quote>({
  ...boatRecordFields,
  title: titleSchema,
  currency: currencySchema,
  createdAt: timestampSchema,
  lines: v.array(
    createObjectSchema<QuoteLine>({
      id: idSchema,
      partId: v.optional(idSchema),
      description: noteSchema,
      quantity: v.pipe(countSchema, v.minValue(1)),
      unitPrice: v.optional(priceSchema),
      note: v.optional(noteSchema),
      supplier: v.optional(titleSchema),
      foreignPrice: v.optional(
        createObjectSchema<Money>({
          amount: priceSchema,
          currency: currencySchema,
        }),
      ),
      cut: v.optional(
        createObjectSchema<Cut>({
          length: dimensionSchema,
          priceUnit: v.picklist(CUT_UNITS),
        }),
      ),
      spec: v.optional(
        createObjectSchema<PartSpec>({
          kind: v.picklist(COMPONENT_KINDS),
          material: v.picklist(MATERIALS),
          size: v.optional(dimensionSchema),
        }),
      ),
      invalidText: v.optional(
        createObjectSchema<NonNullable<QuoteLine['invalidText']>>({
          quantity: v.optional(titleSchema),
          unitPrice: v.optional(titleSchema),
          length: v.optional(titleSchema),
        }),
      ),
    }),
  ),
});
