import { type Edits, isEqual, mergeStored } from './missionDraft';
import { copiesOf } from './stepList';
import { copyReferences } from '../../capture/copyReferences';
import { listBookmarks, putBookmark } from '../../db/bookmarks';
import { copyKnownMaps } from '../../db/knownMaps';
import { findMission, listMissionSummaries, type MissionKey, putMission } from '../../db/missions';
import type { Storage } from '../../db/storage';
import { followBookmarks } from '../../model/bookmark';
import { copyName, freeName, freeNameAmong } from '../../model/freeName';
import { type Mission, missionContentSchema } from '../../model/mission';

/** Merges inside the transaction, so that no waypoint taught since `base` was read is overwritten. */
export function saveEdits({ db, clock }: Storage, key: MissionKey, edits: Edits): Promise<Mission> {
  return db.write(['missions'], async (sql) => {
    const stored = await findMission(sql, key.id);
    const { data, error } = missionContentSchema.safeParse(
      mergeStored(edits, stored ?? edits.base),
    );
    if (!data) throw new Error(error.issues[0]?.message);
    const name = freeNameAmong(await listMissionSummaries(sql, key.profileId), { ...key, ...data });
    const steps = followBookmarks(data.steps, await listBookmarks(sql, key.profileId));
    const mission = { ...data, ...key, name, steps, updatedAt: clock.now() };
    await putMission(sql, mission);
    return mission;
  });
}

/** For the same robot or another, which gets those of its bookmarks that it lacks. */
export async function copyMission(
  storage: Storage,
  id: string,
  profileId: string,
): Promise<Mission> {
  const { db, clock, newId } = storage;
  const [original, copied] = await db.write(['missions', 'bookmarks'], async (sql) => {
    const mission = await findMission(sql, id);
    if (!mission) throw new Error('It has been deleted');
    const usedIds = new Set(
      mission.steps.map((step) => step.type === 'waypoint' && step.bookmarkId),
    );
    const used = (await listBookmarks(sql, mission.profileId)).filter(({ id }) => usedIds.has(id));
    const theirs = await listBookmarks(sql, profileId);
    const twinIds = new Map<string | null, string>();
    for (const { id, label, pose, icon } of used) {
      const atPose = theirs.filter((other) => isEqual(other.pose, pose));
      let twin = atPose.find((other) => other.label === label) ?? atPose[0];
      if (!twin) {
        const freeLabel = freeName(
          label,
          theirs.map((other) => other.label),
        );
        twin = {
          id: newId(),
          profileId,
          label: freeLabel,
          icon,
          pose,
          home: null,
          createdAt: clock.now(),
        };
        theirs.push(twin);
        await putBookmark(sql, twin);
      }
      twinIds.set(id, twin.id);
    }
    const names = (await listMissionSummaries(sql, profileId)).map(({ name }) => name);
    const copy = {
      ...mission,
      id: newId(),
      profileId,
      name: copyName(mission.name, names),
      steps: copiesOf(mission.steps, newId).map((step) =>
        step.type === 'waypoint'
          ? { ...step, bookmarkId: twinIds.get(step.bookmarkId) ?? null }
          : step,
      ),
      updatedAt: clock.now(),
    };
    await putMission(sql, copy);
    await copyKnownMaps(sql, mission.profileId, profileId);
    return [mission, copy] as const;
  });
  await copyReferences(storage, original, copied);
  return copied;
}
