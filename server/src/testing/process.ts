import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { onTestFinished } from 'vitest';

export const ROOT = resolve(import.meta.dirname, '../../..');

/** Runs the server's command in a process of its own, which ends with the test. */
export function spawnServer(env: Record<string, string>, ...flags: string[]) {
  const child = spawn(process.execPath, ['server/src/index.ts', ...flags], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  let output = '';
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  const ready = new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', text => {
        output += text;
        const url = output.match(/ready at (http:\/\/[^/\s]+)/)?.[1];
        if (url) resolve(url);
      });
    void exited.then(() => reject(new Error(output)));
  });
  // A test of a refused start awaits only `exited`.
  ready.catch(() => {});

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { ready, exited, stop };
}
