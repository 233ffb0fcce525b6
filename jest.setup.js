/* eslint-env jest */
require('react-native-gesture-handler/jestSetup');

// The real SafeAreaProvider renders no children until native code reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
