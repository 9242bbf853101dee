import {ITEM_TARGETS} from '../../domain/records/checklist';
import {FITTING_KINDS} from '../../domain/records/component';
import {BUNDLED_TEMPLATES, findBundledTemplate} from '.';
import {ALL_STAYS} from './itemDefinition';
import {ITEM_DEFINITIONS} from './items';

const {preSail, seasonal, annual, insurance} = BUNDLED_TEMPLATES;
const templates = Object.values(BUNDLED_TEMPLATES);

const listDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);
const listSections = ({items}) => [...new Set(items.map(item => item.section))];
const listTitles = ({items}) => items.map(item => item.title);
const listTargetsOfAnyMaterial = ({items}) =>
  items.filter(item => !item.materials).flatMap(item => item.appliesTo);

test.each([
  ['preSail', 15],
  ['seasonal', 40],
  ['annual', 48],
  ['postStorm', 10],
])('%s has %i items', (templateId, itemCount) => {
  expect(findBundledTemplate(templateId).items).toHaveLength(itemCount);
});

test('an inherited property name is not a template id', () => {
  expect(findBundledTemplate('constructor')).toBeUndefined();
});

describe.each(templates)('$name', template => {
  test('repeats no item', () => {
    expect(listDuplicates(template.items.map(item => item.id))).toEqual([]);
  });

  test('describes both defect ratings in the words of its rating scheme', () => {
    const pattern =
      template.ratingScheme === 'threeState'
        ? /^Attention: .+\nFail: .+$/
        : /^Fair: .+\nPoor: .+$/;
    expect(template.items.filter(item => !pattern.test(item.failure))).toEqual(
      [],
    );
  });

  test('can record a defect on every kind of stay and fitting', () => {
    expect(listTargetsOfAnyMaterial(template)).toEqual(
      expect.arrayContaining([...ALL_STAYS, ...FITTING_KINDS]),
    );
  });

  test('can record a defect on every part of an unstayed mast', () => {
    expect(listTargetsOfAnyMaterial(template)).toEqual(
      expect.arrayContaining(['mastStep', 'mastPartners', 'mastheadFitting']),
    );
  });
});

test('the pre-sail check reaches every item target', () => {
  expect(new Set(listTargetsOfAnyMaterial(preSail))).toEqual(
    new Set(ITEM_TARGETS),
  );
});

test.each(['title', 'lookFor', 'howTo', 'fair', 'poor'])(
  'no two items share a %s',
  field => {
    expect(
      listDuplicates(Object.values(ITEM_DEFINITIONS).map(item => item[field])),
    ).toEqual([]);
  },
);

test('every item is under 100 words', () => {
  const longItems = Object.values(ITEM_DEFINITIONS).filter(
    ({lookFor, howTo, fair, poor}) =>
      [lookFor, howTo, fair, poor].join(' ').split(' ').length >= 100,
  );
  expect(longItems).toEqual([]);
});

test('every item definition is in a checklist', () => {
  const usedIds = templates.flatMap(({items}) => items.map(item => item.id));
  expect(new Set(usedIds)).toEqual(new Set(Object.keys(ITEM_DEFINITIONS)));
});

test('a straight mast rates no component', () => {
  expect(ITEM_DEFINITIONS.mastStraightness.appliesTo).toEqual([]);
});

test('the seasonal inspection has the stocking test and swage magnification', () => {
  expect(listTitles(seasonal)).toEqual(
    expect.arrayContaining([
      'Nylon stocking test',
      'Lower swages under magnification',
    ]),
  );
});

test.each(['wire1x19', 'rod', 'dyneema', 'pbo'])(
  'the seasonal inspection has an item for %s alone',
  material => {
    expect(seasonal.items.map(item => item.materials)).toContainEqual([
      material,
    ]);
  },
);

test('the annual inspection has a dye penetrant test', () => {
  expect(listTitles(annual)).toContain('Dye penetrant test of terminals');
});

test('the annual inspection measures tension and diameter', () => {
  expect(annual.items.flatMap(item => item.measurement ?? [])).toEqual([
    'tension',
    'diameter',
  ]);
});

test.each([seasonal, annual])('$name goes from below to aloft', template => {
  expect(listSections(template).map(title => title.split(/[:,]/)[0])).toEqual([
    'Below deck',
    'On deck',
    'On deck',
    'On deck',
    'Aloft',
  ]);
});

test.each([seasonal, annual, insurance])(
  '$name warns before the first item aloft',
  ({items}) => {
    expect(
      items.find(item => item.section.includes('Aloft')).safetyNote,
    ).toMatch(/^Never climb/);
  },
);

test('the insurance form has sections A to F', () => {
  expect(listSections(insurance)).toEqual([
    'A. Hull attachments',
    'B. Deck level',
    'C. Stays',
    'D. Aloft',
    'E. Spars',
    'F. Furling and running gear',
  ]);
});

test('the insurance form numbers each section from 1', () => {
  expect(insurance.items.slice(5, 9).map(item => item.number)).toEqual([
    'A6',
    'A7',
    'B1',
    'B2',
  ]);
});

test('the insurance form names no insurer', () => {
  expect(insurance.insurerWording.insurerName).toBeUndefined();
});
