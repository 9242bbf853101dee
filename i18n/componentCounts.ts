import {groupByKey} from '../domain/collections';
import {isStay} from '../domain/componentKinds';
import {FITTING_KINDS, type Component} from '../domain/records/component';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';

const CATEGORIES = ['stay', ...FITTING_KINDS, 'other'] as const;
type Category = (typeof CATEGORIES)[number];

const messages = createMessages<Category>('componentCount', {
  stay: '{count, plural, one {# stay} other {# stays}}',
  swage: '{count, plural, one {# swage} other {# swages}}',
  turnbuckle: '{count, plural, one {# turnbuckle} other {# turnbuckles}}',
  toggle: '{count, plural, one {# toggle} other {# toggles}}',
  chainplate: '{count, plural, one {# chainplate} other {# chainplates}}',
  other: '{count, plural, one {# other part} other {# other parts}}',
});

const getCategory = (component: Component): Category =>
  isStay(component)
    ? 'stay'
    : (FITTING_KINDS.find(kind => kind === component.kind) ?? 'other');

/** `2 stays, 10 chainplates`. */
export const formatComponentCounts = (
  {formatText}: Formatter,
  components: readonly Component[],
): string => {
  const groups = groupByKey(components, getCategory);
  return CATEGORIES.flatMap(category => {
    const count = groups.get(category)?.length;
    return count ? formatText(messages[category], {count}) : [];
  }).join(', ');
};
