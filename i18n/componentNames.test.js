import {createRig, findComponent} from '../testing/boats';
import {formatComponentName} from './componentNames';
import {createFormatter} from './formatter';

const formatter = createFormatter({localeTag: 'en-GB', countryCode: 'GB'});

test.each([
  ['ketch', ['D1F', 'port', 'swage'], 'Main port D1F (forward lower), swage'],
  ['ketch', ['Forestay'], 'Main forestay'],
  ['sloop', ['V1', 'starboard'], 'Starboard V1 (cap shroud)'],
  ['sloop', ['Backstay', 'center', 'chainplate'], 'Backstay, chainplate'],
])('on a %s, %j is named %s', (rigType, query, expected) => {
  const rig = createRig({rigType});
  expect(
    formatComponentName(formatter, findComponent(rig, ...query), rig),
  ).toBe(expected);
});

test('a renamed stay keeps the description of its role', () => {
  const rig = createRig();
  const renamed = {...findComponent(rig, 'Forestay'), label: 'Headstay'};
  expect(formatComponentName(formatter, renamed, rig)).toBe(
    'Headstay (forestay)',
  );
});
