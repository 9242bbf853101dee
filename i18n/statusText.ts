import type {Life} from '../domain/age';
import type {LatestRating} from '../domain/records/inspection';
import type {AgeSummary, ComponentStatus} from '../domain/rigStatus';
import {commonMessages} from './commonMessages';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';
import {conditionMessages, ratingMessages} from './vocabulary';

const messages = createMessages('status', {
  years: '{years} years',
  yearsLeft: '{years} years left',
  overdueNow: 'Overdue: {years} years left',
  overdueBy: 'Overdue by {years} years',
  ageUnknown: 'Age unknown',
  overdue: 'Overdue',
  dueSoon: 'Due soon: {life}',
  rigAge: '{isMinimum, select, true {At least } other {}}{years} years',
  ratingWithSource: '{rating}, {source}, {date}',
});

export const formatYears = (formatter: Formatter, years: number): string =>
  formatter.formatText(messages.years, {
    years: formatter.formatNumber(years, 1),
  });

export const formatLife = (
  {formatText, formatNumber}: Formatter,
  life: Life,
): string => {
  if (life.state === 'unknown') {
    return formatText(messages.ageUnknown);
  }
  const years = formatNumber(Math.abs(life.remainingYears), 1);
  if (life.remainingYears === 0) {
    return formatText(messages.overdueNow, {years});
  }
  return formatText(
    life.state === 'overdue' ? messages.overdueBy : messages.yearsLeft,
    {years},
  );
};

export const formatLifeWithWarning = (
  formatter: Formatter,
  life: Life,
): string =>
  life.state === 'warning'
    ? formatter.formatText(messages.dueSoon, {
        life: formatLife(formatter, life),
      })
    : formatLife(formatter, life);

export const formatRigAge = (
  {formatText, formatNumber}: Formatter,
  {
    rigAgeYears,
    hasUndatedStay,
  }: Pick<AgeSummary, 'rigAgeYears' | 'hasUndatedStay'>,
): string =>
  rigAgeYears === undefined
    ? formatText(commonMessages.unknown)
    : formatText(messages.rigAge, {
        years: formatNumber(rigAgeYears, 1),
        isMinimum: hasUndatedStay,
      });

/** `Good, Pre-Sail Quick Check, 3 May 2027`, or `Not rated`. */
export const formatLatestRating = (
  {formatText, formatDate}: Formatter,
  latestRating:
    Pick<LatestRating, 'rating' | 'sourceName' | 'ratedAt'> | undefined,
): string =>
  latestRating
    ? formatText(messages.ratingWithSource, {
        rating: formatText(ratingMessages[latestRating.rating]),
        source: latestRating.sourceName,
        date: formatDate(latestRating.ratedAt),
      })
    : formatText(conditionMessages.unrated);

/** The word beside a component's color: its rating, or why age made it red. */
export const formatStatusWord = (
  {formatText}: Formatter,
  {life, latestRating}: ComponentStatus,
): string => {
  const rating = latestRating?.rating;
  if (life.state === 'overdue' && rating !== 'poor' && rating !== 'fail') {
    return formatText(messages.overdue);
  }
  return formatText(
    rating ? ratingMessages[rating] : conditionMessages.unrated,
  );
};
