import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createClient } from './testing/client.ts';
import { openNotificationStream } from './testing/event-stream.ts';
import { PASSWORD } from './testing/index.ts';
import { spawnServer } from './testing/process.ts';

const folder = await mkdtemp(join(tmpdir(), 'route-crew-command-'));
afterAll(() => rm(folder, { recursive: true, force: true }));

const live = { DATA_DIR: join(folder, 'live') };
const credentials = name => ({
  email: `${name}@example.com`,
  password: PASSWORD,
});
const register = (url, name) =>
  createClient(url).post('/auth/email', { ...credentials(name), create: true });

test('a data folder has one server, and a kill frees it and loses nothing', async () => {
  const first = spawnServer(live);
  const { body } = await register(await first.ready, 'ann');
  expect(await spawnServer(live).exited).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another server is using/m),
  });
  await first.stop('SIGKILL');

  const url = await spawnServer(live).ready;
  expect((await createClient(url, body.token).get('/me')).body).toEqual(
    body.user,
  );
  expect(
    (await createClient(url, 'undefined').get(`/admin/users/${body.user.id}`))
      .status,
  ).toBe(401);
  const samePort = spawnServer({ ...live, PORT: new URL(url).port });
  expect((await samePort.exited).output).toMatch(
    /^Cannot listen on .*EADDRINUSE/,
  );
}, 120_000);

test('SIGTERM ends streams, finishes an open request and exits with 0', async () => {
  const server = spawnServer(live);
  const url = await server.ready;
  const stream = await openNotificationStream(
    url,
    (await register(url, 'bob')).body.token,
  );
  await stream.next();
  const open = request(`${url}/auth/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(open, 'continue');

  const exited = server.stop();
  expect(await stream.next()).toBeNull();
  const [response] = await once(
    open.end(JSON.stringify(credentials('bob'))),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect((await exited).code).toBe(0);
});

test('--sample prints accounts that work, and the same ones after a restart', async () => {
  const env = { DATA_DIR: join(folder, 'sample') };
  const accountsIn = ({ output }) =>
    [...output.matchAll(/(\S+@\S+) +password: (\S+)/g)].map(
      ([, email, password]) => ({ email, password }),
    );
  const first = spawnServer(env, '--sample');
  await first.ready;
  const accounts = accountsIn(await first.stop());
  expect(accounts).toHaveLength(2);

  const second = spawnServer(env, '--sample');
  const client = createClient(await second.ready);
  expect((await client.get('/config')).body.sample).toBe(true);
  for (const account of accounts)
    expect((await client.post('/auth/email', account)).status).toBe(200);
  expect(accountsIn(await second.stop())).toEqual(accounts);
}, 120_000);

test('--stand-ins keeps no database on disk', async () => {
  const DATA_DIR = join(folder, 'stand-ins');
  const url = await spawnServer({ DATA_DIR }, '--stand-ins').ready;
  expect(
    (await createClient(url).post('/auth/email', credentials('anyone'))).status,
  ).toBe(200);
  expect(existsSync(join(DATA_DIR, 'postgres'))).toBe(false);
});
