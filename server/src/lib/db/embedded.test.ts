import { fsyncSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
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
