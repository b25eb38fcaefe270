import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { findWhereabouts } from './whereabouts';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function permit(status, canAskAgain = true) {
  const permission = { status, canAskAgain, granted: status === 'granted' };
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => jest.clearAllMocks());

test('looking never prompts by itself', async () => {
  permit('undetermined');
  expect(await findWhereabouts(false)).toEqual({ status: 'unasked' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the settings open once the system will ask no more', async () => {
  permit('denied', false);
  expect(await findWhereabouts(true)).toEqual({ status: 'denied' });
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a fix that never comes, or fails, ends the wait', async () => {
  jest.useFakeTimers();
  permit('granted');
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const indoors = findWhereabouts(false);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await indoors).toEqual({ status: 'unavailable' });

  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Off'));
  expect(await findWhereabouts(false)).toEqual({ status: 'unavailable' });
});
