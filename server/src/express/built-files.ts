import { extname } from 'node:path';
import express, { type RequestHandler, type Response } from 'express';

/** Expo puts a hash of the content in the names of bundles and assets. */
const HASHED = /[.-][0-9a-f]{32}[.@][^/]*$/;

const setCaching = (response: Response, path: string) =>
  response.set(
    'Cache-Control',
    HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

/** Nothing here is fetched in parts or written, and the library fails a request whose range or precondition does not hold. */
const wholeFilesOnly: RequestHandler = ({ headers }, _response, next) => {
  for (const name of ['range', 'if-match', 'if-unmodified-since'])
    delete headers[name];
  next();
};

/** Sends the file's compressed twin, if the build made one and the browser takes it. */
function compressedTwins(
  folder: string,
  encoding: string,
  suffix: string,
): RequestHandler {
  const twins = express.static(folder, {
    cacheControl: false,
    redirect: false,
    setHeaders: (response: Response, path) =>
      setCaching(response, path)
        .type(extname(path.slice(0, -suffix.length)))
        .set('Content-Encoding', encoding)
        .vary('Accept-Encoding'),
  });
  return (request, response, next) => {
    if (!request.acceptsEncodings(encoding)) return next();
    const { url } = request;
    request.url = request.path + suffix;
    twins(request, response, error => {
      request.url = url;
      next(error);
    });
  };
}

/** The files of the web app's build, in the smallest form that the browser reads. */
export const builtFiles = (folder: string): RequestHandler[] => [
  wholeFilesOnly,
  compressedTwins(folder, 'br', '.br'),
  compressedTwins(folder, 'gzip', '.gz'),
  express.static(folder, { cacheControl: false, setHeaders: setCaching }),
];
