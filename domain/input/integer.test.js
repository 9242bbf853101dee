import {parseInteger} from './integer';

const RANGE = {min: 1, max: 1000};

test.each([
  ['1', 1],
  [' 012 ', 12],
  ['12.0', 12],
  ['12 years', 12],
  ['×4', 4],
  ['4 pcs.', 4],
  ['1,000', 1000],
])('reads %j as %d', (text, value) => {
  expect(parseInteger(text, RANGE)).toEqual({ok: true, value});
});

test.each([
  ['', 'blank'],
  ['2.5', 'notAnInteger'],
  ['1e2', 'notAnInteger'],
  ['18 months', 'notAnInteger'],
  ['0', 'outOfRange'],
  ['-3', 'outOfRange'],
  ['1001', 'outOfRange'],
])('refuses %j as %s', (text, error) => {
  expect(parseInteger(text, RANGE)).toEqual({ok: false, error});
});
