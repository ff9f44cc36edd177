import dayjs from 'dayjs';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import {
  NEW_SCHEDULE,
  type Schedule,
  scheduleSchema,
  startAfter,
  startOnceArmed,
} from './schedule';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

function starts(changes: Partial<Schedule>, armedAt: string, count: number) {
  const schedule = { ...NEW_SCHEDULE, ...changes };
  const times = [startOnceArmed(schedule, dayjs(armedAt).valueOf())];
  while (times.length < count) times.push(startAfter(schedule, times.at(-1)!));
  return times.map((at) => dayjs(at).format('ddd HH:mm Z').replace(/:00$/, ''));
}

test('a night’s repeats go past midnight, and belong to the day on which they began', () => {
  expect(starts({ weekdays: [5], every: 2, endTime: '02:00' }, '2027-01-06 12:00', 4)).toEqual([
    'Fri 22:00 +01',
    'Sat 00:00 +01',
    'Sat 02:00 +01',
    'Fri 22:00 +01',
  ]);
  expect(starts({ every: 2, endTime: '02:00' }, '2027-01-06 01:00', 1)).toEqual(['Wed 02:00 +01']);
  expect(starts({ startTime: '00:00', weekdays: [4] }, '2027-01-06 23:59', 1)).toEqual([
    'Thu 00:00 +01',
  ]);
});

test('without an end, the first start is at its time, and each day begins anew', () => {
  expect(starts({ every: 10 }, '2027-01-06 09:00', 4)).toEqual([
    'Wed 22:00 +01',
    'Thu 08:00 +01',
    'Thu 18:00 +01',
    'Thu 22:00 +01',
  ]);
});

test('a time that daylight saving skips or repeats starts once', () => {
  expect(starts({ startTime: '02:30' }, '2027-03-27 12:00', 2)).toEqual([
    'Sun 03:30 +02',
    'Mon 02:30 +02',
  ]);
  expect(starts({ startTime: '02:30' }, '2027-10-30 12:00', 2)).toEqual([
    'Sun 02:30 +02',
    'Mon 02:30 +01',
  ]);
});

test('hourly repeats stay an hour apart through daylight saving', () => {
  const hourly = { startTime: '01:00', every: 1, endTime: '03:00' };
  expect(starts(hourly, '2027-03-27 12:00', 3)).toEqual([
    'Sun 01:00 +01',
    'Sun 03:00 +02',
    'Mon 01:00 +02',
  ]);
  expect(starts(hourly, '2027-10-30 12:00', 4)).toEqual([
    'Sun 01:00 +02',
    'Sun 02:00 +02',
    'Sun 02:00 +01',
    'Sun 03:00 +01',
  ]);
});

test.each([
  ['2:30', '02:30'],
  [' 0230 ', '02:30'],
  ['230', '02:30'],
  ['22', '22:00'],
  ['2.30 PM', '14:30'],
  ['12am', '00:00'],
  ['24:00', undefined],
  ['7:60', undefined],
  ['7:5', undefined],
  ['', undefined],
])('the time “%s” reads as %s', (startTime, read) => {
  expect(scheduleSchema.safeParse({ ...NEW_SCHEDULE, startTime }).data?.startTime).toBe(read);
});
