import {rateItem, toggleComponent, updateComponentRating} from './answerEdits';
import {findUnassignedDefect} from './answers';

const WITH_COMPONENTS = {hasComponents: true, knownDefect: ''};

const createAnswer = (rating, ratingsByComponentId) => ({
  rating,
  componentRatings: Object.entries(ratingsByComponentId).map(
    ([componentId, componentRating]) => ({
      componentId,
      rating: componentRating,
    }),
  ),
});

describe('rateItem', () => {
  test('a defect on an item with no components goes on the boat', () => {
    const scope = {hasComponents: false, knownDefect: 'Worn pin'};
    expect(rateItem(undefined, 'poor', scope).boatDefect).toEqual({
      rating: 'poor',
      description: 'Worn pin',
    });
  });

  test('a single picked component follows the new rating', () => {
    const previous = createAnswer('fair', {port: 'fair'});
    expect(rateItem(previous, 'poor', WITH_COMPONENTS)).toEqual(
      createAnswer('poor', {port: 'poor'}),
    );
  });

  test('Poor over several Fair components is unassigned', () => {
    const previous = createAnswer('fair', {port: 'fair', starboard: 'fair'});
    expect(
      findUnassignedDefect(rateItem(previous, 'poor', WITH_COMPONENTS)),
    ).toBe('poor');
  });

  test('Fair caps every Poor component', () => {
    const previous = createAnswer('poor', {port: 'poor', starboard: 'fair'});
    expect(rateItem(previous, 'fair', WITH_COMPONENTS)).toEqual(
      createAnswer('fair', {port: 'fair', starboard: 'fair'}),
    );
  });
});

describe('picking components', () => {
  test("a picked component takes the item's rating", () => {
    expect(toggleComponent(createAnswer('fail', {}), 'port')).toEqual(
      createAnswer('fail', {port: 'fail'}),
    );
  });

  test('the item stays Poor when its only component is removed', () => {
    const answer = toggleComponent(
      createAnswer('poor', {port: 'poor'}),
      'port',
    );
    expect(findUnassignedDefect(answer)).toBe('poor');
  });

  test("the item follows its worst component's own rating", () => {
    const answer = createAnswer('poor', {port: 'poor', starboard: 'fair'});
    expect(updateComponentRating(answer, 'port', {rating: 'fair'}).rating).toBe(
      'fair',
    );
  });

  test('editing a Fair component keeps an unassigned Poor', () => {
    const answer = createAnswer('poor', {port: 'fair'});
    expect(
      updateComponentRating(answer, 'port', {location: 'middle'}).rating,
    ).toBe('poor');
  });
});
