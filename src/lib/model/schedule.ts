/* When a mission starts by itself, by the clock on the wall. */
import dayjs from 'dayjs';
import { z } from 'zod';

import { optionalNumberField } from './fields';
import { DAY_MS, MINUTE_MS, type WallTime } from '../base/time/timeZone';

const TIME = /^(\d{1,2})(?:[:.h ]?(\d{2}))? ?([ap])?(?:\.?m\.?)?$/;

/** Takes "2:30", "0230", "2.30 pm" or "22", and gives "HH:MM". */
function timeOfDay(typed: string): string | null {
  const [, hours, minutes = '00', half] =
    TIME.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
  const hour = Number(hours);
  if (!(half ? hour >= 1 && hour <= 12 : hour < 24) || Number(minutes) > 59) return null;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

function timeField(mayBeEmpty: boolean): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const time = mayBeEmpty && typed.trim() === '' ? '' : timeOfDay(typed);
    if (time === null) context.addIssue('Enter a time such as 22:30');
    return time ?? z.NEVER;
  });
}

/** Repeats belong to the day on which they began, also past midnight. */
export const scheduleSchema = z
  .object({
    startTime: timeField(false),
    /** Sunday is 0. */
    weekdays: z.array(z.number().int().min(0).max(6)).min(1, 'Pick at least one day'),
    /** Null for once a day. */
    every: optionalNumberField({ min: 1, max: 720, isWhole: true }),
    everyUnit: z.enum(['minutes', 'hours']),
    /** The latest repeat. Empty means round the clock. */
    endTime: timeField(true),
    /** The IANA zone in which it was set. A phone goes by its own, and a robot's computer by this. */
    timeZone: z.string().default(''),
  })
  .refine(({ every, everyUnit }) => everyUnit === 'minutes' || (every ?? 0) < 24, {
    path: ['every'],
    message: 'Enter less than 24 hours',
  });

export type Schedule = z.output<typeof scheduleSchema>;

export const NEW_SCHEDULE: Schedule = {
  startTime: '22:00',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  every: null,
  everyUnit: 'hours',
  endTime: '',
  timeZone: '',
};

function timeOn(midnight: WallTime, time: string): WallTime {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return midnight + (hours * 60 + minutes) * MINUTE_MS;
}

function firstStart(schedule: Schedule, after: WallTime, firstDay: number): WallTime {
  const { startTime, weekdays, every, everyUnit, endTime } = schedule;
  for (let day = (Math.floor(after / DAY_MS) + firstDay) * DAY_MS; ; day += DAY_MS) {
    if (!weekdays.includes(new Date(day).getUTCDay())) continue;
    const opens = timeOn(day, startTime);
    if (opens > after) return opens;
    if (every === null) continue;
    const periodMs = every * MINUTE_MS * (everyUnit === 'hours' ? 60 : 1);
    const repeat = opens + periodMs * (Math.floor((after - opens) / periodMs) + 1);
    const closes =
      endTime === '' ? Infinity : timeOn(endTime <= startTime ? day + DAY_MS : day, endTime);
    if (repeat <= closes && repeat < opens + DAY_MS) return repeat;
  }
}

export function startAfter(schedule: Schedule, after: WallTime): WallTime {
  return firstStart(schedule, after, -1);
}

/** "From 22:00, every hour" that is set in the morning first starts at 22:00. */
export function startOnceArmed(schedule: Schedule, now: WallTime): WallTime {
  return firstStart(schedule, now, schedule.endTime === '' ? 0 : -1);
}

/** "Today 22:00", "Tomorrow 02:00" or "Mon 11 Jan 02:00". */
export function startWords(at: number, now: number): string {
  const daysAhead = dayjs(at).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  return `${['Today', 'Tomorrow'][daysAhead] ?? dayjs(at).format('ddd D MMM')} ${dayjs(at).format('HH:mm')}`;
}
