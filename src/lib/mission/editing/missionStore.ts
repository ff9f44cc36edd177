import { type Edits, isEqual, mergeStored } from './missionDraft';
import { copiesOf, withNames } from './stepList';
import type { Pose2D } from '../../base/geometry/pose';
import { copyReferences } from '../../capture/copyReferences';
import { listBookmarks, putBookmark } from '../../db/bookmarks';
import type { SqlReader } from '../../db/database';
import { copyKnownMaps } from '../../db/knownMaps';
import { findMission, listMissionSummaries, type MissionKey, putMission } from '../../db/missions';
import { findProfile } from '../../db/profiles';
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
    const steps = followBookmarks(withNames(data.steps), await listBookmarks(sql, key.profileId));
    const mission = { ...data, ...key, name, steps, updatedAt: clock.now() };
    await putMission(sql, mission);
    return mission;
  });
}

/** Robots on one map may each call its frame their own way. A pose's `mapId` tells if it is one map. */
async function frameChange(
  sql: SqlReader,
  fromId: string,
  toId: string,
): Promise<(pose: Pose2D) => Pose2D> {
  const [from, to] = [await findProfile(sql, fromId), await findProfile(sql, toId)];
  return (pose) => (to && pose.frame === from?.mapFrame ? { ...pose, frame: to.mapFrame } : pose);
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
    const inTheirFrame = await frameChange(sql, mission.profileId, profileId);
    for (const { id, label, pose: ownPose, icon } of used) {
      const pose = inTheirFrame(ownPose);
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
          ? {
              ...step,
              pose: inTheirFrame(step.pose),
              bookmarkId: twinIds.get(step.bookmarkId) ?? null,
            }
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
