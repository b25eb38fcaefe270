// npm runs this before packing and when installing from git, on whichever Node started npm.
import { execSync } from 'node:child_process';

// It also runs after `npm ci`, where nothing is being packed and `npm test` should not wait for a build.
if (process.env.npm_command !== 'ci')
  execSync('node scripts/build-web.ts && node scripts/build-server.ts', {
    stdio: ['ignore', 2, 2],
  });
