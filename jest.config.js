const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@ant-design',
  '@bam.tech',
  '@formatjs',
  '@reduxjs',
  'd3-.*',
  'immer',
  'internmap',
  'intl-messageformat',
  'react-intl',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/build/'],
  // d3 ships only .mjs files. This adds to the preset's transforms.
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  testTimeout: 60000,
};
