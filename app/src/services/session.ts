import type { User } from '@route-crew/core/account/user';
import { http } from '~/lib/react-query/api';
import { queryClient } from '~/lib/react-query/client';
import { whenSessionEnds } from '~/lib/react-query/send';
import {
  forgetSessionToken,
  readSessionToken,
  saveSessionToken,
} from '~/lib/session-token';
import { store } from '~/store';
import { accountDeleted, signedOut } from '~/store/account-events';
import { session } from '~/store/session';
import { storageHealth } from '~/store/storage-health';

export async function beginSession({
  token,
  user,
}: {
  token: string;
  user: User;
}): Promise<void> {
  await saveSessionToken(token);
  void queryClient.resetQueries();
  store.dispatch(session.actions.began(user));
}

/** Forgets the account on this device. */
export async function endSession(): Promise<void> {
  const forgotten = forgetSessionToken();
  store.dispatch(signedOut());
  queryClient.clear();
  await forgotten;
}

/** Signs out at once, and revokes the token if the server can be reached. */
export async function signOut(): Promise<void> {
  const token = await readSessionToken();
  await endSession();
  void http
    .POST('/auth/sign-out', { headers: { authorization: `Bearer ${token}` } })
    .catch(() => {});
}

export async function deleteAccount(userId: string): Promise<void> {
  await http.DELETE('/me');
  store.dispatch(accountDeleted({ userId }));
  await endSession();
}

/** An iPhone's keychain outlives the app, so a new install can find the token of whoever used the last. */
export function forgetLeftOverToken(): void {
  const isUnread = storageHealth.selectors.hasUnsaved(store.getState());
  if (!session.read().user && !isUnread) forgetSessionToken().catch(() => {});
}

// A backup can bring the user back without the token. With neither, a 401 is only a refused sign-in.
whenSessionEnds(hadToken => {
  if (hadToken || session.read().user) void endSession();
});
