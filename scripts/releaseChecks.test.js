import {findReleaseProblems} from './releaseChecks';

const checkRelease = ({extraModulePaths = [], bytecodeByteCount = 5_499_999}) =>
  findReleaseProblems({
    modulePaths: ['index.js', ...extraModulePaths],
    bytecodeByteCount,
  });

test('accepts app and library modules just under the size limit', () => {
  const extraModulePaths = [
    'device/phone/files.ts',
    'node_modules/react-native/src/private/dev/index.js',
  ];
  expect(checkRelease({extraModulePaths})).toEqual([]);
});

test.each([
  'dev/faults.ts',
  'testing/boats.js',
  'e2e/steps/boats.js',
  'bench/run.js',
  'domain/age.test.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/uilib-native/components/index.js',
])('rejects a bundle that contains %s', modulePath => {
  expect(checkRelease({extraModulePaths: [modulePath]})).toEqual([
    `The bundle contains ${modulePath}.`,
  ]);
});

test('rejects bytecode that reaches 5.5 MB', () => {
  expect(checkRelease({bytecodeByteCount: 5_500_000})).toEqual([
    'The bytecode is 5.50 MB and must stay under 5.50 MB.',
  ]);
});

test('rejects module paths that are not relative to the project', () => {
  expect(
    findReleaseProblems({modulePaths: ['/app/index.js'], bytecodeByteCount: 1}),
  ).toEqual(['The source map does not list index.js.']);
});
