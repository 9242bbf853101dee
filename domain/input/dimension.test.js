import {localizeDimension, parseDiameter, parseLength} from './dimension';

describe.each(['metric', 'imperial'])('parseDiameter (%s)', unitSystem => {
  test.each([
    ['5/16', 7.9375, '5/16 in'],
    ['5/16"', 7.9375, '5/16 in'],
    ['5/16”', 7.9375, '5/16 in'],
    ["5 / 16''", 7.9375, '5/16 in'],
    ['⁵⁄₁₆″', 7.9375, '5/16 in'],
    ['5/16ths', 7.9375, '5/16 in'],
    ['.3125', 7.9375, '0.3125 in'],
    ['3/8 in', 9.525, '3/8 in'],
    ['⅜-inch', 9.525, '3/8 in'],
    ['1¼', 31.75, '1 1/4 in'],
    ['1-1/4 in.', 31.75, '1 1/4 in'],
    ['7,94', 7.94, '7.94 mm'],
    ['4.763', 4.763, '4.763 mm'],
    ['Ø\u00a08MM', 8, '8 mm'],
    ['8 mm dia', 8, '8 mm'],
  ])('reads %j as %d mm', (input, millimeters, text) => {
    expect(parseDiameter(input, unitSystem).value).toMatchObject({
      millimeters,
      text,
    });
  });

  test.each([
    ['0', 'outOfRange'],
    ['8 in', 'outOfRange'],
    ['516', 'outOfRange'],
    ['5/0', 'notADimension'],
    ['8/10', 'notADimension'],
    ['11/4', 'notADimension'],
    ['1x19', 'notADimension'],
    ['-8', 'notADimension'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseDiameter(input, unitSystem)).toEqual({ok: false, error});
  });
});

test.each([
  ['metric', '2 mm'],
  ['imperial', '2 in'],
])('a bare diameter that fits both units is %s', (unitSystem, text) => {
  expect(parseDiameter('2', unitSystem).value.text).toBe(text);
});

describe('parseLength', () => {
  test.each([
    ['36 ft', 10972.8, '36 ft'],
    ['36’', 10972.8, '36 ft'],
    ['36\'6"', 11125.2, '36 ft 6 in'],
    ['36′-6″', 11125.2, '36 ft 6 in'],
    ['36 feet, 6 inches', 11125.2, '36 ft 6 in'],
    ['36ft6', 11125.2, '36 ft 6 in'],
    ['36½ ft', 11125.2, '36 1/2 ft'],
    ['36’ 6½”', 11137.9, '36 ft 6 1/2 in'],
    ['10,97 m', 10970, '10.97 m'],
    ['10,975 metres', 10975, '10.975 m'],
    ['10,975 mm', 10975, '10975 mm'],
    ['1097 cm', 10970, '1097 cm'],
  ])('reads %j as %d mm', (input, millimeters, text) => {
    expect(parseLength(input, 'metric').value).toMatchObject({
      millimeters,
      text,
    });
  });

  test.each([
    ['metric', '12 m'],
    ['imperial', '12 ft'],
  ])('gives a bare number the %s unit', (unitSystem, text) => {
    expect(parseLength('12', unitSystem).value.text).toBe(text);
  });

  test.each([
    ['0', 'outOfRange'],
    ['10970', 'outOfRange'],
    ['36 ft 14 in', 'notADimension'],
    ['36 yards', 'notADimension'],
    ['10-12 m', 'notADimension'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseLength(input, 'metric')).toEqual({ok: false, error});
  });
});

test.each([parseDiameter, parseLength])('%p reads blank as no value', parse => {
  expect(parse('', 'metric')).toStrictEqual({ok: true, value: undefined});
});

test.each([
  ['11.125 m', '11,125 m'],
  ['1250.5 mm', '1250,5 mm'],
  ['36 ft 6.5 in', '36 ft 6,5 in'],
])('%s is localized as %s, which is the same length', (text, expectedText) => {
  const {millimeters} = parseLength(expectedText, 'metric').value;
  expect(
    localizeDimension(parseLength(text, 'metric'), ',').value,
  ).toMatchObject({text: expectedText, millimeters});
});
