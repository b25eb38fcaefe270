import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Router } from 'express';
import { ApiError } from '../lib/errors.ts';
import { builtFiles } from './built-files.ts';

const BUILD_FOLDERS = /^\/(_expo|assets)\//;

export const hasWebApp = (webDir: string) =>
  existsSync(join(webDir, 'index.html'));

/** Serves the built web app under /app/. An address that is no file is one of its screens. */
export function webApp(webDir: string): Router {
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', ...builtFiles(webDir), (request, response, next) => {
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
