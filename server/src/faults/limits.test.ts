// Tries the limits of docs/limits.md, at each and just past it, on one server whose memory is capped.
import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { offsetBy } from '@route-crew/core/geo/distance';
import { expect, test } from 'vitest';
import { MB } from '../express/bodies.ts';
import {
  BUSAN,
  cornerLine,
  courseBody,
  spotBody,
} from '../lib/courses/testing/courses.ts';
import {
  addCrew,
  flashRunBody,
  HOUR,
  ok,
  picture,
  SEOUL,
} from '../lib/crews/testing/crews.ts';
import { outcome } from '../lib/rentals/testing/shop.ts';
import { atOnce, clientsOf, PASSWORD, TEST_ENV } from '../testing/index.ts';
import { spawnServer } from '../testing/process.ts';
import { gpxOf } from '../testing/routes/courses.ts';
import { nextSlot, OPEN_STATION, recentRun } from '../testing/scene.ts';
import { newStore } from '../testing/store.ts';

const HEAP_CAP_MB = 256;
const MOST_RESIDENT_MB = 1500;
/** 0.3 of the default, and so are the limits that scale with it. */
const ADDRESS_RATE_LIMIT = 1800;

/** The server's clock stands still, so that no minute ends in the middle of a count. */
const NOW = Date.now();
const STOP_CLOCK = `import { mock } from 'node:test'; mock.timers.enable({ apis: ['Date'], now: ${NOW} });`;

/** What is limited, the limit, the answer past it, a request of a given size, and the answer at the limit. */
type Limit = [
  string,
  number,
  string,
  (size: number) => Promise<unknown>,
  string?,
];

const times = (count: number, make) =>
  Array.from({ length: count }, (_, i) => make(i));
const text = (length: number) => '한'.repeat(length);
const nested = (depth: number) => (depth > 1 ? { a: nested(depth - 1) } : {});
const line = (points: number) =>
  times(points, i => offsetBy(BUSAN, i * 2, Math.sin(i / 50) * 40));
const straight = (lengthM: number) =>
  times(1001, i => offsetBy([0, 0], (lengthM * i) / 1000, 0));
const padded = (body: object, bytes: number) => ({
  ...body,
  pad: 'x'.repeat(
    bytes - Buffer.byteLength(JSON.stringify({ ...body, pad: '' })),
  ),
});

/** A run at 2 m a second, with every field in every point. */
function runOf(points: number, spanMs: number, endT = NOW - HOUR) {
  const track = times(points, i => {
    const share = i / (points - 1);
    const [lat, lng] = offsetBy(BUSAN, 0, (share * spanMs) / 500);
    return {
      lat,
      lng,
      t: Math.round(endT - spanMs * (1 - share)),
      accuracy: 5,
      hr: 150,
      resumed: false,
    };
  });
  const [startedAt, endedAt] = [track[0].t, endT].map(t =>
    new Date(t).toISOString(),
  );
  return { source: 'phone', startedAt, endedAt, track };
}

