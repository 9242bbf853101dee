import {NO_RIG_EDITS} from './plan';
import {applyComponentEdit} from './planEdits';

const PORT_SLOT = {key: 'port', label: 'V1'};
const STARBOARD_SLOT = {key: 'starboard', label: 'New cap'};

const editPortSlot = changes =>
  applyComponentEdit(
    {...NO_RIG_EDITS, specsByKey: {}},
    {label: PORT_SLOT.label, specChanges: {material: 'rod'}, ...changes},
    PORT_SLOT,
    STARBOARD_SLOT,
  );

test('an edit of both sides changes the counterpart too', () => {
  expect(editPortSlot({appliesToBothSides: true}).specsByKey).toEqual({
    port: {material: 'rod'},
    starboard: {material: 'rod'},
  });
});

test('an edit of one side leaves the counterpart unchanged', () => {
  expect(editPortSlot({appliesToBothSides: false}).specsByKey).toEqual({
    port: {material: 'rod'},
  });
});

test('an unchanged label does not rename the counterpart', () => {
  expect(editPortSlot({appliesToBothSides: true}).labelsByKey).toEqual({});
});
