// Runs the steps of both release builds that need no SDK, and checks the output.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');
const {findReleaseProblems, formatMegabytes} = require('./releaseChecks');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'release');
const PLATFORMS = ['android', 'ios'];
const HERMES_COMPILERS_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns stdout. On failure it throws an error that includes the output. */
const runCommand = (executablePath, commandArguments) =>
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });

const runReactNative = (command, options = {}) =>
  runCommand(process.execPath, [
    path.join(MODULES_DIRECTORY, 'react-native/cli.js'),
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const checkNativeLibraries = () => {
  const linkedLibraries = JSON.parse(runReactNative('config')).dependencies;
  const nativeNames = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readJson(path.join(MODULES_DIRECTORY, name, 'package.json'))
        .codegenConfig,
  );
  runReactNative('codegen', {
    outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
  });
  console.log(`codegen: ${nativeNames.length} native libraries`);
  return nativeNames.flatMap(name =>
    PLATFORMS.filter(
      platform => !linkedLibraries[name]?.platforms[platform],
    ).map(platform => `${platform}: ${name} is not autolinked.`),
  );
};

/** Passes Metro and Hermes the flags that Gradle and Xcode do. */
const buildBundle = platform => {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const bytecodePath = path.join(platformDirectory, 'index.hbc');
  fs.mkdirSync(platformDirectory, {recursive: true});
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': platformDirectory,
  });
  runCommand(
    path.join(
      MODULES_DIRECTORY,
      'hermes-compiler/hermesc',
      HERMES_COMPILERS_BY_HOST[process.platform],
    ),
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return {
    bytecodeByteCount: fs.statSync(bytecodePath).size,
    modulePaths: readJson(`${bundlePath}.map`).sources.map(sourcePath =>
      path.relative(PROJECT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'),
    ),
  };
};

const checkBundle = platform => {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecodeByteCount)} of bytecode from ${bundle.modulePaths.length} modules`,
  );
  return findReleaseProblems(bundle).map(problem => `${platform}: ${problem}`);
};

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
const problems = [...checkNativeLibraries(), ...PLATFORMS.flatMap(checkBundle)];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
