import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDocument } from './read-document.ts';

function read(xml) {
  const work = readDocument(new TextEncoder().encode(xml));
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

const point = fc.record({
  lat: fc.constantFrom('57.7', '-3', '0', '100', '1.2.3', '-'),
  lon: fc.constantFrom('11.97', '0', '-180.5'),
  content: fc.constantFrom(
    null,
    '',
    '<ele>4</ele>',
    '\n <ele><![CDATA[5]]></ele><!-- </trkpt> --><extensions><hr/></extensions>',
  ),
  after: fc.constantFrom('', '\n', '<!-- <trkpt lat="1" lon="1"/> -->'),
});

// Single quotes send every point through the XML library.
test('a long file reads the same however its points are quoted', () => {
  fc.assert(
    fc.property(
      fc.array(point, { minLength: 1 }),
      fc.constantFrom(
        ['trkpt', '<trk><name>Run</name><trkseg>', '</trkseg></trk>'],
        ['rtept', '<rte>', '</rte>'],
      ),
      (points, [name, head, tail]) => {
        const fileWith = quote => {
          const xml = points
            .map(
              ({ lat, lon, content, after }) =>
                `<${name} lat=${quote}${lat}${quote} lon=${quote}${lon}${quote}${content === null ? '/>' : `>${content}</${name}>`}${after}`,
            )
            .join('');
          const part = head + xml.repeat(100_000 / xml.length) + tail;
          return `<gpx>${part}${part}</gpx>`;
        };
        expect(read(fileWith('"'))).toEqual(read(fileWith("'")));
      },
    ),
    { numRuns: 12 },
  );
});
