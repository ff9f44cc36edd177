import { type Checked, ready } from './checked';
import type { Session } from './session';
import { unfinishedRun } from './startRun';
import type { Pose2D } from '../base/geometry/pose';
import { countOf } from '../base/text';
import { deleteBookmark, saveBookmark } from '../db/bookmarks';
import { listMissions } from '../db/missions';
import { listDrafts } from '../mission/editing/draftKeeper';
import { isEqual, type MissionDraft } from '../mission/editing/missionDraft';
import { homeInUse } from '../mission/plan';
import type { Bookmark } from '../model/bookmark';
import { placedOn } from '../model/place';
import type { RunPlan } from '../model/run';

/** Not stored yet, and without a label. */
export function newBookmark({ profile, storage }: Session, pose: Pose2D): Bookmark {
  const createdAt = storage.clock.now();
  return {
    id: storage.newId(),
    profileId: profile.id,
    label: '',
    icon: 'pin',
    pose,
    home: null,
    createdAt,
  };
}

/** Gives it as it is stored, where its label may have been numbered. */
export function keepBookmark({ storage }: Session, bookmark: Bookmark): Promise<Bookmark> {
  return saveBookmark(storage.db, bookmark);
}

/** A run keeps the places that it began with. */
export function checkSaveBookmark(session: Session, bookmark: Bookmark): Checked<Bookmark> {
  const run = unfinishedRun(session);
  const movesItsPlace = (plan: RunPlan): boolean =>
    [
      ...plan.mission.steps.flatMap((step) =>
        step.type === 'waypoint' && step.bookmarkId === bookmark.id ? [step] : [],
      ),
      bookmark.home && homeInUse(plan),
    ].some((place) => place && !isEqual(placedOn(null, place.pose), placedOn(null, bookmark.pose)));
  const question = run &&
    movesItsPlace(run.plan) && {
      title: `${run.plan.mission.name} is ${run.state.status}`,
      message: `That run keeps the old place of ${bookmark.label}. The new one counts from the next run.`,
      confirmLabel: 'Save',
    };
  return ready([question], () => keepBookmark(session, bookmark));
}

export async function checkDeleteBookmark(session: Session, bookmark: Bookmark): Promise<Checked> {
  const { db } = session.storage;
  const usesIt = ({ steps }: MissionDraft): boolean =>
    steps.some((step) => step.type === 'waypoint' && step.bookmarkId === bookmark.id);
  const missions = (await listMissions(db, bookmark.profileId)).filter(usesIt);
  const drafts = (await listDrafts(db, bookmark.profileId)).filter(
    ({ id, draft }) => usesIt(draft) && !missions.some((mission) => mission.id === id),
  );
  const names = [
    ...missions.map(({ name }) => `“${name}”`),
    ...drafts.map(({ draft }) =>
      draft.name ? `the draft of “${draft.name}”` : 'an unnamed draft',
    ),
  ];
  const uses =
    names.length === 0
      ? 'No mission uses it.'
      : `It is used by ${countOf(names.length, 'mission')}: ${names.join(', ')}. Those waypoints will stay where they are, as fixed poses.`;
  const message = bookmark.home ? `It is Home, so runs will no longer go home. ${uses}` : uses;
  const title = `Delete ${bookmark.label}?`;
  return ready([{ title, message, confirmLabel: 'Delete', isDestructive: true }], () =>
    deleteBookmark(db, bookmark),
  );
}
