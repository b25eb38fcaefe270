import { secretStore } from './secret-store';

const KEY = 'session-token';

let token: string | null | undefined;

/** Rejects when the keychain cannot be read, which is not the same as being signed out. */
export async function readSessionToken(): Promise<string | null> {
  if (token !== undefined) return token;
  const stored = await secretStore.read(KEY);
  // A sign-in may have finished during the read.
  return (token ??= stored);
}

export async function saveSessionToken(newToken: string): Promise<void> {
  await secretStore.write(KEY, newToken);
  token = newToken;
}

export async function forgetSessionToken(): Promise<void> {
  token = null;
  await secretStore.remove(KEY);
}
