import {renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {ServicesContext} from '../../helpers/services';
import {createFormatter} from '../../i18n/formatter';
import {createMemoryDevice} from '../../testing/memoryDevice';
import {createTestStore} from '../../testing/testStore';
import {
  createIntegerFormat,
  createPriceFormat,
  createTensionFormat,
  useDiameterFormat,
  useInstallDateFormat,
  useLengthFormat,
} from './inputFormats';

const formatter = createFormatter(createMemoryDevice().region);

const useFormats = () => ({
  installDate: useInstallDateFormat(),
  diameter: useDiameterFormat(),
  length: useLengthFormat(),
  price: createPriceFormat(formatter, 'GBP'),
  integer: createIntegerFormat(formatter, {min: 1, max: 100}),
  force: createTensionFormat(formatter, 'lbf'),
  gauge: createTensionFormat(formatter, 'gauge'),
});

let formats;
beforeAll(async () => {
  const {store, device} = await createTestStore();
  const wrapper = ({children}) => (
    <Provider store={store}>
      <ServicesContext value={{device, formatter}}>{children}</ServicesContext>
    </Provider>
  );
  formats = renderHook(useFormats, {wrapper}).result.current;
});

test.each([
  ['installDate', 'c. 2015', 'Read as 2015'],
  ['installDate', '6/2015', 'Read as Jun 2015'],
  ['installDate', '6/14/2015', 'Read as 14 Jun 2015'],
  ['installDate', 'no idea', 'Read as unknown'],
  ['diameter', '5/16"', 'Read as 5/16 in (7.94 mm)'],
  ['diameter', '3/8 in', 'Read as 3/8 in (9.53 mm)'],
  ['length', '36\'6"', 'Read as 36 ft 6 in (11.125 m)'],
  ['length', '10,97', 'Read as 10.97 m'],
  ['price', '1,200', 'Read as £1,200.00'],
  ['price', '1.200', 'Read as £1.20'],
  ['force', '1.200', 'Read as 1,200 lbf'],
  ['gauge', '25,5', 'Read as 25.5 gauge units'],
])('%s echoes %j as "%s"', (formatName, text, expectedEcho) => {
  expect(formats[formatName].formatEcho(text)).toBe(expectedEcho);
});

test.each([
  ['installDate', '205', 'it must be 1900 or later'],
  ['diameter', '8 in', 'must be 1 to 60 mm'],
  ['length', '10970', 'must be 0.01 to 150 m'],
  ['price', '€120', 'Enter the price in GBP'],
  ['price', undefined, 'Enter a price'],
  ['integer', '2.5', 'a whole number from 1 to 100'],
  ['gauge', '450', '0 to 100. Is this kg or lbf?'],
])(
  'the %s schema refuses %j with "%s"',
  (formatName, text, expectedMessage) => {
    expect(() => formats[formatName].schema.validateSync(text)).toThrow(
      expectedMessage,
    );
  },
);

test('optionalSchema accepts a blank price', () => {
  expect(formats.price.optionalSchema.isValidSync(' ')).toBe(true);
});

test.each([
  ['0', true],
  [' ', false],
])('requiredSchema accepts the reading %j: %s', (text, isValid) => {
  expect(formats.gauge.requiredSchema.isValidSync(text)).toBe(isValid);
});

test('a price is echoed while its currency is still being typed', () => {
  expect(createPriceFormat(formatter, 'EU').formatEcho('12,5')).toBe(
    'Read as 12.50',
  );
});
