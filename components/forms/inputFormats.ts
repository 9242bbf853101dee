import Big from 'big.js';
import {useMemo} from 'react';
import {
  MIN_YEAR,
  parseCalendarDate,
  parseInstallDate,
  type DateError,
} from '../../domain/input/date';
import {
  DIAMETER_RANGE_MILLIMETERS,
  LENGTH_RANGE_MILLIMETERS,
  localizeDimension,
  MILLIMETERS_PER_UNIT,
  parseDiameter,
  parseLength,
  toDimensionText,
} from '../../domain/input/dimension';
import {parseInteger, type IntegerRange} from '../../domain/input/integer';
import {
  MAX_PRICE,
  MAX_PRICE_DECIMALS,
  parsePrice,
  toPriceText,
} from '../../domain/input/price';
import {
  MAX_FORCE,
  MAX_GAUGE_READING,
  parseTension,
  toTensionText,
} from '../../domain/input/tension';
import type {CalendarDate, Dimension} from '../../domain/records/common';
import type {InstallDate} from '../../domain/records/component';
import {CURRENCY_PATTERN, type DecimalString} from '../../domain/records/quote';
import type {Tension, TensionUnit} from '../../domain/records/tension';
import {useFormatter} from '../../helpers/services';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import type {Formatter} from '../../i18n/formatter';
import {formatTension} from '../../i18n/tensionText';
import {useStoreSelector} from '../../store/hooks';
import {selectToday} from '../../store/runtime';
import {createInputFormat, type InputFormat} from './createInputFormat';
import {
  dateErrorMessages,
  diameterErrorMessages,
  inputMessages,
  lengthErrorMessages,
  priceErrorMessages,
  tensionErrorMessages,
} from './inputMessages';

const DIMENSION_KINDS = {
  diameter: {
    parse: parseDiameter,
    range: DIAMETER_RANGE_MILLIMETERS,
    errorMessages: diameterErrorMessages,
    echoUnit: 'mm',
    echoDecimalCount: 2,
  },
  length: {
    parse: parseLength,
    range: LENGTH_RANGE_MILLIMETERS,
    errorMessages: lengthErrorMessages,
    echoUnit: 'm',
    echoDecimalCount: 3,
  },
} as const;

const formatDateError = ({formatText}: Formatter, error: DateError): string =>
  formatText(dateErrorMessages[error], {minYear: MIN_YEAR});

export const useInstallDateFormat = (): InputFormat<
  InstallDate | undefined
> => {
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);
  return useMemo(
    () =>
      createInputFormat(formatter, {
        parse: (text: string) => parseInstallDate(text, today),
        toText: formatter.formatInstallDate,
        describeValue: installDate =>
          installDate
            ? formatter.formatInstallDate(installDate)
            : formatter.formatText(inputMessages.unknownDate),
        describeError: error => formatDateError(formatter, error),
      }),
    [formatter, today],
  );
};

export const useCalendarDateFormat = (): InputFormat<CalendarDate> => {
  const formatter = useFormatter();
  const today = useStoreSelector(selectToday);
  return useMemo(
    () =>
      createInputFormat(formatter, {
        parse: (text: string) => parseCalendarDate(text, today),
        toText: formatter.formatDate,
        describeValue: formatter.formatDate,
        describeError: error => formatDateError(formatter, error),
      }),
    [formatter, today],
  );
};

const useDimensionFormat = (
  kind: keyof typeof DIMENSION_KINDS,
): InputFormat<Dimension | undefined> => {
  const formatter = useFormatter();
  const unitSystem = useUnitSystem();
  return useMemo(() => {
    const {parse, range, errorMessages, echoUnit, echoDecimalCount} =
      DIMENSION_KINDS[kind];
    const formatInEchoUnit = (millimeters: number): string =>
      formatter.formatNumber(
        new Big(millimeters)
          .div(MILLIMETERS_PER_UNIT[echoUnit])
          .round(echoDecimalCount)
          .toNumber(),
      );
    return createInputFormat(formatter, {
      parse: (text: string) =>
        localizeDimension(
          parse(text, unitSystem),
          formatter.region.decimalSeparator,
        ),
      toText: toDimensionText,
      describeValue: dimension =>
        dimension && dimension.unit !== echoUnit
          ? formatter.formatText(inputMessages.conversion, {
              text: dimension.text,
              value: formatInEchoUnit(dimension.millimeters),
              unit: echoUnit,
            })
          : toDimensionText(dimension),
      describeError: error =>
        formatter.formatText(errorMessages[error], {
          min: formatInEchoUnit(range.min),
          max: formatInEchoUnit(range.max),
        }),
    });
  }, [formatter, kind, unitSystem]);
};

/** Also for a pin size. */
export const useDiameterFormat = (): InputFormat<Dimension | undefined> =>
  useDimensionFormat('diameter');

export const useLengthFormat = (): InputFormat<Dimension | undefined> =>
  useDimensionFormat('length');

export const createPriceFormat = (
  formatter: Formatter,
  currency: string,
): InputFormat<DecimalString> => {
  const {decimalSeparator} = formatter.region;
  return createInputFormat(formatter, {
    parse: (text: string) => parsePrice(text, {currency, decimalSeparator}),
    toText: price => toPriceText(price, decimalSeparator),
    // The currency may be another field's unfinished text, which Intl rejects.
    describeValue: price =>
      CURRENCY_PATTERN.test(currency)
        ? formatter.formatMoney(Number(price), currency)
        : toPriceText(price, decimalSeparator),
    describeError: error =>
      formatter.formatText(priceErrorMessages[error], {
        currency,
        maxPrice: formatter.formatNumber(MAX_PRICE),
        maxDecimals: MAX_PRICE_DECIMALS,
      }),
  });
};

export const createIntegerFormat = (
  formatter: Formatter,
  range: IntegerRange,
): InputFormat<number> =>
  createInputFormat(formatter, {
    parse: (text: string) => parseInteger(text, range),
    toText: value => String(value),
    describeValue: value => String(value),
    describeError: () =>
      formatter.formatText(inputMessages.integerInvalid, {...range}),
  });

export const createTensionFormat = (
  formatter: Formatter,
  unit: TensionUnit,
): InputFormat<Tension | undefined> =>
  createInputFormat(formatter, {
    parse: (text: string) => parseTension(text, unit),
    toText: tension =>
      toTensionText(tension, unit, formatter.region.decimalSeparator),
    describeValue: tension =>
      tension ? formatTension(formatter, tension) : '',
    describeError: error =>
      formatter.formatText(tensionErrorMessages[error], {
        maxReading: MAX_GAUGE_READING,
        maxForce: formatter.formatNumber(MAX_FORCE),
      }),
  });
