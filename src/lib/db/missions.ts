import { z } from 'zod';

import { type Database, putRow, type SqlReader, type SqlWriter } from './database';
import { flagColumn, jsonColumn, parseRows } from './parseStored';
import { type Mission, stepSchema } from '../model/mission';

const SELECT = `SELECT id, profile_id AS profileId, name, loop, steps, updated_at AS updatedAt,
  carry_on_after_link_loss AS carryOnAfterLinkLoss, uses_home AS usesHome FROM missions`;

const rowSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: z.string(),
  loop: flagColumn,
  carryOnAfterLinkLoss: flagColumn,
  usesHome: flagColumn,
  updatedAt: z.number(),
  steps: jsonColumn(z.array(stepSchema)),
});

/** What a list shows, read without the steps. */
export interface MissionSummary {
  id: string;
  name: string;
  loop: boolean;
  stepCount: number;
  waypointCount: number;
}

export async function listMissionSummaries(
  sql: SqlReader,
  profileId: string,
): Promise<MissionSummary[]> {
  const rows = await sql.all<Omit<MissionSummary, 'loop'> & { loop: number }>(
    `SELECT id, name, loop, step_count AS stepCount, (
       SELECT count(*) FROM json_each(iif(json_valid(steps), steps, '[]'))
       WHERE value ->> 'type' = 'waypoint'
     ) AS waypointCount FROM missions WHERE profile_id = ? ORDER BY rowid`,
    [profileId],
  );
  return rows.map((row) => ({ ...row, loop: row.loop === 1 }));
}

export async function listMissions(sql: SqlReader, profileId: string): Promise<Mission[]> {
  const query = `${SELECT} WHERE profile_id = ? ORDER BY rowid`;
  return parseRows('mission', rowSchema, await sql.all(query, [profileId]));
}

/** Rejects for a damaged one, which must not pass for a new mission and be written over. */
export async function findMission(sql: SqlReader, id: string): Promise<Mission | null> {
  const rows = await sql.all<{ id: string }>(`${SELECT} WHERE id = ?`, [id]);
  const [mission = null] = parseRows('mission', rowSchema, rows);
  if (!mission && rows.length > 0) throw new Error('This mission is damaged, and cannot be read.');
  return mission;
}

export function putMission(sql: SqlWriter, mission: Mission): Promise<void> {
  const fixed = { id: mission.id, profile_id: mission.profileId };
  return putRow(sql, 'missions', fixed, {
    name: mission.name,
    loop: Number(mission.loop),
    carry_on_after_link_loss: Number(mission.carryOnAfterLinkLoss),
    uses_home: Number(mission.usesHome),
    updated_at: mission.updatedAt,
    step_count: mission.steps.length,
    steps: JSON.stringify(mission.steps),
  });
}

/** Its runs and photos are kept. */
export function deleteMission(db: Database, id: string): Promise<void> {
  return db.write(['missions', 'drafts', 'runs'], async (sql) => {
    await sql.run('DELETE FROM missions WHERE id = ?', [id]);
    await sql.run('DELETE FROM mission_drafts WHERE mission_id = ?', [id]);
  });
}

export type MissionKey = Pick<Mission, 'id' | 'profileId'>;

export function listDraftRows(
  sql: SqlReader,
  profileId: string,
): Promise<{ id: string; draft: string }[]> {
  const query =
    'SELECT mission_id AS id, draft FROM mission_drafts WHERE profile_id = ? ORDER BY rowid';
  return sql.all(query, [profileId]);
}

/** `draft` is JSON. Null removes it. */
export function writeDraft(db: Database, key: MissionKey, draft: string | null): Promise<void> {
  return db.write(['drafts'], (sql) =>
    draft
      ? sql.run(
          `INSERT INTO mission_drafts (mission_id, profile_id, draft) VALUES (?, ?, ?)
           ON CONFLICT (mission_id) DO UPDATE SET draft = excluded.draft`,
          [key.id, key.profileId, draft],
        )
      : sql.run('DELETE FROM mission_drafts WHERE mission_id = ?', [key.id]),
  );
}
