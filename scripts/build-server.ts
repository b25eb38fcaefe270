// Compiles the server and core for the package, since Node strips no types inside node_modules.
import { build } from 'esbuild';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };

const root = join(import.meta.dirname, '..');

rmSync(join(root, 'server/dist'), { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: ['server/src/command.ts'],
  outdir: 'server/dist/lib',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node24',
  external: Object.keys(manifest.dependencies),
  metafile: true,
});

const unlisted = Object.keys(metafile.inputs).find(file =>
  file.includes('node_modules'),
);
if (unlisted)
  throw new Error(
    `The server imports ${unlisted}. Add its package to the root package.json's dependencies.`,
  );
