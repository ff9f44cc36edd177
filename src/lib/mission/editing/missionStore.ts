import { findFault, followBookmarks, mergeStored, type MissionDraft } from './missionDraft';
import { copiesOf } from './stepList';
import { listBookmarks } from '../../db/bookmarks';
import { findMission, listMissionSummarys, putMission } from '../../db/missions';
import type { Storage } from '../../db/storage';
import { freeName } from '../../model/freeName';
import { type Mission, type MissionContent, missionContentSchema } from '../../model/mission';

export type MissionKey = Pick<Mission, 'id' | 'profileId'>;

/** Merges inside the transaction, so that no waypoint taught since `base` was read is overwritten. */
export function saveDraft(
  { db, clock }: Storage,
  key: MissionKey,
  draft: MissionDraft,
  base: MissionContent,
): Promise<Mission> {
  return db.write(['missions'], async (sql) => {
    const stored = await findMission(sql, key.id);
    const merged = stored ? mergeStored(draft, base, stored) : draft;
    const content = missionContentSchema.safeParse(merged).data;
    if (!content) throw new Error(findFault(merged)?.message);
    const steps = followBookmarks(content.steps, await listBookmarks(sql, key.profileId));
    const mission = { ...content, ...key, steps, updatedAt: clock.now() };
    await putMission(sql, mission);
    return mission;
  });
}

export function duplicateMission({ db, clock, newId }: Storage, id: string): Promise<void> {
  return db.write(['missions'], async (sql) => {
    const mission = await findMission(sql, id);
    if (!mission) throw new Error('It has been deleted');
    await putMission(sql, {
      ...mission,
      id: newId(),
      name: freeName(mission.name, await listMissionSummarys(sql, mission.profileId)),
      steps: copiesOf(mission.steps, newId),
      updatedAt: clock.now(),
    });
  });
}