async function sizeLimits({ admin, anonymous, signUp }): Promise<Limit[]> {
  const ann = await signUp();
  const crew = await addCrew(ann);
  const posts = `/crews/${crew.id}/posts`;
  const post = await ok(ann.post(posts, { text: 'Hello' }));
  const reported = await ok((await signUp()).post('/courses', courseBody()));
  const png = await picture().png().toBuffer();
  const draft = courseBody({ visibility: 'private' });
  const gpx = gpxOf(cornerLine());
  const points = cornerLine();

  const course = (fields: object) =>
    ann.post('/courses', { ...draft, ...fields });
  const station = (fields: object) =>
    admin.post('/admin/stations', { ...OPEN_STATION, ...fields });
  const flashRun = (fields: object) =>
    ann.post('/flash-runs', flashRunBody(crew.id, fields));
  const register = (fields: object) =>
    anonymous.post('/auth/email', {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
      create: true,
      ...fields,
    });
  const withinGpx = (xml: string) =>
    ann.upload('/courses/gpx', gpx.replace('</gpx>', `${xml}</gpx>`));
  const addPhoto = async () => (await ok(ann.upload('/media', png))).key;
  const [large, invalid] = ['413 too_large', '422 invalid'];

  return [
    ['JSON body', 64 * 1024, large, n => ann.patch('/me', padded({}, n))],
    ['JSON depth', 16, '422 too_deep', n => ann.patch('/me', nested(n))],
    [
      'JSON list',
      100_000,
      '422 too_many_items',
      n => course({ pad: times(n, () => 0) }),
    ],
    ['page', 100, invalid, n => ann.get(`/me/runs?limit=${n}`)],
    [
      'email',
      254,
      invalid,
      n => register({ email: '@example.com'.padStart(n, 'a') }),
    ],
    ['password', 200, invalid, n => register({ password: text(n) })],
    ['nickname', 30, invalid, n => ann.patch('/me', { nickname: text(n) })],

    [
      'body of a snap',
      MB / 4,
      large,
      n => ann.post('/routes/snap', padded({ points }, n)),
    ],
    [
      'taps to snap',
      2000,
      invalid,
      n => ann.post('/routes/snap', { points: line(n) }),
    ],
    [
      'snapped route, km',
      500,
      '422 route_too_long',
      n => ann.post('/routes/snap', { points: straight(n * 1000 - 1) }),
    ],
    [
      'loop',
      50_000,
      invalid,
      n => ann.post('/routes/loops', { start: SEOUL, distanceM: n }),
    ],
    [
      'body of a line to describe',
      5 * MB,
      large,
      n => ann.post('/routes/describe', padded({ polyline: points }, n)),
    ],
    [
      'line to describe',
      100_000,
      '422 too_many_items',
      n => ann.post('/routes/describe', { polyline: line(n) }),
    ],
    [
      'tile zoom',
      15,
      invalid,
      n => anonymous.get(`/paths/tiles/${n}/0/0`),
      '204',
    ],

    [
      'GPX file',
      5 * MB,
      '422 gpx_too_large',
      n => ann.upload('/courses/gpx', gpxOf(line(60_000)).padEnd(n)),
    ],
    [
      'GPX depth',
      32,
      '422 gpx_too_deep',
      n => withinGpx('<a>'.repeat(n - 1) + '</a>'.repeat(n - 1)),
    ],
    [
      'GPX attributes',
      16_384,
      '422 gpx_malformed',
      n => withinGpx(`<a${' b="'.padEnd(n - 3, 'x')}"/>`),
    ],
    [
      'GPX name',
      200,
      '422 gpx_malformed',
      n => withinGpx(`<${'a'.repeat(n)}/>`),
    ],
    [
      'body of a course',
      8 * MB,
      large,
      n => ann.post('/courses', padded(draft, n)),
    ],
    [
      'points of a course',
      100_000,
      '422 too_many_items',
      n => course({ polyline: line(n), elevations: times(n, i => i / 99) }),
    ],
    [
      'length of a course',
      500_000,
      invalid,
      n => course({ polyline: straight(n) }),
    ],
    [
      'taps of a course',
      2000,
      invalid,
      n => course({ polyline: line(n), taps: line(n) }),
    ],
    [
      'spots of a course',
      50,
      invalid,
      n => course({ spots: times(n, spotBody) }),
    ],
    ['title', 60, invalid, n => course({ title: text(n) })],
    ['description', 1000, invalid, n => course({ description: text(n) })],
    [
      'spot name',
      60,
      invalid,
      async n =>
        (await signUp()).post('/spots', spotBody(0, 0, { name: text(n) })),
    ],
    [
      'report',
      500,
      invalid,
      n =>
        ann.post(`/courses/${reported.id}/reports`, {
          reason: 'spam',
          note: text(n),
        }),
    ],

    [
      'body of a run',
      16 * MB,
      large,
      n => ann.post('/runs', padded(recentRun(), n)),
    ],
    [
      'points of a run',
      100_000,
      '422 too_many_items',
      n => ann.post('/runs', runOf(n, 24 * HOUR)),
    ],
    [
      'span of a run',
      24 * HOUR,
      '422 run_too_long',
      n => ann.post('/runs', runOf(9000, n)),
    ],
    [
      'end of a run',
      300_000,
      '422 run_in_future',
      n => ann.post('/runs', runOf(100, 200_000, NOW + n)),
    ],

    [
      'crew name',
      30,
      invalid,
      n => ann.post('/crews', { name: text(n), area: SEOUL, joinMode: 'open' }),
    ],
    ['crew search', 100, invalid, n => ann.get(`/crews?q=${text(n)}`)],
    ['post', 2000, invalid, n => ann.post(posts, { text: text(n) })],
    [
      'photos of a post',
      4,
      invalid,
      async n => ann.post(posts, { photoKeys: await atOnce(n, addPhoto) }),
    ],
    [
      'comment',
      500,
      invalid,
      n => ann.post(`/posts/${post.id}/comments`, { text: text(n) }),
    ],
    [
      'photo file',
      10 * MB,
      '422 photo_too_large',
      n => ann.upload('/media', Buffer.concat([png], n)),
    ],
    [
      'photo rows, 10,000 wide',
      5000,
      '422 too_many_pixels',
      async n =>
        ann.upload('/media', await picture(10_000, n).jpeg().toBuffer()),
    ],
    ['flash run title', 60, invalid, n => flashRun({ title: text(n) })],
    ['flash run cap', 50, invalid, n => flashRun({ cap: n })],
    [
      'flash run start, days',
      365,
      '422 start_out_of_range',
      n => flashRun({ startsAt: new Date(NOW + n * 24 * HOUR) }),
    ],

    ['station name', 80, invalid, n => station({ name: text(n) })],
    ['lockers', 100_000, invalid, n => station({ lockerSlots: n })],
    [
      'pairs',
      100_000,
      invalid,
      n => station({ shoes: [{ sizeMm: 270, pairs: n }] }),
    ],
    [
      'opening hours',
      28,
      invalid,
      n =>
        station({ openingHours: times(n, () => OPEN_STATION.openingHours[0]) }),
    ],
  ];
}

