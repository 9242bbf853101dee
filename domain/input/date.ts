import {isExists} from 'date-fns/isExists';
import {toCalendarDate} from '../dates';
import type {CalendarDate} from '../records/common';
import type {InstallDate} from '../records/component';
import {createFailure, createSuccess, type Result} from '../result';
import {listDateParts, type DateParts} from './dateSpellings';
import {MAX_INPUT_LENGTH, normalizeInput} from './text';

export type DateError =
  | 'notADate'
  | 'nonexistent'
  | 'tooEarly'
  | 'future'
  | 'ambiguous'
  | 'dayRequired';

export const MIN_YEAR = 1900;

const UNKNOWN_DATE =
  /^(?:|\?+|-+|n\/?a|unknown|unsure|not (?:known|sure)|(?:i )?(?:don'?t|do not) know|no idea)\.?$/;
const APPROXIMATION_AFFIXES =
  /^(?:~|(?:circa|ca|c|approx(?:imately)?|about|around|roughly|in)(?![a-z])\.?) ?| ?(?:\?|-?ish)$/g;

const toInstallDate = (
  {year, month, day}: DateParts,
  today: CalendarDate,
): Result<InstallDate, DateError> => {
  const monthIndex = (month ?? 1) - 1;
  if (year < MIN_YEAR) {
    return createFailure('tooEarly');
  }
  if (!isExists(year, monthIndex, day ?? 1)) {
    return createFailure('nonexistent');
  }
  const date = toCalendarDate(new Date(year, monthIndex, day ?? 1));
  if (date > today) {
    return createFailure('future');
  }
  if (day !== undefined) {
    return createSuccess({date, precision: 'day'});
  }
  return createSuccess({date, precision: month ? 'month' : 'year'});
};

const listInterpretations = (
  text: string,
  today: CalendarDate,
): Result<InstallDate, DateError>[] => {
  const input = normalizeInput(text);
  return input.length > MAX_INPUT_LENGTH
    ? []
    : listDateParts(input.replace(APPROXIMATION_AFFIXES, ''), today).map(
        parts => toInstallDate(parts, today),
      );
};

/** The distinct valid dates that `text` can mean: two for `03/04/2015`. */
export const listDateCandidates = (
  text: string,
  today: CalendarDate,
): InstallDate[] => {
  const candidates = listInterpretations(text, today).flatMap(result =>
    result.ok ? [result.value] : [],
  );
  return [...new Map(candidates.map(item => [item.date, item])).values()];
};

/** Blank and "unknown" are undefined. A date after `today` is refused. */
export const parseInstallDate = (
  text: string,
  today: CalendarDate,
): Result<InstallDate | undefined, DateError> => {
  if (UNKNOWN_DATE.test(normalizeInput(text))) {
    return createSuccess(undefined);
  }
  const candidates = listDateCandidates(text, today);
  if (candidates.length > 0) {
    return candidates.length === 1
      ? createSuccess(candidates[0])
      : createFailure('ambiguous');
  }
  const errors = listInterpretations(text, today).flatMap(result =>
    result.ok ? [] : [result.error],
  );
  return createFailure(
    errors.includes('future') ? 'future' : (errors[0] ?? 'notADate'),
  );
};

/** Like `parseInstallDate`, but the date must name a day. */
export const parseCalendarDate = (
  text: string,
  today: CalendarDate,
): Result<CalendarDate, DateError> => {
  const result = parseInstallDate(text, today);
  if (!result.ok) {
    return result;
  }
  return result.value?.precision === 'day'
    ? createSuccess(result.value.date)
    : createFailure('dayRequired');
};
