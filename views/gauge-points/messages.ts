import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('gaugePoints', {
  emptyTitle: 'See loads as well as readings',
  emptyText:
    'A gauge’s scale is not linear: a small drop in the reading can be a large drop in load. Copy the points for your wire size from the label on your own gauge.',
  title: '{gaugeName}, {size}',
  unnamedGauge: 'Unnamed gauge',
  range: '{count} points, for readings of {first} to {last}',
  stayCount:
    '{count, plural, =0 {No stay on this boat has} one {# stay on this boat has} other {# stays on this boat have}} this diameter',
});
