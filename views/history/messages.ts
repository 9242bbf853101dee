import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('history', {
  inspections: 'Inspections',
  trends: 'Tension trends',
  filter: 'Show',
  corrected: 'Corrected',
  emptyTitle: 'No inspections yet',
  emptyText:
    'Each inspection you complete is kept here, with a report for your rigger or insurer.',
  start: 'Start an inspection',
});

export const filterMessages = createMessages('historyFilter', {
  all: 'All',
  preSail: 'Pre-Sail',
  seasonal: 'Seasonal',
  annual: 'Annual',
  postStorm: 'Post-Storm',
  insurance: 'Insurance',
  quickRate: 'Quick ratings',
});