/** What is counted, the limit, the answer past it, one more of it, and the answer up to the limit. */
async function countLimits({ admin, anonymous, signUp }): Promise<Limit[]> {
  const [ann, bob, cat] = [await signUp(), await signUp(), await signUp()];
  /** As the proxy reports it. */
  const from = (
    address: number,
    client,
    method: string,
    path: string,
    body?: object,
  ) =>
    client.send(method, path, body, {
      'x-forwarded-for': `192.0.2.${address}`,
    });
  const signIn = (address: number, email: string, create = false) =>
    from(address, anonymous, 'POST', '/auth/email', {
      email,
      password: PASSWORD,
      create,
    });
  const [often, wrong] = ['429 too_often', '401 wrong_credentials'];
  const { id: stationId } = await ok(
    admin.post('/admin/stations', OPEN_STATION),
  );
  await ok(admin.put('/admin/staff', { email: ann.email, stationId }));
  const pair = async () =>
    ann.post('/me/watches', await ok(anonymous.post('/watch-pairings')));
  const dayFromNow = (days: number) =>
    new Date(Date.now() + (days + 5) * 24 * HOUR).toISOString().slice(0, 10);
  const guesses = '429 too_many_guesses';

  return [
    [
      'requests from an address',
      ADDRESS_RATE_LIMIT,
      often,
      () => from(1, anonymous, 'GET', '/config'),
    ],
    // Signing up took one.
    [
      'requests of an account',
      1200 - 1,
      often,
      () => from(2, cat, 'GET', '/config'),
    ],
    ['sign-ups', 18, often, i => signIn(3, `new${i}@example.com`, true)],
    ['nonces', 180, often, () => from(4, anonymous, 'POST', '/auth/nonce')],
    [
      'watch codes',
      18,
      often,
      () => from(5, anonymous, 'POST', '/watch-pairings'),
    ],
    [
      'wrong passwords from an address',
      30,
      guesses,
      i => signIn(6, `none${i}@example.com`),
      wrong,
    ],
    [
      'wrong passwords for an email',
      50,
      guesses,
      i => signIn(100 + i, 'sought@example.com'),
      wrong,
    ],
    [
      'courses a day',
      10,
      '429 daily_course_limit',
      () => ann.post('/courses', courseBody()),
    ],
    [
      'spots a day',
      50,
      '429 daily_spot_limit',
      i => ann.post('/spots', spotBody(i)),
    ],
    ['wrong passwords', 10, guesses, () => signIn(7, 'own@example.com'), wrong],
    [
      'wrong rental codes',
      10,
      guesses,
      () => ann.post('/staff/rentals/check', { code: '000000' }),
      '404 not_found',
    ],
    [
      'wrong watch codes',
      5,
      guesses,
      () => bob.post('/me/watches', { code: '0' }),
      '404 unknown_watch_code',
    ],
    ['watches', 10, '409 too_many_watches', pair],
    [
      'bags',
      2,
      '409 bags_active',
      () =>
        bob.post('/rentals', {
          stationId,
          kind: 'luggage',
          slotStart: nextSlot(),
        }),
    ],
    [
      'closed days',
      60,
      '422 too_many_closed_days',
      i => ann.put(`/staff/closed-days/${dayFromNow(i)}`, { reason: 'Away' }),
    ],
  ];
}

