import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ADMIN_TOKEN, useTestServer } from '../../testing/index.ts';
import { readHours } from '../station-options.ts';

const server = useTestServer();

/** Runs the real command, typing `answer` at its question. */
const operator = (words, answer = '') =>
  new Promise<string>(resolve => {
    const child = execFile(
      process.execPath,
      [join(import.meta.dirname, '../index.ts'), ...words],
      { env: { ADMIN_TOKEN, SERVER_URL: server.url } },
      (_error, output, errors) => resolve(output + errors),
    );
    child.stdin.end(answer);
  });

test('adds and edits a station, and grants staff only after showing whose account it is', async () => {
  const added = await operator([
    ...['station', 'add', '--name', 'Hudson', '--at=40.72,-74.01'],
    ...['--hours', 'mon-fri 07:00-22:00', '--shoes', '260=2,270=3'],
    ...['--currency', 'usd', '--shoe-price', '7.5'],
  ]);
  expect(added).toContain('America/New_York');
  expect(added).toContain('shoes 7.5 USD, bag ask at the counter');

  const edited = await operator(
    'station edit hudson --bag-price 2 --shoes 270=1'.split(' '),
  );
  expect(edited).toContain('260: 2 of 2, 270: 1 of 1');
  expect(edited).toContain('shoes 7.5 USD, bag 2 USD');

  const kim = await server.signUp({ nickname: 'Kim' });
  const isStaff = async () => (await kim.get('/staff/today')).status === 200;
  const grant = ['staff', 'grant', kim.email, 'Hudson'];
  expect(await operator(grant, 'n\n')).toMatch(/Kim[^]*staff of Hudson\?/);
  expect(await isStaff()).toBe(false);
  await operator(grant, 'y\n');
  expect(await isStaff()).toBe(true);
  await operator(['staff', 'revoke', kim.id, '--yes']);
  expect(await isStaff()).toBe(false);
  expect(await operator(['station', 'log', 'Hudson'])).toContain(
    'staff_revoked by operator: for=Kim',
  );
});

test('reads hours as people write them, and as it prints them', () => {
  expect(
    readHours(
      'fri-mon 18:00-02:00; Tue, wed 06:00–09:00, 17:00–21:00; thu closed',
    ),
  ).toEqual([
    { days: [5, 6, 7, 1], opens: '18:00', closes: '02:00' },
    { days: [2, 3], opens: '06:00', closes: '09:00' },
    { days: [2, 3], opens: '17:00', closes: '21:00' },
  ]);
  for (const hours of ['', 'mon', 'monday 09:00-18:00', 'mon 9-18'])
    expect(() => readHours(hours)).toThrow('Cannot read');
});
