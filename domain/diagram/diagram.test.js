import fc from 'fast-check';
import {
  createBoatPlan,
  createCustomSlot,
  createRig,
  findComponent,
  toggleVariation,
} from '../../testing/boats';
import {RIG_TYPES} from '../records/boat';
import {canHaveUnstayedMasts, MAST_COUNT_RANGES} from '../rig/layout';
import {listPlannedSlots} from '../rig/plan';
import {listVariations} from '../rig/variations';
import {
  createDiagram,
  getGroupCondition,
  listOmittedComponents,
  listUnpositionedComponents,
  listViewpoints,
} from './diagram';
import {areOverlapping} from './geometry';
import {findNearestComponents, listTapTargets} from './hitTest';
import {DIAGRAM_WIDTH, MARKER_RADIUS} from './types';

const formatIds = ({components}) => components.map(({id}) => id).join();

const isOutOfBounds = ({start, end, radius}, height) =>
  [start, end].some(
    ({x, y}) => Math.min(x, y, DIAGRAM_WIDTH - x, height - y) < radius,
  );

const listLayoutErrors = diagram => {
  const {labels, markers, lines, height, divider} = diagram;
  const capsules = [
    ...labels,
    ...markers.map(({components, center}) => ({
      components,
      start: center,
      end: center,
      radius: MARKER_RADIUS,
    })),
  ];
  const itemsByError = {
    overlapping: capsules.filter(left =>
      capsules.some(right => left !== right && areOverlapping(left, right)),
    ),
    outOfBounds: capsules.filter(capsule => isOutOfBounds(capsule, height)),
    unlabelled: lines.filter(
      line => !labels.some(label => label.components === line.components),
    ),
    onWrongSide: labels.filter(
      ({components: [{side}], start}) =>
        divider && side === (start.x < divider.start.x ? 'starboard' : 'port'),
    ),
    untappable: listTapTargets(diagram).filter(
      ({components, center}) =>
        findNearestComponents(diagram, center) !== components,
    ),
  };
  return Object.entries(itemsByError).flatMap(([error, items]) =>
    items.map(item => `${error}: ${formatIds(item)}`),
  );
};

/** Covers every labelled view, and that they show each component between them. */
const listRigErrors = rig => {
  const diagrams = listViewpoints(rig)
    .filter(({kind}) => kind !== 'overview')
    .map(viewpoint => createDiagram(rig, viewpoint));
  const reachable = new Set(
    diagrams.flatMap(listTapTargets).flatMap(({components}) => components),
  );
  return [
    ...diagrams.flatMap(listLayoutErrors),
    ...rig.components
      .filter(component => !reachable.has(component))
      .map(({id}) => `unreachable: ${id}`),
  ];
};

const listSpreaderOptions = rigType =>
  canHaveUnstayedMasts(rigType) ? [0, 1, 2, 3] : [1, 2, 3];

/** Alternating two values gives every pair of adjacent masts every combination. */
const listSpreaderCounts = (options, mastCount) =>
  options.flatMap(even =>
    (mastCount > 1 ? options : [even]).map(odd =>
      Array.from({length: mastCount}, (_, index) => (index % 2 ? odd : even)),
    ),
  );

const applyVariations = (initialPlan, shouldApply) => {
  let plan = initialPlan;
  for (const mast of plan.masts) {
    for (const {name} of listVariations(listPlannedSlots(plan), mast)) {
      plan = shouldApply(name)
        ? toggleVariation(plan, name, mast.sortIndex)
        : plan;
    }
  }
  return plan;
};

