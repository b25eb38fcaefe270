import * as fc from 'fast-check';
import { parseJournal, toLines } from './journal-format';

const head = {
  id: 'run',
  userId: 'mina',
  startedAt: 0,
  source: 'phone',
  courseId: null,
  courseTitle: '한강 "loop"\n',
  flashRunId: null,
  simulatedFrom: null,
};
const pointAt = second => ({
  lat: 37.5,
  lng: 127 + second / 1e5,
  t: second * 1000,
  accuracy: 5,
});

it('reads back every point once, wherever writes failed and were repeated', () => {
  const write = fc.record({
    points: fc.integer({ min: 0, max: 4 }),
    tornAt: fc.array(fc.nat(400), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(write, { minLength: 1 }), writes => {
      const track = [];
      const pieces = writes.flatMap(({ points, tornAt }, i) => {
        const entries = Array.from({ length: points }, (_, n) =>
          pointAt(track.length + n),
        );
        track.push(...entries);
        const bytes = Buffer.from(
          toLines(i === 0 ? [{ head }, ...entries] : entries),
        );
        return [...tornAt.map(length => bytes.subarray(0, length)), bytes];
      });
      expect(parseJournal(Buffer.concat(pieces).toString())).toMatchObject({
        head,
        track,
      });
    }),
    { seed: 1 },
  );
});

it('finds no run in a file without its first line', () => {
  expect(parseJournal(toLines([{ head }]).slice(0, -1))).toBeNull();
  expect(parseJournal('\0\0\0\nnull\n7')).toBeNull();
});
