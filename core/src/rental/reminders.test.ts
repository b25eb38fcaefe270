import { expect, test } from 'vitest';
import { remindersFor } from './reminders.ts';
import { daily, seoul } from './testing/schedules.ts';

const iso = (time: string) => new Date(seoul(1, time)).toISOString();
const remind = (status, dueAt = null) =>
  remindersFor({
    slotStart: iso('18:30'),
    station: daily('07:00', '22:00'),
    rentals: [{ status, dueAt }],
  }).map(({ kind, atMs }) => [kind, atMs]);

test('a request reminds of its slot, and of closing in case the pick-up goes unheard', () => {
  expect(remind('requested')).toEqual([
    ['slot', seoul(1, '18:00')],
    ['last_call', seoul(1, '18:50')],
    ['due_if_picked_up', seoul(1, '21:30')],
  ]);
});

test('after pick-up only the due time is left, and after return nothing', () => {
  expect(remind('picked_up', iso('22:00'))).toEqual([
    ['due', seoul(1, '21:30')],
  ]);
  expect(remind('returned', iso('22:00'))).toEqual([]);
});
