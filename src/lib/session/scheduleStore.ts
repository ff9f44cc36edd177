/* Schedules belong to this device. They are no records, so no backup, import or copy holds one. */
import { z } from 'zod';

import type { KeyValues } from './session';
import { logError } from '../base/diagnostics';
import { createSerialQueue } from '../base/time/serialQueue';
import { scheduleSchema } from '../model/schedule';

const entrySchema = z.object({
  missionId: z.string(),
  schedule: scheduleSchema,
  /** Null while it is not armed. */
  nextAt: z.number().nullable(),
  /** A start that has been begun on, and has neither a run nor a record yet. */
  owedAt: z.number().nullable(),
  /** The preflight's warnings that were read when it was armed. */
  accepted: z.array(z.string()),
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
    return z.array(entrySchema).parse(JSON.parse(text ?? '[]'));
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
      try {
        await (entries.length > 0
          ? keyValues.setItem(key, JSON.stringify(entries))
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
