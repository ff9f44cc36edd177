import type { Database, SqlReader, SqlWriter } from './database';
import type { Mission, MissionStep } from '../model/mission';

interface MissionRow {
  id: string;
  profile_id: string;
  name: string;
  loop: number;
  carry_on_after_link_loss: number;
  updated_at: number;
  steps: string;
}

/** What a list shows, read without the steps. */
export interface MissionSummary {
  id: string;
  name: string;
  loop: boolean;
  stepCount: number;
}

function fromRow(row: MissionRow): Mission {
  return {
    id: row.id,
    profileId: row.profile_id,
    name: row.name,
    loop: row.loop === 1,
    carryOnAfterLinkLoss: row.carry_on_after_link_loss === 1,
    updatedAt: row.updated_at,
    steps: JSON.parse(row.steps) as MissionStep[],
  };
}

export async function listMissionSummarys(
  sql: SqlReader,
  profileId: string,
): Promise<MissionSummary[]> {
  const rows = await sql.all<Omit<MissionSummary, 'loop'> & { loop: number }>(
    'SELECT id, name, loop, step_count AS stepCount FROM missions WHERE profile_id = ? ORDER BY rowid',
    [profileId],
  );
  return rows.map((row) => ({ ...row, loop: row.loop === 1 }));
}

export async function listMissions(sql: SqlReader, profileId: string): Promise<Mission[]> {
  const query = 'SELECT * FROM missions WHERE profile_id = ? ORDER BY rowid';
  return (await sql.all<MissionRow>(query, [profileId])).map(fromRow);
}

export async function findMission(sql: SqlReader, id: string): Promise<Mission | null> {
  const [row] = await sql.all<MissionRow>('SELECT * FROM missions WHERE id = ?', [id]);
  return row ? fromRow(row) : null;
}

export function putMission(sql: SqlWriter, mission: Mission): Promise<void> {
  return sql.run(
    `INSERT INTO missions
       (id, profile_id, name, loop, carry_on_after_link_loss, updated_at, step_count, steps)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, loop = excluded.loop,
       carry_on_after_link_loss = excluded.carry_on_after_link_loss,
       updated_at = excluded.updated_at, step_count = excluded.step_count, steps = excluded.steps`,
    [
      mission.id,
      mission.profileId,
      mission.name,
      Number(mission.loop),
      Number(mission.carryOnAfterLinkLoss),
      mission.updatedAt,
      mission.steps.length,
      JSON.stringify(mission.steps),
    ],
  );
}

/** Its runs and photos are kept. */
export function deleteMission(db: Database, id: string): Promise<void> {
  return db.write(['missions', 'runs'], (sql) =>
    sql.run('DELETE FROM missions WHERE id = ?', [id]),
  );
}
