import { z } from 'zod';

import type { Database, SqlReader } from './database';
import { jsonColumn, parseRows } from './parseStored';
import { type Schedule, scheduleSchema } from '../model/schedule';

const rowSchema = z.object({ id: z.string(), schedule: jsonColumn(scheduleSchema) });

/** By the id of their mission. */
export async function listSchedules(
  sql: SqlReader,
  profileId: string,
): Promise<Map<string, Schedule>> {
  const rows = await sql.all<{ id: string }>(
    'SELECT id, schedule FROM missions WHERE profile_id = ? AND schedule IS NOT NULL ORDER BY rowid',
    [profileId],
  );
  return new Map(parseRows('schedule', rowSchema, rows).map(({ id, schedule }) => [id, schedule]));
}

export function saveSchedule(db: Database, missionId: string, schedule: Schedule): Promise<void> {
  return db.write(['missions'], (sql) =>
    sql.run('UPDATE missions SET schedule = ? WHERE id = ?', [JSON.stringify(schedule), missionId]),
  );
}

/** For starts that only a wrong clock had passed. */
export function forgetMissedStarts(db: Database, missionId: string, after: number): Promise<void> {
  return db.write(['runs'], (sql) =>
    sql.run(
      "DELETE FROM runs WHERE mission_id = ? AND end_code = 'notStarted' AND started_at > ?",
      [missionId, after],
    ),
  );
}
