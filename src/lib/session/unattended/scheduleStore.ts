/* A schedule is a record. That it is armed, and what was agreed to then, is this device's own. */
import { z } from 'zod';

import { logError } from '../../base/diagnostics';
import { createSerialQueue } from '../../base/time/serialQueue';
import { deviceZone, deviceZoneName } from '../../base/time/timeZone';
import type { Database } from '../../db/database';
import { listProfiles } from '../../db/profiles';
import { saveSchedule } from '../../db/schedules';
import { consentSchema, type WarningCode } from '../../model/consent';
import { scheduleSchema } from '../../model/schedule';
import { timetableSchema } from '../../model/timetable';
import type { KeyValues } from '../device';

const entrySchema = z.object({
  missionId: z.string(),
  /** As it was armed. Where the record comes to differ, it is disarmed. */
  schedule: scheduleSchema,
  /** Null while it is not armed. */
  nextAt: z.number().nullable(),
  timetable: timetableSchema.nullable().default(null),
  /** A start that has been begun on, and has neither a run nor a record yet. */
  owedAt: z.number().nullable(),
  /** To the preflight's warnings that were read when it was armed. */
  consent: consentSchema,
});

/** Release 0.2 stored the titles of those warnings, which began like this. */
const OLD_TITLES: [RegExp, WarningCode][] = [
  [/^Not localized/, 'notLocalized'],
  [/^Nav2 is not active/, 'navigatorInactive'],
  [/^Made on another map/, 'otherMap'],
  [/^Home was made on another map/, 'noWayHome'],
  [/^In a wall/, 'inWall'],
  [/^Not on mapped floor/, 'unmapped'],
  [/^Off the map/, 'offMap'],
  [/^No route to/, 'noRoute'],
  [/^The robot has no service/, 'noService'],
  [/^The robot has no action/, 'noAction'],
  [/^The robot has no action .*dock(_robot)?$/, 'noDock'],
  [/^The robot has no camera/, 'noCamera'],
  [/^No photo can be taken/, 'wrongCamera'],
  [/^Only .* is free/, 'lowStorage'],
  [/^The (robot’s battery|charge will not last)/, 'lowBattery'],
];

const oldEntrySchema = entrySchema
  .omit({ consent: true })
  .extend({ accepted: z.array(z.string()) })
  .transform(({ accepted, ...entry }) => {
    const matching = OLD_TITLES.filter(([start]) => accepted.some((title) => start.test(title)));
    return { ...entry, consent: { codes: matching.map(([, code]) => code), mapId: null } };
  });

export type ScheduleEntry = z.output<typeof entrySchema>;

export type ArmedEntry = ScheduleEntry & { nextAt: number };

export const scheduleKey = (profileId: string): string => `schedules ${profileId}`;

export async function readSchedules(
  keyValues: KeyValues,
  profileId: string,
): Promise<ScheduleEntry[]> {
  try {
    const text = await keyValues.getItem(scheduleKey(profileId));
    return z.array(entrySchema.or(oldEntrySchema)).parse(JSON.parse(text ?? '[]'));
  } catch (error) {
    logError('storage', 'read the schedules', error);
    return [];
  }
}

/** Gives the function that stores one list after another, and tells whether it could. */
export function scheduleWriter(
  keyValues: KeyValues,
  profileId: string,
): (entries: readonly ScheduleEntry[]) => Promise<boolean> {
  const key = scheduleKey(profileId);
  const enqueue = createSerialQueue();
  const log = (error: unknown): void => logError('storage', 'keep the schedules', error);
  return (entries) =>
    enqueue(async () => {
      const open = entries.filter(({ nextAt, owedAt }) => nextAt !== null || owedAt !== null);
      try {
        await (open.length > 0
          ? keyValues.setItem(key, JSON.stringify(open))
          : keyValues.removeItem(key));
        return true;
      } catch (error) {
        log(error);
        // What is stored may be armed where this is not.
        await keyValues.removeItem(key).catch(log);
        return false;
      }
    });
}

function upgraded(entry: ScheduleEntry): ScheduleEntry {
  const { nextAt, schedule } = entry;
  const timetable =
    nextAt === null ? null : { next: deviceZone(nextAt), armedAt: 0, settledAt: 0, tried: [] };
  return { ...entry, schedule: { ...schedule, timeZone: deviceZoneName() }, timetable };
}

/** Release 0.2 kept whole schedules here, with no time zone. Those of every robot become records. */
export async function moveSchedulesToRecords(db: Database, keyValues: KeyValues): Promise<void> {
  for (const { id } of await listProfiles(db)) {
    const stored = await readSchedules(keyValues, id);
    if (stored.every(({ schedule }) => schedule.timeZone !== '')) continue;
    const entries = stored.map(upgraded);
    for (const { missionId, schedule } of entries) await saveSchedule(db, missionId, schedule);
    await scheduleWriter(keyValues, id)(entries);
  }
}
