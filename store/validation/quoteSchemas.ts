import * as v from 'valibot';
import {COMPONENT_KINDS, MATERIALS} from '../../domain/records/component';
import type {Part, Quote, QuoteLine} from '../../domain/records/quote';
import {
  boatRecordFields,
  countSchema,
  createObjectSchema,
  idSchema,
  noteSchema,
  timestampSchema,
  titleSchema,
} from './commonSchemas';

export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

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
    }),
  ),
});
