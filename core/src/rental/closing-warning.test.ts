import { expect, test } from 'vitest';
import { lateFinish, recentPaceSPerKm } from './closing-warning.ts';
import { daily, seoul } from './testing/schedules.ts';

const shop = daily('07:00', '22:00');
const tenKm = { distanceM: 10_000, paceSPerKm: 360 };

test('warns only when the run would end after closing', () => {
  expect(lateFinish(shop, tenKm, seoul(1, '20:59'))).toBeNull();
  expect(lateFinish(shop, tenKm, seoul(1, '21:10'))).toEqual({
    finishAtMs: seoul(1, '22:10'),
    closesAtMs: seoul(1, '22:00'),
  });
});

test('warns of a station that is closed, unless it opens in time', () => {
  expect(lateFinish(shop, tenKm, seoul(1, '22:30'))?.closesAtMs).toBeNull();
  expect(lateFinish(shop, tenKm, seoul(2, '06:30'))).toBeNull();
});

test('never warns of a station that never closes', () => {
  expect(
    lateFinish(daily('00:00', '24:00'), tenKm, seoul(1, '23:30')),
  ).toBeNull();
});

test('takes the middle pace of the latest five runs', () => {
  const runs = [300, 900, 330, 320, 340, 100, 100, 100].map(pace => ({
    distanceM: 5000,
    durationS: 5 * pace,
  }));
  expect(recentPaceSPerKm(runs)).toBe(330);
  expect(recentPaceSPerKm([{ distanceM: 0, durationS: 0 }])).toBeNull();
});
