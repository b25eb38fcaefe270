import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../testing/index.ts';

const BUNDLE = `index-${'a'.repeat(32)}.js`;
const WEB_DIR = mkdtempSync(join(tmpdir(), 'route-crew-web-'));
for (const [name, content] of Object.entries({
  'index.html': '<p>app',
  [BUNDLE]: 'plain',
  [`${BUNDLE}.br`]: brotliCompressSync('from brotli'),
  [`${BUNDLE}.gz`]: gzipSync('from gzip'),
}))
  writeFileSync(join(WEB_DIR, name), content);
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const server = useTestServer({ env: { WEB_DIR } });
const get = (path, encodings, headers = {}) =>
  server.anonymous.send('GET', `/app/${path}`, undefined, {
    'accept-encoding': encodings,
    ...headers,
  });

test.each([
  ['gzip, deflate, br', 'from brotli'],
  ['gzip, br;q=0', 'from gzip'],
  ['identity', 'plain'],
])(
  'a browser that takes %s gets the smallest file that it can read',
  async (encodings, text) => {
    const { body, headers } = await get(`${BUNDLE}?v=1`, encodings);
    expect(body).toBe(text);
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
    expect(headers.get('vary')).toBe('Accept-Encoding');
  },
);

test('a screen has no twin, and still opens', async () => {
  for (const path of ['', 'courses/1'])
    expect((await get(path, 'gzip, br')).body).toBe('<p>app');
});

test.each([{ 'if-match': '"other"' }, { range: 'bytes=900-' }])(
  '%o gets the whole file',
  async headers => {
    for (const encodings of ['br', 'identity'])
      expect((await get(BUNDLE, encodings, headers)).status).toBe(200);
  },
);
