import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('haulOutComparison', {
  earlier: 'Earlier',
  later: 'Later',
  dateButton: '{column}: {date}',
  chooseTitle: 'Compare {date} with',
  readingCount: '{count, plural, one {# reading} other {# readings}}',
  notMeasured: 'Not measured',
  replaced: '{name}, since replaced',
  retired: '{name}, since removed',
  emptyTitle: 'Nothing to compare yet',
  emptyText:
    'A haul-out is one day of readings. Once there are two, they appear here side by side.',
});
