require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../.expo/test-styles.json'),
);
