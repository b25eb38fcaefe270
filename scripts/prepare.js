// npm runs this before packing and when installing from git, on whichever Node started npm.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (!existsSync('node_modules')) {
  // In a global install from git, npm links its temporary clone instead of installing the clone's tools.
  console.error(
    'npm cannot build this package in a global install. Run `npm pack` on the same URL or folder, then `npm install --global` on the file that it makes.',
  );
  process.exit(1);
}

// It also runs after `npm ci`, where nothing is being packed and `npm test` should not wait for a build.
if (process.env.npm_command !== 'ci')
  execSync('node scripts/build-web.ts && node scripts/build-server.ts', {
    stdio: ['ignore', 2, 2],
  });
