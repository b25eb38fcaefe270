import { createOSMStream } from 'osm-pbf-parser-node';
import { expect, test } from 'vitest';
import { BUNDLED_FILE } from '../index.ts';
import { extractOf, hasRealData } from '../testing/real-data.ts';
import { visitElements } from './elements.ts';

const KEYS = ['highway', 'name', 'barrier'];

test.each([BUNDLED_FILE, ...(hasRealData ? [extractOf('seoul-yeouido')] : [])])(
  'reads what an independent parser reads (file %#)',
  async file => {
    const node = (id, lat, lng, tags) =>
      JSON.stringify([id, lat.toFixed(7), lng.toFixed(7), tags]);
    const way = (nodeIds, tags) => JSON.stringify([nodeIds, tags]);
    const expected = [];
    for await (const { type, id, lat, lon, refs, tags } of createOSMStream(
      file,
      { withTags: { node: KEYS, way: KEYS } },
    )) {
      if (type === 'node') expected.push(node(id, lat, lon, tags));
      if (type === 'way') expected.push(way(refs, tags));
    }
    const read = [];
    await visitElements(
      file,
      {
        keys: new Set(KEYS),
        node: (...args) => read.push(node(...args)),
        way: (...args) => read.push(way(...args)),
      },
      () => {},
    );
    expect(read.length).toBeGreaterThan(20_000);
    expect(read).toEqual(expected);
  },
);
