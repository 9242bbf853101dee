import {applyItemEdit} from './itemEdits';

const createItem = (section, title, number = '') => ({
  id: title,
  section,
  number,
  title,
  appliesTo: [],
});

const swages = createItem('Deck', 'Swages');
const pins = createItem('Deck', 'Pins', '2');
const toggles = createItem('Deck', 'Toggles');
const tangs = createItem('Aloft', 'Tangs');

const summarizeEdit = edit =>
  applyItemEdit([swages, pins, toggles, tangs], edit)
    .map(({section, title}) => `${section}/${title}`)
    .join(', ');

test.each([
  [
    'moving up swaps with the previous item',
    {type: 'moveUp', item: pins},
    'Deck/Pins, Deck/Swages, Deck/Toggles, Aloft/Tangs',
  ],
  [
    'moving past a heading changes the section',
    {type: 'moveDown', item: toggles},
    'Deck/Swages, Deck/Pins, Aloft/Toggles, Aloft/Tangs',
  ],
  [
    'the last item cannot move down',
    {type: 'moveDown', item: tangs},
    'Deck/Swages, Deck/Pins, Deck/Toggles, Aloft/Tangs',
  ],
  [
    'removing keeps the other items',
    {type: 'remove', item: pins},
    'Deck/Swages, Deck/Toggles, Aloft/Tangs',
  ],
  [
    'a new heading takes the rest of its section',
    {type: 'convertToHeading', item: pins},
    'Deck/Swages, 2 Pins/Toggles, Aloft/Tangs',
  ],
  [
    'joining keeps the number as text',
    {type: 'joinToPrevious', item: pins},
    'Deck/Swages 2 Pins, Deck/Toggles, Aloft/Tangs',
  ],
  [
    'saving moves the item to its index',
    {type: 'save', item: swages, index: 2},
    'Deck/Pins, Deck/Toggles, Deck/Swages, Aloft/Tangs',
  ],
  [
    'an item saved at an index in another section joins it',
    {type: 'save', item: tangs, index: 1},
    'Deck/Swages, Deck/Tangs, Deck/Pins, Deck/Toggles',
  ],
  [
    'a section typed for a moved item is kept',
    {type: 'save', item: {...tangs, section: 'Mast'}, index: 0},
    'Mast/Tangs, Deck/Swages, Deck/Pins, Deck/Toggles',
  ],
  [
    'saving an unknown item inserts it',
    {type: 'save', item: createItem('Deck', 'Vang'), index: 0},
    'Deck/Vang, Deck/Swages, Deck/Pins, Deck/Toggles, Aloft/Tangs',
  ],
  [
    'saving can rename the whole section',
    {
      type: 'save',
      item: {...pins, section: 'Low'},
      index: 1,
      renamesSection: true,
    },
    'Low/Swages, Low/Pins, Low/Toggles, Aloft/Tangs',
  ],
])('%s', (_name, edit, expectedSummary) => {
  expect(summarizeEdit(edit)).toBe(expectedSummary);
});
