import { AxeBuilder } from '@axe-core/playwright';
import { addCourse, place, runCourse } from './testing/courses.ts';
import { CITY, expect, test } from './testing/fixtures.ts';
import { evening } from './testing/stations.ts';

const LONG_NAME = '여의도한강공원새벽다섯시에달리는사람들의모임';

const LOOKS = {
  'small phone, largest text, English': {
    viewport: { width: 320, height: 568 },
    textScale: 1.3,
  },
  'phone, dark, Korean': { locale: 'ko-KR', colorScheme: 'dark' },
  'desktop, English': { viewport: { width: 1280, height: 800 } },
};

/** One account with something on every screen, and the address of each. */
async function furnish(server) {
  const { station, booked } = await evening(server);
  const runner = await booked(LONG_NAME, { sizeMm: 270, bag: true }, 30);
  await server.admin('PUT', '/admin/staff', {
    email: runner.email,
    stationId: station.id,
  });
  const course = await addCourse(runner, {
    title: `${LONG_NAME} 5 km 순환 코스 (초보자 환영)`,
    description: LONG_NAME.repeat(4),
  });
  const run = await runCourse(runner, course);
  await runner.call('PUT', `/courses/${course.id}/save`);
  await runner.call('POST', '/spots', {
    ...place(600, 0),
    kind: 'water',
    name: LONG_NAME,
  });
  await runner.call('POST', '/body-entries', {
    date: '2025-03-01',
    heightCm: 165,
    weightKg: 59,
    bodyFatPct: 27,
    muscleKg: 23,
  });
  const crew = await runner.call('POST', '/crews', {
    name: LONG_NAME,
    area: CITY,
    joinMode: 'open',
  });
  const post = await runner.call('POST', `/crews/${crew.id}/posts`, {
    text: LONG_NAME.repeat(3),
    runId: run.id,
  });
  const flashRun = await runner.call('POST', '/flash-runs', {
    crewId: crew.id,
    courseId: course.id,
    title: LONG_NAME,
    startsAt: new Date(Date.now() + 3 * 86_400_000),
    meetLat: CITY.lat,
    meetLng: CITY.lng,
    cap: 8,
  });

  const paths = [
    ...['', 'crews', 'run', 'body', 'me'],
    ...[
      `courses/${course.id}`,
      'me/saved',
      'me/courses',
      'me/spots',
      'spots/new',
      `editor?id=${course.id}`,
      'editor/details',
    ],
    ...[`start?courseId=${course.id}`, `runs/${run.id}`, 'me/runs'],
    ...[
      'stations',
      `stations/${station.id}`,
      `stations/${station.id}/request`,
      `rentals/${runner.id}`,
      'me/rentals',
    ],
    ...['staff', 'staff/station', 'staff/log'],
    ...[
      `crews/${crew.id}`,
      'new-crew',
      `flash-runs/${flashRun.id}`,
      `crews/${crew.id}/new-flash-run`,
      `posts/${post.id}`,
      'post',
    ],
    ...['settings', 'settings/profile', 'settings/watches'],
  ];
  return {
    runner: { ...runner, user: await runner.call('GET', '/me') },
    paths,
  };
}

/** Text that is cut off by the side of the window, and that no scrolling brings into view. */
function textOffScreen() {
  const scrolls = box =>
    box &&
    (/auto|scroll/.test(getComputedStyle(box).overflowX) ||
      box.matches('.maplibregl-map') ||
      scrolls(box.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      text =>
        text.checkVisibility() &&
        text.getBoundingClientRect().right > innerWidth + 1 &&
        !scrolls(text),
    )
    .map(text => text.textContent);
}

for (const [look, { textScale, ...options }] of Object.entries(LOOKS)) {
  test(`every screen opens from its link, fits, and meets WCAG AA: ${look}`, async ({
    server,
    open,
  }, testInfo) => {
    test.slow();
    const { runner, paths } = await furnish(server);
    const page = await open(runner, 'me', { location: CITY, ...options });
    await page.evaluate(
      settings => localStorage.setItem('settings', settings),
      JSON.stringify({ textScale }),
    );

    for (const [i, path] of paths.entries()) {
      await page.goto(`${server.url}/app/${path}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(
        page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ }),
      ).toHaveCount(0);
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        // Experimental, and trips on rows and pins whose label gives the same facts in a spoken order.
        .disableRules('label-content-name-mismatch')
        .analyze();
      await page.screenshot({
        path: testInfo.outputPath(`${String(i).padStart(2, '0')}.png`),
      });

      const faults = violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html }) =>
            `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
        ),
      );
      expect.soft(faults, path).toEqual([]);
      expect.soft(await page.evaluate(textOffScreen), path).toEqual([]);
      expect
        .soft(
          await page
            .getByRole('button', { name: /^(Retry|Try again|다시 시도)$/ })
            .count(),
          path,
        )
        .toBe(0);
    }
  });
}
