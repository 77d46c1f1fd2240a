import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { device } from './device';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
});

test('setKeepAwake(true) keeps the screen on', () => {
  device.setKeepAwake(true);
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('setKeepAwake(false) lets the screen turn off', () => {
  device.setKeepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
