// A real, small file system, in a mount namespace of the program's own. Skipped where there are none.
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { globSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';
import { xpOf } from '../lib/courses/testing/courses.ts';
import { ok, picture } from '../lib/crews/testing/crews.ts';
import { postgresUrl } from '../testing/database.ts';
import { clientsOf, refusal, TEST_ENV } from '../testing/index.ts';
import { SERVER_COMMAND, spawnProgram } from '../testing/process.ts';
import { recentRun } from '../testing/scene.ts';
import { temporaryFolder } from '../testing/store.ts';

const withSmallDisk = (folder: string, command: string[]) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  ...[
    'mount -t tmpfs -o size=160m tmpfs "$0" && exec "$@"',
    folder,
    ...command,
  ],
];

const [unshare, ...probe] = withSmallDisk('/tmp', ['true']);
const canMount = spawnSync(unshare, probe).status === 0;

/** Runs a program that has a small disk at the folder which `variable` names. */
async function startOnSmallDisk(command: string[], variable: string, env = {}) {
  const folder = await temporaryFolder();
  const program = spawnProgram(withSmallDisk(folder, command), {
    ...env,
    [variable]: folder,
  });
  onTestFinished(async () => void (await program.stop()));
  const url = await program.ready;
  const disk = `/proc/${program.pid}/root${folder}`;
  return {
    url,
    photoFiles: () => globSync('*/*', { cwd: `${disk}/photos` }),
    fill(leaveMb = 0) {
      const { bavail, bsize } = statfsSync(disk);
      writeFileSync(
        `${disk}/filler`,
        Buffer.alloc(bavail * bsize - leaveMb * 2 ** 20),
        { flag: 'a' },
      );
    },
    free: () => rmSync(`${disk}/filler`),
  };
}

describe.runIf(canMount)('a full disk', () => {
  test(
    'refuses runs and photos whole, still serves reads, and takes them once there is room',
    { timeout: 300_000 },
    async () => {
      // PostgreSQL refuses to run as root.
      const asNobody = ['unshare', '--map-user=65534', '--map-group=65534'];
      const postgres =
        postgresUrl &&
        (await startOnSmallDisk(
          [...asNobody, process.execPath, 'scripts/postgres.ts'],
          'TMPDIR',
        ));
      const server = await startOnSmallDisk(SERVER_COMMAND, 'DATA_DIR', {
        ...TEST_ENV,
        DATABASE_URL: postgres?.url,
      });
      const database = postgres || server;
      const ann = await clientsOf(server.url).signUp();
      const first = await ok(ann.post('/runs', recentRun(1020, 9)));
      const long = recentRun(42_020, 6);

      // 15 MB is room for rows, but not for the next 16 MB of the embedded database's log.
      for (const leaveMb of postgres ? [0] : [15, 0]) {
        database.fill(leaveMb);
        expect(refusal(await ann.post('/runs', long))).toEqual([
          507,
          'disk_full',
        ]);
        expect((await ok(ann.get('/me/runs'))).runs).toMatchObject([
          { id: first.id },
        ]);
        expect(await xpOf(ann)).toBe(10);
      }
      database.free();
      await ok(ann.post('/runs', long));
      expect(await xpOf(ann)).toBe(430);

      const [id, form] = [randomUUID(), new FormData()];
      form.set('id', id);
      form.set('file', new Blob([await picture().png().toBuffer()]));
      server.fill();
      expect(refusal(await ann.post('/media', form))).toEqual([
        507,
        'disk_full',
      ]);
      expect((await ann.get(`/media/${id}`)).status).toBe(404);
      expect(server.photoFiles()).toEqual([]);
      server.free();
      await ok(ann.post('/media', form));
      await ok(ann.get(`/media/${id}`));
      expect(server.photoFiles()).toHaveLength(1);
    },
  );
});
