import { render } from '@testing-library/react-native';
import { Root } from '~/root';
import { beginSession, endSession } from '~/services/session';
import { restoreStore } from '~/store/stored-slice';

export const USER = {
  id: '3f1c1f0e-8a55-4c0b-9d55-0c6f3d1c2b7a',
  email: 'mina@example.com',
  nickname: 'Mina',
  birthYear: 1992,
  sex: 'f',
  homeArea: { lat: 37.5283, lng: 126.9326 },
  xp: 1020,
  tier: 'silver',
  isStaffOfStationId: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** The whole app, signed in as `user` unless that is null. */
export async function renderApp(user = USER) {
  await restoreStore();
  await (user ? beginSession({ token: 'token', user }) : endSession());
  return render(<Root />);
}
