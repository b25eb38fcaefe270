import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/index.ts';

const server = useTestServer({ sample: true });

test('samples are labelled, and a short one turns within 100 m', async () => {
  const get = async path => (await server.anonymous.get(path)).body;
  const { courses } = await get('/courses/search?bbox=-180,-90,180,90');
  expect(courses.map(course => course.title.split(':')[0])).toEqual(
    Array(5).fill('Sample'),
  );
  const [shortest, next] = courses.sort((a, b) => a.distanceM - b.distanceM);
  const { distanceM, turns } = await get(`/courses/${shortest.id}`);
  expect(distanceM).toBeLessThan(1000);
  expect(turns[0].distFromStartM).toBeLessThan(100);
  expect((await get(`/courses/${next.id}`)).spotsAlong.length).toBeGreaterThan(
    0,
  );
});
