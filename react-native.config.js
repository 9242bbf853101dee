module.exports = {
  // Copied into the native projects by `npx react-native-asset`.
  assets: ['node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf'],
  dependencies: {
    // The native half of react-native-ui-lib is unused and breaks Android builds.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
