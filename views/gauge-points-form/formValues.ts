import {
  array,
  object,
  string,
  type AnyObjectSchema,
  type StringSchema,
} from 'yup';
import {formMessages} from '../../components/forms/formMessages';
import {createTensionFormat} from '../../components/forms/inputFormats';
import {createTextSchema} from '../../components/forms/schemas';
import {toDecimalText} from '../../domain/input/decimal';
import {toDimensionText} from '../../domain/input/dimension';
import {parseTension} from '../../domain/input/tension';
import {isBlank} from '../../domain/input/text';
import type {Id} from '../../domain/records/common';
import type {
  ForceUnit,
  GaugeCalibration,
  GaugePoint,
  TensionUnit,
} from '../../domain/records/tension';
import type {Formatter} from '../../i18n/formatter';
import {messages} from './messages';

type PointText = Record<keyof GaugePoint, string>;

export interface GaugePointsValues {
  gaugeName: string;
  wireDiameter: string;
  loadUnit: ForceUnit;
  /** A row with both fields blank is ignored. */
  points: PointText[];
  stayIds: Id[];
}

export const BLANK_POINT: PointText = {reading: '', load: ''};

export const createBlankValues = (
  gaugeName: string,
  loadUnit: ForceUnit,
): GaugePointsValues => ({
  gaugeName,
  wireDiameter: '',
  loadUnit,
  points: [BLANK_POINT, BLANK_POINT, BLANK_POINT],
  stayIds: [],
});

export const toFormValues = ({
  gaugeName,
  wireDiameter,
  loadUnit,
  points,
}: GaugeCalibration): GaugePointsValues => ({
  gaugeName,
  wireDiameter: toDimensionText(wireDiameter),
  loadUnit,
  points: points.map(({reading, load}) => ({
    reading: toDecimalText(reading),
    load: toDecimalText(load),
  })),
  stayIds: [],
});

export const parsePoints = ({
  points,
  loadUnit,
}: GaugePointsValues): GaugePoint[] =>
  points.flatMap(point => {
    const reading = parseTension(point.reading, 'gauge');
    const load = parseTension(point.load, loadUnit);
    return reading.ok && reading.value && load.ok && load.value
      ? [{reading: reading.value.value, load: load.value.value}]
      : [];
  });

const formatPointError = (
  formatter: Formatter,
  text: string,
  unit: TensionUnit,
): string | undefined => {
  const result = parseTension(text, unit);
  if (!result.ok) {
    return createTensionFormat(formatter, unit).formatError(text);
  }
  if (!result.value) {
    return formatter.formatText(formMessages.textMissing);
  }
  return result.value.unit === unit
    ? undefined
    : formatter.formatText(messages.wrongUnit, {unit});
};

const createPointFieldSchema = (
  formatter: Formatter,
  unit: TensionUnit,
): StringSchema =>
  string().test((text, {parent, createError}) => {
    // Formik passes an empty field as undefined.
    const {reading = '', load = ''}: Partial<PointText> = parent;
    const message = isBlank(reading + load)
      ? undefined
      : formatPointError(formatter, text ?? '', unit);
    return message === undefined || createError({message});
  });

export const createGaugePointsSchema = (
  formatter: Formatter,
  wireDiameter: StringSchema,
): AnyObjectSchema =>
  object({
    gaugeName: createTextSchema(formatter, 'name'),
    wireDiameter,
    points: array().when('loadUnit', ([loadUnit], schema) =>
      schema.of(
        object({
          reading: createPointFieldSchema(formatter, 'gauge'),
          load: createPointFieldSchema(formatter, loadUnit),
        }),
      ),
    ),
  });
