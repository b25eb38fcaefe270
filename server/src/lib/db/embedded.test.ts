import { fsyncSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { spawnProgram } from '../../testing/process.ts';
import { newStore } from '../../testing/store.ts';
import { openEmbedded } from './embedded.ts';
import { users } from './schema/users.ts';

vi.mock('node:fs', async original => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

// Syncing rests on PGlite's internals. This is the test to watch when its version changes.
test('each commit is synced to disk, and a read is not', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'route-crew-sync-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const { db, close } = await openEmbedded(folder);
  for (let i = 0; i < 3; i++) {
    vi.mocked(fsyncSync).mockClear();
    await db.select().from(users);
    expect(fsyncSync).not.toHaveBeenCalled();
    await db.insert(users).values({});
    expect(fsyncSync).toHaveBeenCalled();
  }
  await close();
});

test('a log that cannot be written ends the process, with a message', async () => {
  const script = `
    import { rmSync } from 'node:fs';
    import { openEmbedded } from './server/src/lib/db/embedded.ts';
    const { db } = await openEmbedded(process.env.DATA_DIR);
    await db.execute('select pg_switch_wal()');
    rmSync(process.env.DATA_DIR + '/postgres/pg_wal', { recursive: true });
    await db.execute('create table after (n int)');`;
  const { exited } = spawnProgram(
    [process.execPath, '--input-type=module', '--eval', script],
    await newStore('embedded'),
  );
  expect(await exited).toEqual({
    code: 1,
    output: expect.stringMatching(/^The database in .* cannot go on/),
  });
}, 120_000);
