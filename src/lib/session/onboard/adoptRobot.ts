/* A phone that added its robot by the address takes the records that the runner already holds. */
import { runnerKey } from './runnerLink';
import { addressOf } from './sync/ownAddress';
import { countRows } from '../../db/database';
import { findProfile, putProfile } from '../../db/profiles';
import { numberRobot } from '../../merge/settleRecords';
import { withStamps } from '../../merge/stampChanges';
import type { RobotProfile } from '../../model/profile';
import { deleteProfile } from '../deleteProfile';
import type { Device } from '../device';

const OWN_TABLES = ['bookmarks', 'missions', 'mission_drafts', 'maps', 'runs', 'photos'];

/** The robot that was open stays in the list, no longer joined, unless it held nothing. */
export async function reopenAs(
  { storage, keyValues }: Device,
  left: RobotProfile,
  profileId: string,
  switchTo: (profile: RobotProfile | null) => Promise<void>,
): Promise<void> {
  const { db } = storage;
  if (left.id === profileId) return switchTo(await findProfile(db, profileId));

  let ownCount = 0;
  for (const table of OWN_TABLES)
    ownCount += await countRows(db, `${table} WHERE profile_id = ?`, [left.id]);
  if (ownCount > 0) await withStamps(db, ['profiles'], (sql) => numberRobot(sql, profileId));
  await keyValues.setItem(runnerKey(profileId), (await keyValues.getItem(runnerKey(left.id)))!);
  await keyValues.removeItem(runnerKey(left.id));
  // The records may have been here already, from a file, with an address that is out of date.
  const adopted = { ...(await findProfile(db, profileId))!, ...addressOf(left) };
  await db.write(['profiles'], (sql) => putProfile(sql, adopted));
  await switchTo(adopted);
  if (ownCount === 0) await deleteProfile(storage, left.id);
}
