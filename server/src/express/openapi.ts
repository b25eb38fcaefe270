// Writes server/openapi.json, from which the app's types are generated.
import { writeFile } from 'node:fs/promises';
import { Documentation } from 'express-zod-api/documentation';
import manifest from '../../package.json' with { type: 'json' };
import { routing } from './routing.ts';

const documentation = new Documentation({
  routing,
  config: { cors: false },
  info: { title: 'Running Route Crew', version: manifest.version },
  hasHeadMethod: false,
});

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${documentation.getSpecAsJson(undefined, 2)}\n`,
);
