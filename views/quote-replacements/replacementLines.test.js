import {QUOTE_LIMITS} from '../../domain/records/quote';
import {createFormatter} from '../../i18n/formatter';
import {createRig} from '../../testing/boats';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {toDiameter, toLength} from '../../testing/quotes';
import {createRepairLine, createReplacementLines} from './replacementLines';

const formatter = createFormatter(createMemoryDevice().region);

const SIZES = {
  diameter: toDiameter('8 mm'),
  pinToPinLength: toLength('6.2 m'),
  pinSize: toDiameter('1/2 in'),
};

/** The lines for every component of `kind`, after `getChanges` edits the rig. */
const createLines = (kind, getChanges, rigOptions) => {
  const rig = createRig(rigOptions);
  const components = rig.components.map(component => ({
    ...component,
    ...getChanges(component),
  }));
  return createReplacementLines(
    formatter,
    components.filter(component => component.kind === kind),
    {...rig, components},
  );
};

describe('createReplacementLines', () => {
  test('puts the labels and sizes of like stays on one unpriced line', () => {
    expect(createLines('lower', () => SIZES)).toEqual([
      {
        description: 'Lower, 1x19 wire, 8 mm, 6.2 m pin to pin, 1/2 in pin',
        note: 'D1F (both sides), D1A (both sides)',
        quantity: 4,
        spec: {kind: 'lower', material: 'wire1x19', size: SIZES.diameter},
      },
    ]);
  });

  test.each([
    ['material', 'rod'],
    ['diameter', toDiameter('5/16 in')],
    ['pinToPinLength', toLength('6.21 m')],
    ['pinSize', toDiameter('12 mm')],
  ])('separates stays that differ in %s', (field, value) => {
    const lines = createLines('capShroud', ({side}) =>
      side === 'port' ? {...SIZES, [field]: value} : SIZES,
    );
    expect(lines.map(({note}) => note)).toEqual(['Port V1', 'Starboard V1']);
  });

  test('groups stays of unknown length only in pairs', () => {
    expect(createLines('lower', () => ({})).map(({note}) => note)).toEqual([
      'D1F (both sides)',
      'D1A (both sides)',
    ]);
  });

  test('says which size is missing', () => {
    const [line] = createLines('forestay', () => ({diameter: SIZES.diameter}));
    expect(line.description).toBe(
      'Forestay, 1x19 wire, 8 mm, length not recorded',
    );
  });

  test('sizes a fitting by its stay', () => {
    const lines = createLines(
      'swage',
      ({kind}) => kind === 'capShroud' && SIZES,
    );
    expect(lines).toMatchObject([
      {
        description: 'Swage, for 8 mm stay',
        quantity: 2,
        spec: {size: SIZES.diameter},
      },
      {description: 'Swage, size not recorded', quantity: 8},
    ]);
  });

  test('splits a group whose labels do not fit in one note', () => {
    const lines = createLines('toggle', () => ({}), {
      rigType: 'schooner',
      spreaderCounts: [3, 3, 3, 3],
    });
    expect(lines.reduce((sum, {quantity}) => sum + quantity, 0)).toBe(48);
    expect(Math.max(...lines.map(({note}) => note.length))).toBeLessThanOrEqual(
      QUOTE_LIMITS.lineTextLength,
    );
  });
});

test('createRepairLine marks where a long description is cut', () => {
  const {description} = createRepairLine(formatter, {
    description: 'Cracked spreader '.repeat(100),
    rating: 'poor',
    sourceName: 'Seasonal Inspection',
    ratedAt: '2026-06-15T12:00:00.000Z',
  });
  expect(description).toMatch(/^Repair: Cracked spreader .* spreader…$/);
  expect(description.length).toBeLessThanOrEqual(QUOTE_LIMITS.lineTextLength);
});
