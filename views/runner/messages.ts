import type {STAY_KINDS} from '../../domain/records/component';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('runner', {
  position: '{number} of {total}',
  showAllItems: '{position}, all items',
  previousItem: 'Previous item',
  skip: 'Skip',
  fixField: 'Not saved yet. Check the marked field.',

  safetyTitle: 'Safety first',
  lookFor: 'What to look for',
  howTo: 'How to check',
  failure: 'What failure looks like',
  readArticle: 'Read more',
  coversAll: '{rating} covers all {components}.',
  covers: '{rating} covers {components}.',
  findingsStay:
    '{rating} leaves {count, plural, one {this finding} other {these findings}} open.',
  noComponents:
    'None of this boat’s listed components matches this item. Choose N/A if it does not apply.',

  stillOpen: '{name} is still {rating}, {date}',
  rerate: 'Re-rate',
  rerateNamed: 'Re-rate {name}',

  whichComponent: 'Which component?',
  whereIsDefect: 'Where is the defect?',
  pickHint:
    'Tick each one with a defect. With none ticked, {rating} is kept as a finding on the boat.',
  showAllComponents: 'Show every component',
  onTheBoat: 'On the boat',
  somewhereElse: 'Somewhere else',
  somewhereElseHint: 'A spar, a spreader or anything else not listed',
  boatDefectDescription: 'What and where',
  othersGood: 'The others are good',
  othersGoodHint: 'Left unticked, they keep their last rating.',
  removedComponent: '{name} (no longer fitted)',
  ratingOf: 'Rating of {name}',

  withdrawMessage: 'A defect stays on record unless you give a reason.',
  keepDefect: 'Keep the defect: only the others are good',
  improveTitle: 'Why is {name} better?',
  improveMessage: 'Its last rating: {latestRating}.',
  stillRated: 'It is still {rating}',

  permanence: 'Once completed, an inspection cannot be changed.',
  ratingCount: '{rating}: {count}',
  invalidMeasurement:
    'A measurement could not be read. Correct it or clear it before you complete.',
  fixMeasurement: 'Go to the measurement',
  goToUnchecked: 'Go to the first item not checked',
  defectsTitle: 'Found in this inspection',
  boatDefect: 'On the boat: {description}',
  stillOpenTitle: 'Still open from before',
  detailsTitle: 'For the report (optional)',
  notes: 'Notes on the whole inspection',
  method: 'How you inspected',
  inspectorName: 'Inspected by',
});

export const stayCountMessages = createMessages<(typeof STAY_KINDS)[number]>(
  'runner.stayCount',
  {
    capShroud: '{count, plural, one {# cap shroud} other {# cap shrouds}}',
    intermediate:
      '{count, plural, one {# intermediate} other {# intermediates}}',
    lower: '{count, plural, one {# lower} other {# lowers}}',
    forestay: '{count, plural, one {# forestay} other {# forestays}}',
    backstay: '{count, plural, one {# backstay} other {# backstays}}',
    innerForestay:
      '{count, plural, one {# inner forestay} other {# inner forestays}}',
    runner: '{count, plural, one {# runner} other {# runners}}',
  },
);
