import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('due', {
  now: 'Now',
  nothingNow: 'Nothing is overdue, and there are no open findings.',
  summary: '{title}: {summary}',
  overdue: 'Overdue',
  findings: 'Open findings',
  findingCount: '{count} {rating}',
  yearsAhead: 'The years ahead',
  nothingAhead:
    'Nothing to plot: every component is already overdue or has no install date.',
  chartCaption: 'Each bar runs from today to the end of life.',
  endOfLife: 'End of life {date}',
  groupLabel: '{components}: end of life {date}. {life}',
  ageLimit: 'Insurer’s age limit',
  ageLimitYears:
    'Insurer’s age limit: {years, plural, one {# year} other {# years}}',
  noAgeLimit:
    'None set. Many insurers ask for new rigging at 10 years. Check your policy.',
  limitReached: 'Reached by {components}, from {date}.',
  limitAhead: 'The oldest stay reaches it in {date}.',
  limitUndated: 'Age unknown for {components}.',
  inspections: 'Next inspections',
  neverDone: 'Every {intervalMonths} months. Not done yet.',
  lastDone:
    'Every {intervalMonths} months. Last done {date}, {checkedCount}{isCounted, select, true {} other {: too few to move the due date}}.',
  dueNow: 'Due now',
  dueSince: 'Due since {date}',
  dueOn: 'Due {date}',
});
