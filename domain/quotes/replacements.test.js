import {createRig, findComponent} from '../../testing/boats';
import {listComponentStatuses} from '../rigStatus';
import {listDueComponents, listOppositeStays} from './replacements';

const listDue = ({components}, latestRatings = {}) =>
  listDueComponents(
    listComponentStatuses(components, latestRatings, '2026-06-15', 1),
  );

const rig = createRig();
const portLower = findComponent(rig, 'D1F', 'port');
const starboardLower = findComponent(rig, 'D1F', 'starboard');

describe('listDueComponents', () => {
  test('lists a poor stay with its swage', () => {
    expect(listDue(rig, {[portLower.id]: {rating: 'poor'}})).toEqual([
      portLower,
      findComponent(rig, 'D1F', 'port', 'swage'),
    ]);
  });

  test('omits a fair stay', () => {
    expect(listDue(rig, {[portLower.id]: {rating: 'fair'}})).toEqual([]);
  });

  test.each([
    ['overdue', '2013-06-15', 20],
    ['nearly due', '2015-01-15', 20],
    ['ten-year-old', '2016-06-15', 0],
  ])(
    'counts the stays and swages of %s wire',
    (_state, installDate, expected) => {
      expect(listDue(createRig({installDate}))).toHaveLength(expected);
    },
  );
});

describe('listOppositeStays', () => {
  test('offers the other side of a shroud', () => {
    expect(listOppositeStays([portLower], rig.components)).toEqual([
      starboardLower,
    ]);
  });

  test('offers nothing for a complete pair', () => {
    expect(
      listOppositeStays([portLower, starboardLower], rig.components),
    ).toEqual([]);
  });

  test('offers nothing for a forestay', () => {
    expect(
      listOppositeStays([findComponent(rig, 'Forestay')], rig.components),
    ).toEqual([]);
  });
});
