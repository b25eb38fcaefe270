import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** Writes a `.br` and a `.gz` beside each large kind of file, for the server to send as they are. */
export async function precompress(folder: string) {
  const files = await Array.fromAsync(
    glob('**/*.{js,mjs,css,ttf}', { cwd: folder }),
    file => join(folder, file),
  );
  await Promise.all(
    files.map(async file => {
      const bytes = await readFile(file);
      const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
      await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(bytes, { params }),
      );
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
