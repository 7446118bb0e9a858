import 'react-native-gesture-handler/jestSetup';

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// The mocks that these libraries publish for Jest.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

jest.mock('expo-file-system/legacy', () => jest.requireActual('./fake-file-system').fakeFileSystem);

jest.requireActual('@shopify/flash-list/jestSetup');
// That file fakes measurement, but also replaces FlashList with an export that 2.0.2 lacks.
jest.dontMock('@shopify/flash-list');

// These need their native module at import and publish no mock.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('react-native-incall-manager');
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('react-native-webrtc', () => ({
  RTCView: jest.fn(() => null),
  mediaDevices: { getUserMedia: () => Promise.reject({ name: 'SecurityError' }) },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
