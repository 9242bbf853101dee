import {createCustomSlot, createRig, findComponent} from '../../testing/boats';
import {isStay} from '../componentKinds';
import {groupByStay} from '../componentOrder';

const YEAR_1988 = {date: '1988-01-01', precision: 'year'};
const YEAR_2020 = {date: '2020-01-01', precision: 'year'};

const listDistinct = (components, field) => [
  ...new Set(components.map(component => component[field])),
];

describe('component counts', () => {
  test.each([
    ['sloop', [40, 50, 60]],
    ['gaff', [40, 50, 60]],
    ['cat', [40, 50, 60]],
    ['cutter', [45, 55, 65]],
    ['fractional', [50, 60, 70]],
  ])('a %s has %j at one, two and three spreaders', (rigType, expected) => {
    const counts = [1, 2, 3].map(
      count => createRig({rigType, spreaderCounts: [count]}).components.length,
    );
    expect(counts).toEqual(expected);
  });

  test.each([
    ['ketch', [1, 1], 80],
    ['ketch', [3, 1], 100],
    ['yawl', [2, 1], 90],
    ['schooner', [3, 3], 120],
    ['junk', [0, 0], 6],
    ['other', [1, 0], 43],
  ])('a %s with spreaders %j has %i', (rigType, spreaderCounts, expected) => {
    expect(createRig({rigType, spreaderCounts}).components).toHaveLength(
      expected,
    );
  });
});

test('an unstayed mast has two chainplates and a masthead fitting', () => {
  const {components} = createRig({rigType: 'cat', spreaderCounts: [0]});
  expect(components.map(({side, label}) => `${side} ${label}`)).toEqual([
    'port Chainplate',
    'starboard Chainplate',
    'center Masthead fitting',
  ]);
});

test.each([
  ['ketch', ['main', 'mizzen']],
  ['yawl', ['main', 'mizzen']],
  ['schooner', ['fore', 'main']],
  ['schooner', ['fore', 'main', 'mizzen', 'other']],
])('a %s has the masts %j', (rigType, expected) => {
  const {masts} = createRig({rigType, spreaderCounts: expected.map(() => 1)});
  expect(masts.map(({position}) => position)).toEqual(expected);
});

test("every stay has four fittings with the stay's side and mast", () => {
  const groups = groupByStay(createRig({rigType: 'ketch'}).components);
  expect(groups).toHaveLength(20);
  for (const {parent, fittings} of groups) {
    const {side, mastId} = parent;
    expect(fittings).toMatchObject(
      ['swage', 'turnbuckle', 'toggle', 'chainplate'].map(kind => ({
        kind,
        side,
        mastId,
      })),
    );
  }
});

describe('materials', () => {
  test('the default material applies to stays only', () => {
    const {components} = createRig({material: 'rod'});
    const fittings = components.filter(component => !isStay(component));
    expect(listDistinct(components.filter(isStay), 'material')).toEqual([
      'rod',
    ]);
    expect(listDistinct(fittings, 'material')).toEqual(['stainlessHardware']);
  });

  test("material other takes the owner's lifespan", () => {
    const rig = createRig({
      defaultStaySpec: {material: 'other', lifespanYears: 25},
    });
    expect(findComponent(rig, 'Forestay')).toMatchObject({
      lifespanYears: 25,
      hasCustomLifespan: true,
    });
  });

  test('a known material ignores a lifespan left over from material other', () => {
    const rig = createRig({
      defaultStaySpec: {material: 'pbo', lifespanYears: 25},
    });
    expect(findComponent(rig, 'Forestay').lifespanYears).toBe(5);
  });
});

describe('install dates', () => {
  test.each([undefined, 'swage', 'turnbuckle', 'toggle'])(
    'the default date applies to a stay and its fitting: %s',
    fittingKind => {
      const rig = createRig({installDate: YEAR_2020});
      expect(findComponent(rig, 'V1', 'port', fittingKind).installDate).toEqual(
        YEAR_2020,
      );
    },
  );

  test.each([
    ['unknown by default', undefined, undefined],
    ['their own date', YEAR_1988, YEAR_1988],
    ["their stay's date on request", 'sameAsStay', YEAR_2020],
  ])('chainplates: %s', (_name, chainplateInstallDate, expected) => {
    const rig = createRig({installDate: YEAR_2020, chainplateInstallDate});
    const chainplates = rig.components.filter(
      ({kind}) => kind === 'chainplate',
    );
    expect(listDistinct(chainplates, 'installDate')).toEqual([expected]);
  });

  test("a stay's own date applies to its fittings and to no other stay", () => {
    const rig = createRig({
      installDate: YEAR_1988,
      specsByKey: {
        'main/forestay/center': {material: 'rod', installDate: YEAR_2020},
      },
    });
    const renewed = rig.components.filter(
      ({installDate}) => installDate === YEAR_2020,
    );
    expect(renewed.map(({label}) => label)).toEqual([
      'Forestay',
      'Swage',
      'Turnbuckle',
      'Toggle',
    ]);
  });

  test("a mast step does not take the wire's date", () => {
    const rig = createRig({
      installDate: YEAR_2020,
      inclusionByKey: {'main/mastStep/center': true},
    });
    expect(findComponent(rig, 'Mast step').installDate).toBeUndefined();
  });

  test("a furler added to a stay does not take the wire's date", () => {
    const furler = createCustomSlot({
      label: 'Furler',
      role: 'stayFitting',
      stayKey: 'main/forestay/center',
    });
    const rig = createRig({installDate: YEAR_2020, customSlots: [furler]});
    expect(
      findComponent(rig, 'Forestay', 'center', 'other').installDate,
    ).toBeUndefined();
  });

  test("a freestanding mast's fitting does not take a bobstay's date", () => {
    const rig = createRig({
      rigType: 'cat',
      spreaderCounts: [0],
      installDate: YEAR_2020,
      inclusionByKey: {'hull/bobstay/center': true},
    });
    expect(findComponent(rig, 'Masthead fitting').installDate).toBeUndefined();
  });

  test('on an unstayed rig the default date applies to the mast fittings', () => {
    const rig = createRig({
      rigType: 'cat',
      spreaderCounts: [0],
      installDate: YEAR_2020,
    });
    expect(findComponent(rig, 'Masthead fitting').installDate).toBe(YEAR_2020);
  });
});

describe('edits', () => {
  test('removing a stay removes its fittings', () => {
    const rig = createRig({inclusionByKey: {'main/backstay/center': false}});
    expect(rig.components).toHaveLength(45);
  });

  test('one fitting can be removed alone', () => {
    const rig = createRig({
      inclusionByKey: {'main/backstay/center/toggle': false},
    });
    expect(rig.components).toHaveLength(49);
  });

  test('a stay added by hand comes with its fittings', () => {
    const jumper = createCustomSlot({label: 'Jumper', role: 'customStay'});
    expect(createRig({customSlots: [jumper]}).components).toHaveLength(55);
  });

  test('a renamed component keeps its role', () => {
    const rig = createRig({labelsByKey: {'main/forestay/center': 'Headstay'}});
    expect(findComponent(rig, 'Headstay').role).toBe('forestay');
  });
});
