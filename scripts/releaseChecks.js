const MAX_BYTECODE_BYTE_COUNT = 5_500_000;

const FORBIDDEN_MODULE_PATTERNS = [
  /^(dev|testing|e2e|bench)\//,
  /\.test\.js$/,
  /node_modules\/(react-native-web|react-dom)\//,
  // Its native half is not linked: see react-native.config.js.
  /node_modules\/uilib-native\//,
];

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

/** `modulePaths` are relative to the project and use forward slashes. */
const findReleaseProblems = ({modulePaths, bytecodeByteCount}) => {
  const problems = modulePaths
    .filter(modulePath =>
      FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
    )
    .map(modulePath => `The bundle contains ${modulePath}.`);
  // Without the entry point the paths are in a form that no pattern can match.
  if (!modulePaths.includes('index.js')) {
    problems.push('The source map does not list index.js.');
  }
  if (bytecodeByteCount >= MAX_BYTECODE_BYTE_COUNT) {
    problems.push(
      `The bytecode is ${formatMegabytes(bytecodeByteCount)} and must stay under ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}.`,
    );
  }
  return problems;
};

module.exports = {findReleaseProblems, formatMegabytes};
