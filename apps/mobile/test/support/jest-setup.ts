import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Responses and WebSocket events of the real server arrive between a test's steps, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
