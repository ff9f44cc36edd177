/* Bringing places from the map that they were made on to the one that is shown. */
import { type Checked, ready, refused } from './checked';
import type { Session } from './session';
import { unfinishedRun } from './startRun';
import { logEvent } from '../base/diagnostics';
import { type Pose2D, type Shift, shifted } from '../base/geometry/pose';
import { movePlaces, PLACE_KINDS } from '../db/places';
import { confirmedOn, groupOf, type PlaceGroup, placedOn } from '../model/place';

export type CheckUndo = () => Checked;

/** A run keeps the places that it began with, and would file its photos under them. */
function unlessRunning<Result>(session: Session, work: () => Promise<Result>): Checked<Result> {
  const run = unfinishedRun(session);
  return run
    ? refused(`${run.plan.mission.name} is not finished. End that run first.`)
    : ready([], work);
}

/** Without a `shift` they are confirmed where they are. Nothing is sent to the robot. */
export function checkBringPlaces(
  session: Session,
  group: PlaceGroup,
  shift: Shift | null,
): Checked<CheckUndo> {
  const { db } = session.storage;
  const { id, mapFrame } = session.profile;
  const identity = session.maps.identity.getState();
  const mapId = identity.id;
  if (mapId === null) return refused('This map has no walls yet. Map some more first.');
  const moveAll = (move: (pose: Pose2D) => Pose2D | null): Promise<void> =>
    db.write([...PLACE_KINDS, 'photos'], (sql) => movePlaces(sql, id, move));

  return unlessRunning(session, async () => {
    const origins = new Map<string, Pose2D>();
    await moveAll((pose) => {
      if (groupOf(identity, pose).key !== group.key) return null;
      const brought = shift
        ? placedOn(mapId, { ...shifted(pose, shift), frame: mapFrame })
        : confirmedOn(mapId, pose);
      origins.set(JSON.stringify(brought), pose);
      return brought;
    });
    logEvent('storage', `${shift ? 'Moved' : 'Confirmed'} ${group.places.length} places`);
    return () =>
      unlessRunning(session, () => moveAll((pose) => origins.get(JSON.stringify(pose)) ?? null));
  });
}
