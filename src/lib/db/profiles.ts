import { z } from 'zod';

import {
  type Database,
  listValues,
  putRow,
  RECORD_KINDS,
  type SqlReader,
  type SqlWriter,
} from './database';
import { flagColumn, jsonColumn, parseRows } from './parseStored';
import { freeNameAmong } from '../model/freeName';
import { profileSettingsSchema, type RobotProfile } from '../model/profile';

const SELECT = 'SELECT id, settings, is_demo AS isDemo, last_used_at AS lastUsedAt FROM profiles';

const rowSchema = z
  .object({
    id: z.string(),
    settings: jsonColumn(profileSettingsSchema),
    isDemo: flagColumn,
    lastUsedAt: z.number().nullable(),
  })
  .transform(({ settings, ...row }) => ({ ...settings, ...row }));

/** In the order they were added, so that a row never moves under a finger. */
export async function listProfiles(sql: SqlReader): Promise<RobotProfile[]> {
  return parseRows('robot', rowSchema, await sql.all(`${SELECT} ORDER BY rowid`));
}

export async function findProfile(sql: SqlReader, id: string): Promise<RobotProfile | null> {
  return parseRows('robot', rowSchema, await sql.all(`${SELECT} WHERE id = ?`, [id]))[0] ?? null;
}

export function putProfile(sql: SqlWriter, profile: RobotProfile): Promise<void> {
  const { id, isDemo, lastUsedAt, ...settings } = profile;
  const fixed = { id, is_demo: Number(isDemo), last_used_at: lastUsedAt };
  return putRow(sql, 'profiles', fixed, { settings: JSON.stringify(settings) });
}

/** Gives it as it is stored, under a name that no other robot has. */
export function saveProfile(db: Database, wanted: RobotProfile): Promise<RobotProfile> {
  return db.write(['profiles'], async (sql) => {
    const profile = { ...wanted, name: freeNameAmong(await listProfiles(sql), wanted) };
    await putProfile(sql, profile);
    return profile;
  });
}

export function markProfileUsed(db: Database, id: string, at: number): Promise<void> {
  return db.write(['profiles'], (sql) =>
    sql.run('UPDATE profiles SET last_used_at = ? WHERE id = ?', [at, id]),
  );
}

/** Every record of the profile goes with it. Its id is kept until its files are gone too. */
export function deleteProfileRecords(db: Database, id: string): Promise<void> {
  return db.write(RECORD_KINDS, async (sql) => {
    await sql.run('DELETE FROM profiles WHERE id = ?', [id]);
    await sql.run('INSERT OR IGNORE INTO deleted_profiles (id) VALUES (?)', [id]);
  });
}

export function listDeletedProfiles(sql: SqlReader): Promise<string[]> {
  return listValues(sql, 'SELECT id FROM deleted_profiles');
}

export function forgetDeletedProfile(db: Database, id: string): Promise<void> {
  return db.write([], (sql) => sql.run('DELETE FROM deleted_profiles WHERE id = ?', [id]));
}
