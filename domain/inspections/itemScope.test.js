import {isForAbsentParts} from './itemScope';

test.each([
  [['runner'], true],
  [['mastheadFitting'], false],
  [['mastStep', 'mastPartners'], false],
  [[], false],
])(
  'with no matching component, appliesTo %j gives %s',
  (appliesTo, expected) => {
    expect(isForAbsentParts({appliesTo}, [])).toBe(expected);
  },
);
