import 'react-native-gesture-handler/jestSetup';

// The mocks that these libraries publish for Jest.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('expo-file-system/legacy', () => jest.requireActual('./fake-file-system').fakeFileSystem);
