import {
  createDiagram,
  getWholeBoatViewpoint,
} from '../../domain/diagram/diagram';
import {LIGHT_COLORS} from '../../helpers/palette';
import {createFormatter} from '../../i18n/formatter';
import {createRig, findComponent} from '../../testing/boats';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {drawDiagram} from './drawDiagram';
import {drawLegendSymbol, LEGEND_CONDITIONS} from './symbols';

const RED = LIGHT_COLORS.condition.poor.solid;
const formatter = createFormatter(createMemoryDevice().region);

/** Returns a function that lists the fills of the view, with the rest good. */
const createFillLister = rig => {
  const diagram = createDiagram(rig, getWholeBoatViewpoint(rig));
  const allGood = Object.fromEntries(
    rig.components.map(({id}) => [id, 'good']),
  );
  return (conditionsById, pendingDefectIds) =>
    drawDiagram(diagram, {
      conditionsById: {...allGood, ...conditionsById},
      pendingDefectIds,
      colors: LIGHT_COLORS,
      formatter,
    }).map(({attributes}) => attributes.fill);
};

test.each([
  ['fractional', [3]],
  ['ketch', [3, 1]],
  ['other', [1, 0, 1]],
])(
  'any one poor component shows as a red symbol: %s',
  (rigType, spreaderCounts) => {
    const rig = createRig({rigType, spreaderCounts});
    const listFills = createFillLister(rig);
    const hidden = rig.components.filter(
      ({id}) => !listFills({[id]: 'poor'}).includes(RED),
    );
    expect(hidden).toEqual([]);
  },
);

test.each([undefined, 'swage'])(
  'a pending defect is marked but not red (fitting: %s)',
  fittingKind => {
    const rig = createRig();
    const fills = createFillLister(rig)({}, [
      findComponent(rig, 'D1F', 'port', fittingKind).id,
    ]);
    expect(fills.filter(fill => fill === LIGHT_COLORS.alert)).toHaveLength(1);
    expect(fills).not.toContain(RED);
  },
);

test('each condition has a symbol of its own shape', () => {
  const shapes = LEGEND_CONDITIONS.map(condition =>
    drawLegendSymbol(condition, LIGHT_COLORS)
      .map(({attributes}) => attributes.d)
      .join(),
  );
  expect(new Set(shapes).size).toBe(4);
});
