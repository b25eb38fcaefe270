import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from 'jose';

const BUNDLE_ID = 'com.example.routecrew';

/** A local stand-in for Apple's and Google's key servers, and Apple's token and revoke routes. */
export async function startProviders() {
  const keys = await generateKeyPair('RS256');
  const appKey = await generateKeyPair('ES256', { extractable: true });
  const jwk = {
    ...(await exportJWK(keys.publicKey)),
    kid: 'one',
    alg: 'RS256',
  };
  const revoked: string[] = [];

  function sign(
    provider: 'apple' | 'google',
    claims = {},
    key = keys.privateKey,
    kid = 'one',
  ) {
    const usual = {
      apple: { iss: 'https://appleid.apple.com', aud: BUNDLE_ID },
      google: { iss: 'https://accounts.google.com', aud: 'web-client' },
    }[provider];
    const exp = Math.floor(Date.now() / 1000) + 3600;
    return new SignJWT({
      ...usual,
      sub: 'someone',
      jti: randomUUID(),
      exp,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(key);
  }

  const asOurApp = async ({ body }, _response, next) => {
    const { protectedHeader } = await jwtVerify(
      body.client_secret,
      appKey.publicKey,
      {
        issuer: 'TEAM',
        subject: body.client_id,
        audience: 'https://appleid.apple.com',
      },
    );
    next(
      protectedHeader.kid === 'KEY' && body.client_id === BUNDLE_ID
        ? undefined
        : new Error('invalid_client'),
    );
  };

  // An authorization code here is "code-of-SUBJECT".
  const server = express()
    .use(express.urlencoded())
    .get('/keys', (_request, response) => response.json({ keys: [jwk] }))
    .post('/token', asOurApp, async ({ body }, response) => {
      const sub =
        body.grant_type === 'authorization_code' &&
        body.code.match(/^code-of-(.+)/)?.[1];
      if (!sub) return response.status(400).json({ error: 'invalid_grant' });
      response.json({
        refresh_token: `refresh-of-${sub}`,
        id_token: await sign('apple', { sub }),
      });
    })
    .post('/revoke', asOurApp, ({ body }, response) => {
      revoked.push(body.token);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    sign,
    revoked,
    stop: () => server.close(),
    env: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: await exportPKCS8(appKey.privateKey),
      APPLE_AUTH_URL: url,
      GOOGLE_WEB_CLIENT_ID: 'web-client',
      GOOGLE_IOS_CLIENT_ID: 'ios-client',
      GOOGLE_KEYS_URL: `${url}/keys`,
    },
  };
}
