import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-gesture-handler/src/handlers/gestures/installUIRuntimeBindings');
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');

setUpTests();

// @gorhom/bottom-sheet logs these on each render under Jest.
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle id/;
const printWarning = console.warn;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation((message, ...args) => {
    if (!LIBRARY_WARNING_PATTERN.test(message)) printWarning(message, ...args);
  });
});
