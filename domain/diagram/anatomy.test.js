import {createRig, filterByMast, findComponent} from '../../testing/boats';
import {createDiagram} from './diagram';
import {interpolatePoint} from './geometry';
import {findNearestComponents} from './hitTest';
import {DIAGRAM_WIDTH} from './types';

const SIDE_VIEW = {kind: 'side'};

const findLine = (diagram, component) =>
  diagram.lines.find(({components}) => components.includes(component));

/** Returns a lookup of the side view's lines by label, side and mast. */
const createLineLookup = options => {
  const rig = createRig(options);
  const diagram = createDiagram(rig, SIDE_VIEW);
  return (label, side = 'center', position = 'main') =>
    findLine(diagram, findComponent(filterByMast(rig, position), label, side));
};

test('the cap shroud passes over every spreader tip of its own mast', () => {
  const getLine = createLineLookup({rigType: 'ketch', spreaderCounts: [3, 1]});
  expect(getLine('V1', 'port', 'main').bends).toHaveLength(3);
  expect(getLine('V1', 'port', 'mizzen').bends).toHaveLength(1);
});

test('D2 and D3 start at the tips of spreaders one and two', () => {
  const getLine = createLineLookup({spreaderCounts: [3]});
  const feet = [getLine('D2', 'port').foot, getLine('D3', 'port').foot];
  expect(feet).toEqual(getLine('V1', 'port').bends.slice(0, 2));
});

test('the lowers start forward and aft of the mast', () => {
  const getLine = createLineLookup();
  const mastX = getLine('V1', 'port').head.x;
  expect(getLine('D1F', 'port').foot.x).toBeGreaterThan(mastX);
  expect(getLine('D1A', 'port').foot.x).toBeLessThan(mastX);
});

test("a fractional rig's forestay, caps and runners meet below the masthead", () => {
  const getLine = createLineLookup({rigType: 'fractional'});
  const hounds = getLine('Forestay').head;
  expect(hounds.y).toBeGreaterThan(getLine('Backstay').head.y);
  expect(getLine('V1', 'port').head).toEqual(hounds);
  expect(getLine('Runner', 'port').head).toEqual(hounds);
});

test.each([
  ['ketch', 'mizzen'],
  ['yawl', 'mizzen'],
  ['schooner', 'fore'],
])("a %s's %s mast is shorter than its main", (rigType, position) => {
  const getLine = createLineLookup({rigType});
  expect(getLine('V1', 'port', position).head.y).toBeGreaterThan(
    getLine('V1', 'port').head.y,
  );
});

test('a triatic joins the mastheads', () => {
  const getLine = createLineLookup({
    rigType: 'ketch',
    inclusionByKey: {'mizzen/triatic/center': true},
  });
  expect(getLine('Triatic', 'center', 'mizzen')).toMatchObject({
    foot: getLine('V1', 'port', 'mizzen').head,
    head: getLine('V1', 'port').head,
  });
});

test('renaming a stay does not move it', () => {
  const {foot, head} = createLineLookup()('Forestay');
  const getLine = createLineLookup({
    labelsByKey: {'main/forestay/center': 'Headstay'},
  });
  expect(getLine('Headstay')).toMatchObject({foot, head});
});

test('from astern, port is on the left', () => {
  const rig = createRig();
  const diagram = createDiagram(rig, {kind: 'astern', mast: rig.masts[0]});
  const caption = diagram.captions.find(({subject}) => subject === 'port');
  const {foot} = findLine(diagram, findComponent(rig, 'V1', 'port'));
  expect(Math.max(caption.center.x, foot.x)).toBeLessThan(DIAGRAM_WIDTH / 2);
});

describe('a tap', () => {
  const rig = createRig();
  const diagram = createDiagram(rig, SIDE_VIEW);
  const forestay = findComponent(rig, 'Forestay');
  const {foot, head} = findLine(diagram, forestay);

  test('beside a stay selects it', () => {
    const {x, y} = interpolatePoint({start: foot, end: head}, 0.25);
    expect(findNearestComponents(diagram, {x: x + 20, y})).toEqual([forestay]);
  });

  test("at a stay's foot selects its fittings", () => {
    expect(findNearestComponents(diagram, foot)).toEqual(
      rig.components.filter(({stayId}) => stayId === forestay.id),
    );
  });

  test('far from the rig selects nothing', () => {
    expect(findNearestComponents(diagram, {x: 0, y: 0})).toEqual([]);
  });
});
