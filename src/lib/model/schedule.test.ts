import dayjs from 'dayjs';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { NEW_SCHEDULE, type Schedule, scheduleSchema } from './schedule';
import { openTimetable, startsOf } from './timetable';
import { deviceZone, namedZone } from '../base/time/timeZone';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

function starts(changes: Partial<Schedule>, armedAt: string, count: number, zone = deviceZone) {
  const zoned = { schedule: { ...NEW_SCHEDULE, ...changes }, zone };
  const upcoming = startsOf(zoned, openTimetable(zoned, dayjs(armedAt).valueOf()));
  const times = Array.from({ length: count }, () => upcoming.next().value);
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

test('repeats keep to the clock on the wall through daylight saving, each once', () => {
  const hourly = { startTime: '01:00', every: 1, endTime: '03:00' };
  expect(starts(hourly, '2027-03-27 12:00', 3)).toEqual([
    'Sun 01:00 +01',
    'Sun 03:00 +02',
    'Mon 01:00 +02',
  ]);
  expect(starts(hourly, '2027-10-30 12:00', 4)).toEqual([
    'Sun 01:00 +02',
    'Sun 02:00 +02',
    'Sun 03:00 +01',
    'Mon 01:00 +01',
  ]);
  const night = { every: 2, endTime: '06:00' };
  expect(starts(night, '2027-03-27 12:00', 5)).toEqual([
    'Sat 22:00 +01',
    'Sun 00:00 +01',
    'Sun 03:00 +02',
    'Sun 04:00 +02',
    'Sun 06:00 +02',
  ]);
  expect(starts(night, '2027-10-30 12:00', 5).slice(2)).toEqual([
    'Sun 02:00 +02',
    'Sun 04:00 +01',
    'Sun 06:00 +01',
  ]);
});

test.each([
  ['America/New_York', '2027-03-13 12:00', ['Sun 04:00 +01', 'Mon 03:00 +01']],
  ['Australia/Lord_Howe', '2027-04-03 06:00', ['Sat 13:00 +02', 'Sun 13:30 +02']],
  ['Europe/Dublin', '2027-10-30 12:00', ['Sat 23:00 +02', 'Sun 23:00 +01']],
])('22:00 is kept in %s, whatever this computer’s zone', (name, armedAt, times) => {
  expect(starts({}, armedAt, 2, namedZone(name))).toEqual(times);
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
