import type {Condition} from '../../domain/condition';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('rig', {
  diagram: 'Diagram',
  list: 'List',
  rigAge: 'Rig age: {age}',
  description:
    '{rigType}, {count, plural, one {# component} other {# components}}',
  findingCount: '{count, plural, one {# open finding} other {# open findings}}',
  overdue: 'Overdue: {components}',
  dueSoon: 'Due soon: {components}',
  findings: 'Open findings',
  components: 'Components',
  findingAge:
    '{days, plural, =0 {Found today} one {Open for # day} other {Open for # days}}',
});

export const boatConditionMessages = createMessages<Condition | 'overdue'>(
  'rig.condition',
  {
    poor: 'Worst: Poor',
    overdue: 'Worst: Overdue',
    fair: 'Worst: Fair',
    unrated: '{unratedCount, number} not rated',
    good: 'All rated Good',
  },
);
