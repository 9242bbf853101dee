import {createFormatter} from '../../i18n/formatter';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {createPartDraft} from '../../testing/quotes';
import {createPartSearch} from './partSearch';

const searchParts = createPartSearch(
  createFormatter(createMemoryDevice().region),
  [
    createPartDraft({name: 'Rigging screw', supplier: 'Båtbutik'}),
    createPartDraft({
      name: 'Shroud',
      kind: 'lower',
      material: 'dyneema',
      size: '5/16"',
    }),
  ],
);

test.each([
  ['SCREW', ['Rigging screw']],
  ['8mm turnbuckle', ['Rigging screw']],
  ['Rigging screw, 8 mm', ['Rigging screw']],
  ['batbutik', ['Rigging screw']],
  ['dyneema 5/16”', ['Shroud']],
  [' ', ['Rigging screw', 'Shroud']],
  ['dyneema screw', []],
])('"%s" finds %j', (query, expected) => {
  expect(searchParts(query).map(({name}) => name)).toEqual(expected);
});
