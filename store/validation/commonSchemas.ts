import {isExists} from 'date-fns/isExists';
import * as v from 'valibot';
import {TEXT_LIMITS, type Dimension} from '../../domain/records/common';

export type Schema<TValue> = v.GenericSchema<unknown, TValue>;

export type FieldSchemas<TObject> = {
  [TKey in keyof Required<TObject>]: Schema<TObject[TKey]>;
};

/**
 * The compiler requires a schema for every field of `TObject`, optional ones too,
 * so a new field cannot make the app refuse its own backups.
 */
export const createObjectSchema = <TObject>(
  fields: FieldSchemas<TObject>,
): Schema<TObject> =>
  v.strictObject(fields as v.ObjectEntries) as unknown as Schema<TObject>;

export const createIntegerSchema = (min: number, max: number): Schema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const createTextSchema = (maxLength: number): Schema<string> =>
  v.pipe(v.string(), v.maxLength(maxLength));

export const nameSchema = createTextSchema(TEXT_LIMITS.name);
export const titleSchema = createTextSchema(TEXT_LIMITS.title);
export const noteSchema = createTextSchema(TEXT_LIMITS.note);

const MAX_COUNT = 2 ** 40;
export const countSchema = createIntegerSchema(0, MAX_COUNT);

export const nonNegativeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

/** Ids become object keys and directory names. */
export const idSchema = v.pipe(
  v.string(),
  v.check(id => /^[A-Za-z0-9][\w.:-]{0,119}$/.test(id) && !(id in {})),
);

export const boatRecordFields = {id: idSchema, boatId: idSchema};

const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{3})?(Z|[+-][01]\d:[0-5]\d)$/;

const isExistingDay = (text: string): boolean =>
  isExists(
    Number(text.slice(0, 4)),
    Number(text.slice(5, 7)) - 1,
    Number(text.slice(8, 10)),
  );

const createDateSchema = (pattern: RegExp): Schema<string> =>
  v.pipe(
    v.string(),
    v.check(text => pattern.test(text) && isExistingDay(text)),
  );

export const calendarDateSchema = createDateSchema(DATE_PATTERN);
export const timestampSchema = createDateSchema(TIMESTAMP_PATTERN);

export const dimensionSchema = createObjectSchema<Dimension>({
  millimeters: v.pipe(nonNegativeSchema, v.gtValue(0)),
  unit: v.picklist(['mm', 'in', 'm', 'ft']),
  text: titleSchema,
});
