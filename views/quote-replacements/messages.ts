import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('quoteReplacements', {
  createQuote: 'Create quote',
  quoteTitle: 'Replacements',
  nothingSelected: 'Tick at least one thing to quote.',
  nothingDue:
    'No component is recorded as poor, overdue or nearly due. Tick whatever you want to price.',
  due: 'Poor, overdue or nearly due',
  opposite: 'Opposite numbers',
  oppositeHint:
    'Shrouds are usually replaced in pairs, so that both sides stretch alike.',
  boatFindings: 'Findings elsewhere on the boat',
  others: 'The rest of the rig',
  counterpartSelected: 'The other side is ticked',
  swageSelected: 'A new swage usually means a new stay',
  pendingDefect: 'Defect in an unfinished inspection',
  stayDiameter: 'for {size} stay',
  length: '{size} pin to pin',
  pinSize: '{size} pin',
  noSize: 'size not recorded',
  noDiameter: 'diameter not recorded',
  noLength: 'length not recorded',
  bothSides: '{name} (both sides)',
  repair: 'Repair: {description}',
});
