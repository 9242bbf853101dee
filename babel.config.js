module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // react-intl ships static class blocks. The worklets plugin must be last.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
