import { expect, test } from 'vitest';

import { duplicateProfile } from '@/lib/backup/backupStore';
import { type Pose2D, shifted } from '@/lib/base/geometry/pose';
import { figuresOf } from '@/lib/base/text';
import { listBookmarks, saveBookmark } from '@/lib/db/bookmarks';
import { listMaps } from '@/lib/db/maps';
import { findMission, listMissions, writeDraft } from '@/lib/db/missions';
import { damagedRecords } from '@/lib/db/parseStored';
import { findPhoto, putPhoto } from '@/lib/db/photos';
import { listPlaces } from '@/lib/db/places';
import { listProfiles, saveProfile } from '@/lib/db/profiles';
import { readRun } from '@/lib/db/runRecords';
import { saveSchedule } from '@/lib/db/schedules';
import type { Grid } from '@/lib/map/grid';
import { matchLandmarks } from '@/lib/map/landmarks';
import { listDrafts } from '@/lib/mission/editing/draftKeeper';
import { copyMission } from '@/lib/mission/editing/missionStore';
import { withFigures } from '@/lib/model/bookmarkForm';
import { groupPlaces } from '@/lib/model/place';
import { scheduleSchema } from '@/lib/model/schedule';
import { backupOf, importRobotFile } from '@/lib/session/backups';
import { checkDeleteBookmark } from '@/lib/session/bookmarks';
import { checkRoute } from '@/lib/session/checkRoute';
import { checkDeleteDamaged } from '@/lib/session/damaged';
import { deleteProfile } from '@/lib/session/deleteProfile';
import { checkDeleteMission, wholeRun } from '@/lib/session/missions';
import { checkBringPlaces } from '@/lib/session/movePlaces';
import { checkGoal, onRobotsMap, onShownMap } from '@/lib/session/poses';
import { findKnownGrid, saveMap } from '@/lib/session/savedMaps';
import type { Session } from '@/lib/session/session';
import { checkRun } from '@/lib/session/startRun';
import { aBookmark, aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { slid } from '@test/support/changedMaps';
import { bytesOf, picked } from '@test/support/exports';
import { hallGrid, haveSameCells, REMAP } from '@test/support/grids';
import { aPhoto } from '@test/support/photos';
import { agree, sessionRig } from '@test/support/sessionRig';
import { saveMission } from '@test/support/storage';

const [DOCK, PUMP, DRAFTED] = [aPose(-2, -1, 1), aPose(2, 1, -0.5), aPose(0, 1.5)];
const PHOTO_POSE = aPose(2.1, 1, -0.4);
const [HALL, REMAPPED] = [hallGrid(), hallGrid(REMAP)];
const near = ({ x, y, theta }: Pose2D) =>
  expect.objectContaining(aPose(...[x, y, theta].map((n) => expect.closeTo(n, 6))));

async function groupsOf({ storage, profile, maps }: Session) {
  return groupPlaces(maps.identity.getState(), await listPlaces(storage.db, profile.id));
}

async function placesRig(grid = HALL) {
  const rig = await sessionRig({ world: { grid, start: aPose() } });
  const { db } = rig.sessions.storage;
  const dock = await saveBookmark(db, aBookmark({ label: 'Dock', pose: DOCK }));
  const pump = aStep('waypoint', { label: 'Pump', pose: PUMP });
  const mission = aMission([
    aStep('waypoint', { label: 'Dock', bookmarkId: dock.id, pose: DOCK }),
    pump,
  ]);
  await saveMission(db, mission);
  const draft = { ...mission, steps: [pump, aStep('waypoint', { label: 'Valve', pose: DRAFTED })] };
  await writeDraft(db, mission, JSON.stringify({ draft, base: mission }));
  const waypoint = { id: pump.id, number: 2, label: 'Pump', taughtPose: PUMP };
  const photo = aPhoto({ kind: 'reference', runId: null, pose: PHOTO_POSE, waypoint });
  await db.write(['photos'], (sql) => putPhoto(sql, photo));
  await rig.clock.advance(1000);

  const checkMission = () =>
    rig.clock.advanceThrough(checkRun(rig.session(), () => wholeRun(rig.session(), mission.id)));
  const strays = async () => (await groupsOf(rig.session())).filter(({ kind }) => kind === 'stray');
  return Object.assign(rig, {
    checkMission,
    strays,
    strayLabels: async () =>
      (await strays()).flatMap(({ places }) => places.map(({ label }) => label)),
    async showMap(next: Grid) {
      rig.simulator.replaceWorld({ grid: next, start: aPose() });
      await rig.clock.advance(6000);
    },
    async mapWarnings() {
      const checked = await checkMission();
      if (checked.kind === 'refused') throw new Error(checked.message);
      return checked.questions
        .map(({ title }) => title)
        .filter((title) => title.includes('another map'));
    },
    async poses() {
      const { db: now } = rig.sessions.storage;
      const [kept] = await listDrafts(now, mission.profileId);
      const steps = [...(await findMission(now, mission.id))!.steps, ...kept!.draft.steps];
      const stored = (await findPhoto(now, photo.id))!;
      return [
        (await listBookmarks(now, mission.profileId))[0]!.pose,
        ...steps.map((step) => (step as { pose: Pose2D }).pose),
        stored.waypoint!.taughtPose,
        stored.pose!,
      ];
    },
  });
}

test('the warning lasts through runs and restarts, until the places are confirmed', async () => {
  const rig = await placesRig();
  expect(await rig.mapWarnings()).toEqual([]);
  await rig.showMap(REMAPPED);
  await rig.clock.advanceThrough(agree(await rig.checkMission()));
  await rig.clock.advance(1000);
  expect(rig.session().runner.run.getState()?.state.status).toBe('running');
  expect(checkBringPlaces(rig.session(), (await rig.strays())[0]!, REMAP).kind).toBe('refused');
  rig.session().runner.abort();
  await rig.clock.advance(5000);
  await rig.restart(1000);
  await rig.untilConnected();
  expect(await rig.mapWarnings()).toEqual(['Made on another map: Dock, Pump']);
  expect(checkGoal(rig.session(), (await rig.poses())[0]!, 'Dock')).toMatchObject({
    questions: [{ title: 'This place is from another map' }],
  });

  const before = await rig.poses();
  const checkUndo = await agree(checkBringPlaces(rig.session(), (await rig.strays())[0]!, null));
  expect([await rig.mapWarnings(), await rig.strayLabels(), await rig.poses()]).toEqual([
    [],
    [],
    before.map(near),
  ]);
  await agree(checkUndo());
  expect(await rig.mapWarnings()).toHaveLength(1);
});

test('a map that changes while the preflight is open is asked about again', async () => {
  const rig = await placesRig();
  const checked = await rig.checkMission();
  await rig.showMap(REMAPPED);
  expect(await rig.clock.advanceThrough(agree(checked))).toMatchObject({
    kind: 'refused',
    objections: [{ code: 'otherMap' }],
  });
  expect(rig.simulator.log.goals).toEqual([]);
});

test.each(['as it drives', 'while it is paused', 'while the app is closed'])(
  'a run holds where the map is replaced %s, until it is sent on',
  async (when) => {
    const rig = await placesRig();
    const state = () => rig.session().runner.run.getState()!.state;
    const resume = () => {
      rig.session().runner.resume();
      return rig.clock.advance(3000);
    };
    await rig.clock.advanceThrough(agree(await rig.checkMission()));
    await rig.clock.advance(500);
    if (when !== 'as it drives') rig.session().runner.pause();
    await rig.clock.advance(100);
    if (when === 'while the app is closed') await rig.restart(1000);
    await rig.showMap(REMAPPED);
    const before = rig.simulator.pose();
    if (when !== 'as it drives') await resume();
    expect(state()).toMatchObject({ pause: { reason: 'otherMap' }, attempt: null, index: 0 });
    expect(rig.simulator.pose()).toEqual(before);

    const { runner } = rig.session();
    runner.resume(null, runner.resumeQuestion()!.consent);
    await rig.clock.advance(3000);
    expect(state().status).toBe('running');
    expect(rig.simulator.pose()).not.toEqual(before);
  },
);

test.each(['a duplicate', 'a robot that got a copy of the mission'])(
  'places know their map on %s',
  async (kind) => {
    const rig = await placesRig();
    const { storage, profile } = rig.session();
    let other = { ...profile, id: 'other', name: 'Other' };
    if (kind === 'a duplicate') other = await duplicateProfile(storage, profile);
    else {
      await saveProfile(storage.db, other);
      await copyMission(storage, (await listMissions(storage.db, profile.id))[0]!.id, other.id);
    }
    await rig.showMap(REMAPPED);
    await rig.clock.advanceThrough(rig.sessions.switchTo(other));
    await rig.untilConnected();
    await rig.clock.advance(3000);
    expect([rig.session().profile.id, await rig.strayLabels()]).toEqual([
      other.id,
      ['Dock', 'Pump'],
    ]);
  },
);

test('a map that grows is the same map, and so is one that comes back', async () => {
  const rig = await placesRig(hallGrid(undefined, 2.5));
  await rig.showMap(HALL);
  expect(await rig.strayLabels()).toEqual([]);
  await rig.showMap(REMAPPED);
  expect(await rig.strayLabels()).toEqual(['Dock', 'Pump', 'Valve']);
  await rig.showMap(HALL);
  expect(await rig.strayLabels()).toEqual([]);
});

test('a route is not sound with a waypoint in a pillar, with no place, or from another map', async () => {
  const rig = await placesRig();
  const check = (pose: Pose2D | null) => {
    const draft = { steps: [aStep('waypoint', { label: 'Pump', pose })], loop: false };
    return rig.clock.advanceThrough(checkRoute(rig.session(), draft, async () => undefined));
  };
  const refusal = { isSound: false, words: 'Not placed on this map: Pump' };
  const pump = onShownMap(rig.session(), PUMP);
  expect(await check(pump)).toMatchObject({ isSound: true });
  expect(await check({ ...PUMP, frame: 'odom' })).toEqual(refusal);
  expect(await check(aPose(-3.5, 2))).toEqual({ isSound: false, words: 'In a wall: Pump' });
  expect(await check(null)).toEqual({ isSound: false, words: 'No place yet: Pump' });
  await rig.showMap(REMAPPED);
  expect(await check(pump)).toEqual(refusal);
});

test('two landmarks move every old place and its photos, and no newer one; Undo is exact', async () => {
  const rig = await placesRig();
  const { db } = rig.sessions.storage;
  const before = await rig.poses();
  await rig.showMap(REMAPPED);
  const newer = await saveBookmark(
    db,
    aBookmark({ id: 'newer', label: 'Door', pose: onShownMap(rig.session(), aPose(1, 1)) }),
  );
  await rig.clock.advance(100);
  const [strays] = await rig.strays();
  const old = await rig.clock.advanceThrough(
    findKnownGrid(rig.sessions.storage, aProfile().id, strays!.madeOn!),
  );
  expect(haveSameCells(old!.cells, HALL.cells)).toBe(true);

  const [first, second] = [aPose(-4, -2.5), aPose(4, 2.5)];
  const match = matchLandmarks([first, second], [shifted(first, REMAP), shifted(second, REMAP)]);
  if (match.kind === 'refused') throw new Error(match.message);
  const checkUndo = await agree(checkBringPlaces(rig.session(), strays!, match.shift));
  const after = await rig.poses();
  expect(after[0]).toEqual(
    near(
      aPose(1 - 2 * Math.cos(0.6) + Math.sin(0.6), -0.5 - 2 * Math.sin(0.6) - Math.cos(0.6), 1.6),
    ),
  );
  expect(after).toEqual(before.map((pose) => near(shifted(pose, REMAP))));
  expect((await listBookmarks(db, aProfile().id))[1]).toEqual(newer);
  expect([await rig.mapWarnings(), await rig.strayLabels()]).toEqual([[], []]);

  await agree(checkBringPlaces(rig.session(), strays!, match.shift));
  expect(await rig.poses()).toEqual(after);
  await agree(checkUndo());
  await rig.clock.advance(100);
  expect(await rig.poses()).toEqual([...before.slice(0, -2), near(PUMP), near(PHOTO_POSE)]);
  expect([await rig.strayLabels(), rig.simulator.log.goals]).toEqual([
    ['Dock', 'Pump', 'Valve'],
    [],
  ]);
});

test('a wrong confirmation is mended by a move, which leaves newer places alone', async () => {
  const rig = await placesRig();
  const before = await rig.poses();
  await rig.showMap(REMAPPED);
  await agree(checkBringPlaces(rig.session(), (await rig.strays())[0]!, null));
  const door = aBookmark({ id: 'door', label: 'Door', pose: onShownMap(rig.session(), PUMP) });
  await saveBookmark(rig.sessions.storage.db, door);
  await rig.restart(1000);
  await rig.untilConnected();

  const [confirmed, own] = await groupsOf(rig.session());
  expect([confirmed!.kind, confirmed!.madeOn]).toEqual(['confirmed', before[0]!.mapId]);
  await agree(checkBringPlaces(rig.session(), confirmed!, REMAP));
  expect(await rig.poses()).toEqual(before.map((pose) => near(shifted(pose, REMAP))));
  expect(own!.places).toEqual([{ label: 'Door', pose: door.pose }]);
  expect((await listBookmarks(rig.sessions.storage.db, aProfile().id))[1]).toEqual(door);
});

test('a run knows the map that it was driven on, which is kept when another comes', async () => {
  const rig = await placesRig();
  await rig.clock.advanceThrough(agree(await rig.checkMission()));
  const { id } = rig.session().runner.run.getState()!.plan;
  rig.session().runner.abort();
  await rig.showMap(slid(HALL, 2, 90));
  const { storage } = rig.sessions;
  const { plan } = (await readRun(storage.db, id))!;
  expect(rig.session().maps.identity.getState().isOther(plan.mapId)).toBe(true);
  const own = await rig.clock.advanceThrough(findKnownGrid(storage, plan.profileId, plan.mapId!));
  expect(own?.origin).toEqual(HALL.origin);
});

test('a map that has slid by 0.3 m is another map', async () => {
  const rig = await placesRig();
  await rig.showMap(slid(HALL, 0.3, 90));
  expect(await rig.strayLabels()).toEqual(['Dock', 'Pump', 'Valve']);
});

test('a place from another map stays so when only its heading is changed', async () => {
  const rig = await placesRig();
  const { db } = rig.sessions.storage;
  await rig.showMap(REMAPPED);
  const [dock] = await listBookmarks(db, aProfile().id);
  const pose = withFigures(dock!.pose, { ...figuresOf(dock!.pose), heading: 10 });
  await saveBookmark(db, { ...dock!, pose });
  await rig.clock.advance(1000);
  expect(await rig.mapWarnings()).toEqual(['Made on another map: Dock, Pump']);
});

test('Here, before the new map has come, is a place on the new map', async () => {
  const rig = await placesRig();
  rig.simulator.replaceWorld({ grid: REMAPPED, start: aPose() });
  await rig.restart(0);
  await rig.session().maps.settled();
  expect(rig.session().map.getState().isLive).toBe(false);
  const pose = onRobotsMap(rig.session(), aPose(1, 1));
  await saveBookmark(rig.sessions.storage.db, aBookmark({ id: 'here', label: 'Here', pose }));
  await rig.untilConnected();
  await rig.clock.advance(3000);
  expect(await rig.strayLabels()).toEqual(['Dock', 'Pump', 'Valve']);
  await rig.showMap(HALL);
  expect(await rig.strayLabels()).toEqual(['Here']);
});

test.each([
  [aPose(0.5, 0), 'further apart'],
  [aPose(0, 6), 'apart on the old map'],
])('landmarks that cannot be the same two are refused', (second, words) => {
  expect(matchLandmarks([aPose(), aPose(5, 0)], [aPose(), second])).toEqual({
    kind: 'refused',
    message: expect.stringContaining(words),
  });
});

test.each(['new', 'known'])(
  'places know their map on a device where the robot is %s',
  async (robot) => {
    const rig = await placesRig();
    const zip = await rig.clock.advanceThrough(bytesOf(backupOf(rig.sessions, aProfile())));
    const other = await sessionRig({ world: { grid: REMAPPED, start: aPose() } });
    await other.clock.advanceThrough(other.sessions.switchTo(null));
    if (robot === 'new') await deleteProfile(other.sessions.storage, aProfile().id);
    await other.clock.advanceThrough(importRobotFile(other.sessions, picked(zip)));
    await other.clock.advanceThrough(other.sessions.switchTo(aProfile()));
    await other.untilConnected();
    await other.clock.advance(1000);
    expect(await groupsOf(other.session())).toMatchObject([
      { kind: 'stray', places: [{ label: 'Dock' }, { label: 'Pump' }] },
    ]);
  },
);

test('the question before a deletion names the drafts and the schedule that it bears on', async () => {
  const rig = await placesRig();
  const { db } = rig.sessions.storage;
  const [mission] = await listMissions(db, aProfile().id);
  const [dock] = await listBookmarks(db, aProfile().id);
  const draft = JSON.stringify({
    draft: { ...mission, name: 'Night' },
    base: { ...mission, steps: [] },
  });
  await writeDraft(db, { ...mission!, id: 'unsaved' }, draft);
  await saveSchedule(
    db,
    mission!.id,
    scheduleSchema.parse({ startTime: '22:00', weekdays: [1], everyUnit: 'hours', endTime: '' }),
  );
  expect(await checkDeleteBookmark(rig.session(), dock!)).toMatchObject({
    questions: [{ message: expect.stringContaining('“Patrol”, the draft of “Night”') }],
  });
  expect(await checkDeleteMission(rig.session(), mission!)).toMatchObject({
    questions: [{ message: expect.stringMatching(/unsaved draft.*schedule is deleted/) }],
  });
});

test('a damaged robot, bookmark and map can be deleted, and nothing else goes', async () => {
  const rig = await placesRig();
  const { storage } = rig.sessions;
  const { db } = storage;
  const { id } = aProfile();
  await saveProfile(db, aProfile({ id: 'other', name: 'Other' }));
  await rig.clock.advanceThrough(saveMap(storage, id, 'Hall', HALL));
  await db.write([], async (sql) => {
    await sql.run(`UPDATE profiles SET settings = '{' WHERE id = 'other'`);
    await sql.run(`UPDATE bookmarks SET pose = '{'`);
    await sql.run(`UPDATE maps SET origin = '{'`);
  });
  await Promise.all([listProfiles(db), listBookmarks(db, id), listMaps(db, id)]);
  await agree(checkDeleteDamaged(storage, damagedRecords.getState()));
  const query = 'SELECT id FROM profiles UNION SELECT id FROM bookmarks UNION SELECT id FROM maps';
  expect(await db.all(query)).toEqual([{ id }]);
  const mission = await findMission(db, aMission([]).id);
  expect(mission!.steps[0]).toMatchObject({ bookmarkId: null, pose: DOCK });
});

test('what has been mended since it was found damaged is not deleted', async () => {
  const rig = await placesRig();
  const { storage } = rig.sessions;
  const map = await rig.clock.advanceThrough(saveMap(storage, aProfile().id, 'Hall', HALL));
  const before = await rig.poses();
  const found = [
    { kind: 'robot', id: aProfile().id },
    { kind: 'bookmark', id: aBookmark().id },
    { kind: 'map', id: map.id },
  ];
  await agree(checkDeleteDamaged(storage, found));
  expect([await rig.poses(), await listMaps(storage.db, aProfile().id)]).toEqual([before, [map]]);
});
