// Guards the parts of android/ and ios/ that must follow package.json.
import {existsSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {dependencies, version} from '../package.json';

const resolveProjectPath = path => resolve(__dirname, '..', path);

const listMatches = (paths, pattern) =>
  paths.flatMap(path =>
    Array.from(
      readFileSync(resolveProjectPath(path), 'utf8').matchAll(pattern),
      ([, value]) => value,
    ),
  );

const APP_MANIFESTS = ['main', 'release'].map(
  sourceSet => `android/app/src/${sourceSet}/AndroidManifest.xml`,
);

test('an Android release removes every permission that the app or a library declares', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(resolveProjectPath(path)));
  const declaredNames = listMatches(
    [...APP_MANIFESTS, ...libraryManifests],
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  const removedNames = listMatches(
    APP_MANIFESTS,
    /android:name="([^"]+)" tools:node="remove"/g,
  );

  expect(removedNames).toContain('android.permission.INTERNET');
  expect(new Set(declaredNames)).toEqual(new Set(removedNames));
});

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Stayward.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('%s has the version of package.json', (path, pattern) => {
  expect(new Set(listMatches([path], pattern))).toEqual(new Set([version]));
});

test("Android's copy of the icon font matches the installed package", () => {
  const [copy, original] = [
    'android/app/src/main/assets/fonts/antoutline.ttf',
    'node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf',
  ].map(path => readFileSync(resolveProjectPath(path)));
  expect(copy.equals(original)).toBe(true);
});
