import {getSpecChanges} from './componentSpecs';

const SPEC = {
  material: 'wire1x19',
  lifespanYears: 12,
  installDate: {date: '2015-01-01', precision: 'year'},
};
const DIAMETER = {millimeters: 8, unit: 'mm', text: '8 mm'};

test.each([
  ['nothing', {}],
  ['a diameter', {diameter: DIAMETER}],
  ['a cleared date', {installDate: undefined}],
  [
    'a finer precision',
    {installDate: {date: '2015-01-01', precision: 'month'}},
  ],
  ['a material with its lifespan', {material: 'other', lifespanYears: 12}],
])('getSpecChanges reports %s', (_name, changes) => {
  expect(getSpecChanges(SPEC, {...SPEC, ...changes})).toStrictEqual(changes);
});
