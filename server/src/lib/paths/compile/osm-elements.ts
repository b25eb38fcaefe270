import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform, type OSMOptions } from 'osm-pbf-parser-node';
import type { Tags } from './walking-rules.ts';

export type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; refs: number[]; tags?: Tags }
  | { type?: 'relation' };

/** The parser throws on a damaged file, which inside a stream would end the process. */
class OsmParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    next: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      this.destroy(error as Error);
    }
  }
}

/** Streams an `.osm.pbf` file, holding about one block of it at a time. */
export async function forEachElement(
  file: string,
  withTags: OSMOptions['withTags'],
  visit: (element: OsmElement) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { size } = await stat(file);
  const bytes = createReadStream(file);
  await pipeline(
    bytes,
    new OsmParser({ withTags }, { readableHighWaterMark: 1 }),
    async (blocks: AsyncIterable<OsmElement[]>) => {
      for await (const block of blocks) {
        block.forEach(visit);
        onProgress(bytes.bytesRead / size);
      }
    },
  );
}