describe.each(RIG_TYPES)(
  'labels are clear and stays can be tapped: %s',
  rigType => {
    const {min, max} = MAST_COUNT_RANGES[rigType];
    const spreaderOptions = listSpreaderOptions(rigType);

    test('with every spreader count, up to four masts', () => {
      const errors = [1, 2, 3, 4]
        .filter(mastCount => mastCount >= min && mastCount <= max)
        .flatMap(mastCount => listSpreaderCounts(spreaderOptions, mastCount))
        .flatMap(spreaderCounts =>
          listRigErrors(createRig({rigType, spreaderCounts})).map(
            error => `${spreaderCounts} ${error}`,
          ),
        );
      expect(errors).toEqual([]);
    });

    test('with the most masts, spreaders and added stays', () => {
      const plan = applyVariations(
        createBoatPlan({rigType, spreaderCounts: Array(max).fill(3)}),
        name => !name.startsWith('no') && name !== 'singleLowers',
      );
      expect(listRigErrors(createRig(plan))).toEqual([]);
    });

    test('with any combination of variations', () => {
      const spreaderCountsArbitrary = fc.array(
        fc.constantFrom(...spreaderOptions),
        {
          minLength: min,
          maxLength: Math.min(max, 4),
        },
      );
      fc.assert(
        fc.property(
          spreaderCountsArbitrary,
          fc.gen(),
          (spreaderCounts, generate) => {
            const plan = applyVariations(
              createBoatPlan({rigType, spreaderCounts}),
              () => generate(fc.boolean),
            );
            expect(listRigErrors(createRig(plan))).toEqual([]);
          },
        ),
        {seed: 1, numRuns: 12},
      );
    });
  },
);

describe('viewpoints', () => {
  const listKinds = plan =>
    listViewpoints(createRig(plan)).map(({kind}) => kind);

  test('a ketch has one side view and a view from astern per mast', () => {
    expect(listKinds({rigType: 'ketch', spreaderCounts: [3, 3]})).toEqual([
      'side',
      'astern',
      'astern',
    ]);
  });

  test('three masts get an overview and a close-up each', () => {
    const kinds = listKinds({rigType: 'schooner', spreaderCounts: [1, 1, 1]});
    expect(kinds.slice(0, 4)).toEqual([
      'overview',
      'closeUp',
      'closeUp',
      'closeUp',
    ]);
  });

  test.each([1, 2, 7])(
    'the whole-boat view of %i masts omits no generated component',
    mastCount => {
      const plan = createBoatPlan({
        rigType: 'other',
        spreaderCounts: Array(mastCount).fill(3),
      });
      const rig = createRig(applyVariations(plan, () => true));
      expect(
        listOmittedComponents(rig, createDiagram(rig, listViewpoints(rig)[0])),
      ).toEqual([]);
    },
  );

  test('the view from astern reports the forestay as omitted', () => {
    const rig = createRig();
    const diagram = createDiagram(rig, {kind: 'astern', mast: rig.masts[0]});
    expect(listOmittedComponents(rig, diagram)).toContain(
      findComponent(rig, 'Forestay'),
    );
  });
});

test('a part added by hand has no position', () => {
  const rig = createRig({
    customSlots: [createCustomSlot({label: 'Gooseneck'})],
  });
  expect(listUnpositionedComponents(rig)).toEqual([
    findComponent(rig, 'Gooseneck'),
  ]);
});

test.each([
  [{port: 'good', starboard: 'poor'}, 'poor'],
  [{port: 'fair', starboard: 'good'}, 'fair'],
  [{port: 'good'}, 'unrated'],
])('a pair rated %j shows as %s', (conditionsById, expected) => {
  expect(
    getGroupCondition([{id: 'port'}, {id: 'starboard'}], conditionsById),
  ).toBe(expected);
});

test('labels of 60 wide characters overlap nothing', () => {
  const rig = createRig({rigType: 'ketch', spreaderCounts: [3, 3]});
  const components = rig.components.map(component => ({
    ...component,
    label: 'W'.repeat(60),
  }));
  const errors = listRigErrors({...rig, components});
  expect(
    errors.filter(error => /^(overlapping|outOfBounds)/.test(error)),
  ).toEqual([]);
});
