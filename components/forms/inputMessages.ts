import type {DateError} from '../../domain/input/date';
import type {DecimalError} from '../../domain/input/decimal';
import type {DimensionError} from '../../domain/input/dimension';
import type {PriceError} from '../../domain/input/price';
import type {TensionError} from '../../domain/input/tension';
import {createMessages} from '../../i18n/createMessages';

export const inputMessages = createMessages('input', {
  echo: 'Read as {value}',
  conversion: '{text} ({value} {unit})',
  installDateHelp:
    'Such as 2015, Jun 2015 or 10 years ago.{isRequired, select, true {} other { Blank if unknown.}}',
  dateHelp: 'Such as today, yesterday or 14 Jun 2015.',
  unknownDate: 'unknown',
  diameterHelp: 'Such as 8 mm or 5/16 in.',
  lengthHelp:
    '{unitSystem, select, metric {In metres, or add a unit: 36 ft 6 in.} other {In feet, or add a unit: 36 ft 6 in, 11 m.}}',
  integerInvalid: 'Enter a whole number from {min} to {max}.',
});

export const dateErrorMessages = createMessages<DateError>('dateError', {
  notADate: 'This is not a date. Include the year, as in 14 Jun 2015.',
  nonexistent: 'The calendar has no such date. Check the day and month.',
  tooEarly: 'Check the year: it must be {minYear} or later.',
  future: 'This date is in the future.',
  ambiguous: 'Which date do you mean?',
  dayRequired: 'Give the day, month and year, as in 14 Jun 2015.',
});

export const diameterErrorMessages = createMessages<DimensionError>(
  'diameterError',
  {
    notADimension: 'Enter one size, such as 8 mm or 5/16 in.',
    outOfRange: 'The size must be {min} to {max} mm. Check the unit.',
  },
);

export const lengthErrorMessages = createMessages<DimensionError>(
  'lengthError',
  {
    notADimension: 'Enter one length, such as 10.97 m or 36 ft 6 in.',
    outOfRange: 'The length must be {min} to {max} m. Check the unit.',
  },
);

const DECIMAL_ERROR_TEXT: Record<DecimalError, string> = {
  notANumber: 'This is not a number.',
  negative: 'This cannot be negative.',
  range: 'Enter one number, not a range.',
};

export const tensionErrorMessages = createMessages<TensionError>(
  'tensionError',
  {
    ...DECIMAL_ERROR_TEXT,
    unsupportedUnit: 'Use gauge units, kg or lbf.',
    gaugeOutOfRange: 'Gauge units run 0 to {maxReading}. Is this kg or lbf?',
    zeroForce: 'A load must be above 0.',
    forceTooLarge: 'A load can be at most {maxForce}.',
  },
);

export const priceErrorMessages = createMessages<PriceError>('priceError', {
  ...DECIMAL_ERROR_TEXT,
  blank: 'Enter a price.',
  otherCurrency: 'Enter the price in {currency}. Currencies are not converted.',
  tooLarge: 'A price can be at most {maxPrice}.',
  tooManyDecimals: 'A price can have at most {maxDecimals} decimals.',
});