/** Bodies that fit in their route's bytes, and would fill the heap if they were parsed or validated whole. */
const FLOODS = [
  `{"track":[${'{},'.repeat(5e6)}{}]}`,
  `{"track":${'['.repeat(8e6)}${']'.repeat(8e6)}}`,
  `{${times(1_200_000, i => `"${i}k":0`)}}`,
  `{"pad":[${times(9, () => `[${'{},'.repeat(50_000)}{}]`)}],"track":[${'{"lat":"x"},'.repeat(30_000)}0]}`,
];

test(
  'each limit holds, at it and past it, under a memory cap',
  { timeout: 600_000 },
  async () => {
    const server = spawnServer({
      ...TEST_ENV,
      ...(await newStore()),
      ADDRESS_RATE_LIMIT: String(ADDRESS_RATE_LIMIT),
      TRUST_PROXY: '1',
      NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB} --import=data:text/javascript,${encodeURIComponent(STOP_CLOCK)}`,
    });
    const url = await server.ready;
    const clients = clientsOf(url);

    for (const [what, limit, past, send, within = '200'] of await sizeLimits(
      clients,
    ))
      expect
        .soft(
          [outcome(await send(limit)), outcome(await send(limit + 1))],
          what,
        )
        .toEqual([within, past]);

    for (const [what, limit, past, send, within = '200'] of await countLimits(
      clients,
    )) {
      const outcomes = [];
      for (let i = 0; i <= limit; i++) outcomes.push(outcome(await send(i)));
      expect
        .soft(outcomes, what)
        .toEqual([...times(limit, () => within), past]);
    }

    const { token } = await clients.signUp();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    };
    for (const body of FLOODS)
      for (const answer of await atOnce(3, () =>
        fetch(`${url}/runs`, { method: 'POST', headers, body }),
      ))
        expect([answer.status, (await answer.json()).error.code]).toEqual([
          422,
          expect.stringMatching(/^(too_many_items|invalid)$/),
        ]);

    await ok(clients.anonymous.get('/health'));
    if (process.platform !== 'linux') return;
    const peakMb =
      readFileSync(`/proc/${server.pid}/status`, 'utf8').match(
        /VmHWM:\s*(\d+)/,
      )[1] / 1024;
    expect(peakMb).toBeLessThan(MOST_RESIDENT_MB);
  },
);
