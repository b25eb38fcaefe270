import { offsetBy } from '@route-crew/core/geo/distance';
import type { LatLng } from '@route-crew/core/geo/point';
import type { Client } from '../../../testing/client.ts';

/** Far from the bundled paths, so that only a line's own shape counts. */
export const BUSAN: LatLng = [35.15, 129.05];

/** East for `eastM`, then a left turn and 300 m north. */
export const cornerLine = (start = BUSAN, eastM = 700): LatLng[] => [
  start,
  offsetBy(start, eastM, 0),
  offsetBy(start, eastM, 300),
];

/** A body for POST /courses. */
export const courseBody = (fields: object = {}) => ({
  title: 'Harbour run',
  visibility: 'public',
  source: 'drawn',
  polyline: cornerLine(),
  ...fields,
});

export async function addCourse(author: Client, fields: object = {}) {
  const { status, body } = await author.post('/courses', courseBody(fields));
  if (status !== 200) throw new Error(JSON.stringify(body));
  return body;
}

export function spotBody(eastM: number, northM = 0, fields: object = {}) {
  const [lat, lng] = offsetBy(BUSAN, eastM, northM);
  return { kind: 'water', name: `Tap ${eastM}`, lat, lng, ...fields };
}

export const xpOf = async (user: Client) => (await user.get('/me')).body.xp;
