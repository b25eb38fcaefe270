import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const DATABASE_URL = 'postgres://db.example/crew';

test('the defaults are closed: loopback, no proxy, no operator, no samples', () => {
  expect(readSettings({ ADMIN_TOKEN: '', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustProxy: 0,
    adminToken: undefined,
    sample: false,
    standIns: false,
    apple: null,
    google: null,
    dataDir: resolve('data/live'),
  });
});

test('samples have a folder of their own, and never reach DATABASE_URL', () => {
  expect(readSettings({}, { sample: true }).dataDir).toBe(
    resolve('data/sample'),
  );
  expect(readSettings({ DATABASE_URL }, { sample: true }).sample).toBe(false);
});

test.each([{ HOST: '0.0.0.0' }, { DATABASE_URL }])(
  'stand-ins refuse %j',
  env => {
    expect(() => readSettings(env, { standIns: true })).toThrow('loopback');
  },
);

test('proxies are a count or a list, and links get no double slash', () => {
  expect(readSettings({ TRUST_PROXY: '2' }).trustProxy).toBe(2);
  expect(
    readSettings({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).trustProxy,
  ).toEqual(['loopback', '10.0.0.0/8']);
  expect(readSettings({ PUBLIC_URL: 'https://run.example/' }).publicUrl).toBe(
    'https://run.example',
  );
});

test.each([
  ['PORT', 'abc'],
  ['TRUST_PROXY', 'true'],
  ['PUBLIC_URL', 'run.example'],
  ['ADDRESS_RATE_LIMIT', '0'],
  ['DATABASE_URL', 'mysql://x'],
  ['APPLE_KEY_ID', 'alone'],
  ['GOOGLE_IOS_CLIENT_ID', 'alone'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
