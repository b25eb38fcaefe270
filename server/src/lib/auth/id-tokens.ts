import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import type { Db } from '../db/types.ts';
import { ApiError } from '../errors.ts';
import type { Settings } from '../settings.ts';
import { APPLE_ISSUER } from './apple.ts';
import type { ProviderProof } from './auth-api.ts';
import { spendNonce, spendToken } from './single-use.ts';

const CLOCK_TOLERANCE_S = 60;

interface Provider {
  keys: JWTVerifyGetKey;
  issuer: string[];
  audience: string[];
  /** True only the first time that a token is used. */
  spend(idToken: string, claims: JWTPayload): Promise<boolean>;
}

const badToken = () =>
  new ApiError(
    401,
    'bad_id_token',
    'That sign-in was not accepted. Try again.',
  );

/** Tells a provider that cannot be reached from a token that none of its keys signed. */
function remoteKeys(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch(error => {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error;
      throw new ApiError(
        503,
        'provider_unavailable',
        'The sign-in provider cannot be reached. Try again shortly.',
      );
    });
}

/** Gives a function that checks an Apple or Google ID token, uses it up and returns its subject. */
export function createTokenVerifier(db: Db, { apple, google }: Settings) {
  const providers: Record<ProviderProof['provider'], Provider | null> = {
    apple: apple && {
      keys: remoteKeys(`${apple.authUrl}/keys`),
      issuer: [APPLE_ISSUER],
      audience: [apple.bundleId],
      // expo-apple-authentication passes the nonce on unhashed.
      spend: async (_, { nonce }) =>
        typeof nonce === 'string' && spendNonce(db, nonce),
    },
    google: google && {
      keys: remoteKeys(google.keysUrl),
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: [google.webClientId, google.iosClientId].filter(
        id => id !== null,
      ),
      // The app's Google library takes no nonce.
      spend: (idToken, { exp }) =>
        spendToken(
          db,
          idToken,
          new Date((exp! + 2 * CLOCK_TOLERANCE_S) * 1000),
        ),
    },
  };

  return async (
    name: ProviderProof['provider'],
    idToken: string,
  ): Promise<string> => {
    const provider = providers[name];
    if (!provider)
      throw new ApiError(
        401,
        'provider_off',
        'This server does not offer that sign-in.',
      );
    const { payload } = await jwtVerify(idToken, provider.keys, {
      algorithms: ['RS256'],
      issuer: provider.issuer,
      audience: provider.audience,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_S,
    }).catch(error => {
      throw error instanceof ApiError ? error : badToken();
    });
    if (!payload.sub || !(await provider.spend(idToken, payload)))
      throw badToken();
    return payload.sub;
  };
}
