import '@shopify/flash-list/jestSetup';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let consoleSpies;

beforeEach(() => {
  consoleSpies = ['error', 'warn'].map(method => jest.spyOn(console, method).mockImplementation());
});

// A test that expects a message asserts on the spy and then calls its `mockClear`.
afterEach(() => {
  const messages = consoleSpies.flatMap(spy => spy.mock.calls).map(call => format(...call));
  consoleSpies.forEach(spy => spy.mockRestore());
  if (messages.length > 0) {
    throw new Error(`console.error or console.warn was called:\n${messages.join('\n')}`);
  }
});
