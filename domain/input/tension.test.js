import {parseTension, toTensionText} from './tension';

describe('a gauge reading', () => {
  test.each([
    ['25,5', 25.5],
    ['25.5', 25.5],
    ['0', 0],
    ['100', 100],
    ['25.', 25],
    ['\u00a030 units', 30],
  ])('reads %j as %d', (text, value) => {
    expect(parseTension(text, 'gauge').value).toEqual({value, unit: 'gauge'});
  });

  test('reads blank as not measured', () => {
    expect(parseTension(' ', 'gauge')).toStrictEqual({
      ok: true,
      value: undefined,
    });
  });

  test.each([
    ['450', 'gaugeOutOfRange'],
    ['100.1', 'gaugeOutOfRange'],
    ['1,200', 'gaugeOutOfRange'],
    ['-5', 'negative'],
    ['−5', 'negative'],
    ['24-26', 'range'],
    ['24 to 26', 'range'],
    ['1e3', 'notANumber'],
    ['25 5', 'notANumber'],
    ['10²', 'notANumber'],
    ['15%', 'unsupportedUnit'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseTension(text, 'gauge')).toEqual({ok: false, error});
  });
});

describe('a force', () => {
  test.each([
    '1,200',
    '1.200',
    '1 200',
    '1\u202f200',
    '1’200',
    '1200 lbs.',
    '1,200.0 LBF',
  ])('reads %j as 1200', text => {
    expect(parseTension(text, 'lbf').value).toEqual({value: 1200, unit: 'lbf'});
  });

  test('takes a typed unit over the default unit', () => {
    expect(parseTension('450kg', 'gauge').value).toEqual({
      value: 450,
      unit: 'kg',
    });
  });

  test.each([
    ['0', 'zeroForce'],
    ['100001', 'forceTooLarge'],
    ['4.5 kN', 'unsupportedUnit'],
    ['450 daN', 'unsupportedUnit'],
    ['kg', 'notANumber'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseTension(text, 'kg')).toEqual({ok: false, error});
  });
});

test.each([
  {value: 25.125, unit: 'gauge'},
  {value: 0, unit: 'gauge'},
  {value: 1.125, unit: 'kg'},
  {value: 1200, unit: 'lbf'},
])('toTensionText round-trips %j', tension => {
  expect(parseTension(toTensionText(tension, 'kg', '.'), 'kg').value).toEqual(
    tension,
  );
});
