import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express, { Router } from 'express';
import { ApiError } from '../lib/errors.ts';

/** Expo puts a hash of the content in the names of bundles and assets. */
const HASHED = /[.-][0-9a-f]{32}[.@][^/]*$/;
const BUILD_FOLDERS = /^\/(_expo|assets)\//;

export const hasWebApp = (webDir: string) =>
  existsSync(join(webDir, 'index.html'));

/** Serves the built web app under /app/. An address that is no file is one of its screens. */
export function webApp(webDir: string): Router {
  const files = express.static(webDir, {
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', files, (request, response, next) => {
      if (
        !['GET', 'HEAD'].includes(request.method) ||
        BUILD_FOLDERS.test(request.path)
      )
        return next();
      if (!hasWebApp(webDir))
        throw new ApiError(
          404,
          'not_found',
          'The web app is not built. Run: npm run build:web',
        );
      response.sendFile('index.html', {
        root: webDir,
        headers: { 'Cache-Control': 'no-cache' },
      });
    });
}
