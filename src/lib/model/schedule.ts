/* When a mission starts by itself, in the phone's own time zone. */
import dayjs from 'dayjs';
import { z } from 'zod';

import { optionalNumberField } from './fields';

const MINUTE_MS = 60_000;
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
};

/** A time that summer time skips comes an hour later, and one that it repeats comes once. */
function timeOn(day: Date, daysLater: number, time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate() + daysLater,
    hours,
    minutes,
  ).getTime();
}

function firstStart(schedule: Schedule, after: number, firstDay: number): number {
  const { startTime, weekdays, every, everyUnit, endTime } = schedule;
  const today = new Date(after);
  for (let day = firstDay; ; day++) {
    if (!weekdays.includes((today.getDay() + day + 7) % 7)) continue;
    const opensAt = timeOn(today, day, startTime);
    if (opensAt > after) return opensAt;
    if (every === null) continue;
    const periodMs = every * MINUTE_MS * (everyUnit === 'hours' ? 60 : 1);
    const repeatAt = opensAt + periodMs * (Math.floor((after - opensAt) / periodMs) + 1);
    const closesAt =
      endTime === '' ? Infinity : timeOn(today, day + Number(endTime <= startTime), endTime);
    if (repeatAt <= closesAt && repeatAt < timeOn(today, day + 1, startTime)) return repeatAt;
  }
}

export function startAfter(schedule: Schedule, at: number): number {
  return firstStart(schedule, at, -1);
}

/** "From 22:00, every hour" that is set in the morning first starts at 22:00. */
export function startOnceArmed(schedule: Schedule, now: number): number {
  return firstStart(schedule, now, schedule.endTime === '' ? 0 : -1);
}

/** "Today 22:00", "Tomorrow 02:00" or "Mon 11 Jan 02:00". */
export function startWords(at: number, now: number): string {
  const daysAhead = dayjs(at).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  return `${['Today', 'Tomorrow'][daysAhead] ?? dayjs(at).format('ddd D MMM')} ${dayjs(at).format('HH:mm')}`;
}
