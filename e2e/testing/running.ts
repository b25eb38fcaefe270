import { expect } from '@playwright/test';
import { offsetBy } from '@route-crew/core/geo/distance';
import { toLatLng } from '@route-crew/core/geo/point';
import { simulateRun } from '@route-crew/core/run/simulated-runner';
import { press } from './controls.ts';
import { CITY } from './server.ts';

/** Off the bundled paths, so that a course's turns are its corners and no others. */
const ORIGIN = offsetBy(toLatLng(CITY), 0, 100_000);

/** A line through corners given in metres east and north. */
export const lineOf = corners =>
  corners.map(([eastM, northM]) => offsetBy(ORIGIN, eastM, northM));

/** 2,300 m: left, right, right. */
export const ZIGZAG = lineOf([
  [0, 0],
  [600, 0],
  [600, 500],
  [1300, 500],
  [1300, 0],
]);

export const createCourse = (
  account,
  polyline = ZIGZAG,
  visibility = 'private',
) =>
  account.call('POST', '/courses', {
    title: 'Harbour zigzag',
    visibility,
    source: 'gpx',
    polyline,
  });

/** The browser's own emulation stamps each position with the present, so a run would take its real time. */
export function replaceReceiver() {
  const watches = new Map();
  let lastId = 0;
  navigator.geolocation.watchPosition = listener => (
    watches.set(++lastId, listener),
    lastId
  );
  navigator.geolocation.clearWatch = id => watches.delete(id);
  window.playFixes = async (fixes, atOnce) => {
    for (const { lat, lng, t, accuracy } of fixes) {
      const before = window.spokenSentences?.length;
      for (const listener of watches.values())
        listener({
          coords: { latitude: lat, longitude: lng, accuracy },
          timestamp: t,
        });
      if (atOnce) continue;
      // Lets a cue be spoken, and end, before the next step.
      for (let i = 0; i < 20; i++) await Promise.resolve();
      if (window.spokenSentences?.length > before)
        await new Promise(resolve => setTimeout(resolve, 20));
    }
  };
}

/** Opens a page whose position the test moves. The server's clock goes ahead, since the run will outrun the real one. */
export async function openForRun(
  { open, server },
  account,
  path,
  options = {},
) {
  await server.advanceClock(24 * 3_600_000);
  const page = await open(account, path, { location: CITY, ...options });
  await page.context().addInitScript(replaceReceiver);
  await page.evaluate(replaceReceiver);
  return page;
}

const storedRuns = () =>
  new Promise(resolve => {
    indexedDB.open('runs').onsuccess = ({ target: { result: database } }) => {
      database.transaction('pieces').objectStore('pieces').getAll().onsuccess =
        ({ target }) => resolve(target.result.join(''));
      database.close();
    };
  });

/** A runner at 5:00 /km. `runTo` moves them along the line, to its end by default. */
export function runnerOn(page, polyline, paceSPerKm = 300) {
  const fixes = [
    ...simulateRun({ polyline, startedAt: Date.now(), paceSPerKm }),
  ];
  let reachedM = -1;
  let lastT;
  return {
    /** Waits until the last fix is in the browser's storage. */
    stored: () =>
      expect.poll(() => page.evaluate(storedRuns)).toContain(`"t":${lastT}`),
    async runTo(toM = Infinity, { atOnce = false } = {}) {
      const leg = fixes.filter(({ trueM }) => trueM > reachedM && trueM <= toM);
      reachedM = toM;
      await page.evaluate(
        ([text, atOnce]) => window.playFixes(JSON.parse(text), atOnce),
        [JSON.stringify(leg), atOnce],
      );
      lastT = leg.at(-1).t;
    },
  };
}

export async function startRunning(page, polyline = ZIGZAG, paceSPerKm = 300) {
  await press(page, 'Start');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  return runnerOn(page, polyline, paceSPerKm);
}

export async function endAndSave(page) {
  await press(page, 'End');
  await press(page, 'End and save');
}
