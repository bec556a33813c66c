import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The real icon loads its font asynchronously, which updates state after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
