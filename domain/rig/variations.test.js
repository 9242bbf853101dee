import {createBoatPlan, createRig, toggleVariation} from '../../testing/boats';
import {listPlannedSlots} from './plan';
import {listVariations} from './variations';

const listVariationsOf = (plan, mastIndex = 0) =>
  listVariations(listPlannedSlots(plan), plan.masts[mastIndex]);

const listNames = variations => variations.map(({name}) => name);

describe.each([
  ['singleLowers', 'sloop', 0, 40],
  ['noBackstay', 'sloop', 0, 45],
  ['twinBackstays', 'sloop', 0, 55],
  ['runners', 'sloop', 0, 60],
  ['noRunners', 'fractional', 0, 50],
  ['noForestay', 'ketch', 1, 95],
  ['babyStay', 'sloop', 0, 55],
  ['innerForestay', 'sloop', 0, 55],
  ['triatic', 'ketch', 1, 105],
  ['bobstay', 'cutter', 0, 60],
  ['mastSupports', 'sloop', 0, 52],
])('%s on a %s', (name, rigType, mastIndex, expectedCount) => {
  const plan = createBoatPlan({rigType});
  const variedPlan = toggleVariation(plan, name, mastIndex);

  test(`gives ${expectedCount} components`, () => {
    expect(createRig(variedPlan).components).toHaveLength(expectedCount);
  });

  test('is the only variation shown as applied', () => {
    const applied = listVariationsOf(variedPlan, mastIndex).filter(
      ({isApplied}) => isApplied,
    );
    expect(listNames(applied)).toEqual([name]);
  });

  test('is undone by a second toggle', () => {
    expect(createRig(toggleVariation(variedPlan, name, mastIndex))).toEqual(
      createRig(plan),
    );
  });
});

test('no backstay also removes twin backstays', () => {
  const plan = toggleVariation(
    toggleVariation(createBoatPlan(), 'twinBackstays'),
    'noBackstay',
  );
  expect(createRig(plan).components).toHaveLength(45);
});

test.each([
  ['innerForestay', 'cutter'],
  ['runners', 'fractional'],
  ['noRunners', 'sloop'],
  ['noForestay', 'sloop'],
  ['triatic', 'sloop'],
])('%s is not offered on a %s', (name, rigType) => {
  expect(listNames(listVariationsOf(createBoatPlan({rigType})))).not.toContain(
    name,
  );
});

describe('a freestanding mast', () => {
  const plan = createBoatPlan({rigType: 'cat', spreaderCounts: [0]});

  test('is offered no stay of its own', () => {
    expect(listNames(listVariationsOf(plan))).toEqual([
      'bobstay',
      'noChainplates',
      'mastSupports',
    ]);
  });

  test('can track only its step, partners and masthead fitting', () => {
    const {components} = createRig(
      toggleVariation(toggleVariation(plan, 'noChainplates'), 'mastSupports'),
    );
    expect(components.map(({label}) => label)).toEqual([
      'Masthead fitting',
      'Mast step',
      'Mast partners',
    ]);
  });
});
