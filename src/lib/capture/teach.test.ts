import { expect, it } from 'vitest';

import { findMission } from '@/lib/db/missions';
import { findCaptureReference, findWaypointReference } from '@/lib/db/photos';
import { aMission, aPose, aStep } from '@test/support/builders';
import { GREY_JPEG, madeAtOf } from '@test/support/cameraBridge';
import { TOPIC } from '@test/support/cameraRig';
import { photoRig } from '@test/support/photoRig';
import { saveMission } from '@test/support/storage';

import { type TeachSession, markTaughtPose, nextName, teachWaypoint } from './teach';

const round: TeachSession = { mission: { id: 'mission', name: 'Night round' }, waypoint: null };

async function teachingRig(topic = TOPIC) {
  const rig = await photoRig();
  rig.camera.watch(topic);
  await rig.clock.advance(1050);
  async function teach(label: string, teachSession = round, spot = markTaughtPose(rig, topic)!) {
    const { waypoint, references } = await teachWaypoint(rig, teachSession, label, spot);
    return { waypoint, photoProblem: (await rig.clock.advanceThrough(references)).problem };
  }
  const mission = async () => (await findMission(rig.storage.db, 'mission'))!;
  const reference = async (id: string) =>
    (await findWaypointReference(rig.storage.db, 'profile', id))!;
  const madeAt = async (id: string) =>
    madeAtOf(await rig.storage.files.read((await reference(id)).filePath));
  return { ...rig, teach, mission, reference, madeAt };
}

it('creates the mission, and appends a waypoint and a capture for each name', async () => {
  const { teach, standAt, mission, reference } = await teachingRig();
  await teach('Pompe n°3 / 泵');
  standAt(aPose(2, 1, 0.5));
  const { waypoint, photoProblem } = await teach('=1+1');
  expect(await mission()).toMatchObject({
    name: 'Night round',
    steps: [
      {
        type: 'waypoint',
        label: 'Pompe n°3 / 泵',
        retries: 1,
        facesSubject: true,
        onFailure: 'skipWithSteps',
      },
      { type: 'capture', target: '', settleSec: 1, onFailure: 'skip' },
      { id: waypoint.id, label: '=1+1', pose: aPose(2, 1, 0.5) },
      { type: 'capture' },
    ],
  });
  expect([waypoint.number, photoProblem]).toEqual([2, null]);
  expect(await reference(waypoint.id)).toMatchObject({ missionId: 'mission', waypoint });
});

it('keeps the pose and frame of the tap, and the topic in view', async () => {
  const rig = await teachingRig('/rear');
  const spot = markTaughtPose(rig, '/rear')!;
  rig.standAt(aPose(9, 9));
  await rig.clock.advance(5000);
  const { waypoint } = await rig.teach('Valve', round, spot);
  expect((await rig.mission()).steps).toMatchObject([{ pose: aPose() }, { target: '/rear' }]);
  expect(await rig.madeAt(waypoint.id)).toBe(1000);
});

it('waits for a fresh reference where the picture in view is old', async () => {
  const { bridge, clock, teach, madeAt } = await teachingRig();
  bridge.lagMs = 3000;
  await clock.advance(5000);
  const tappedAtMs = clock.uptimeMs();
  expect(await madeAt((await teach('Gauge')).waypoint.id)).toBeGreaterThan(tappedAtMs);
});

it('never takes a frame from before the robot stopped as the reference', async () => {
  const { bridge, clock, teach, madeAt } = await teachingRig();
  bridge.lagMs = 1500;
  await clock.advance(5000);
  const tappedAtMs = clock.uptimeMs();
  expect(await madeAt((await teach('Gauge')).waypoint.id)).toBeGreaterThan(tappedAtMs);
});

it('passes over a young frame that was made while the robot still rolled', async () => {
  const { bridge, clock, standAt, teach, madeAt } = await teachingRig();
  bridge.lagMs = 200;
  await clock.advance(1000);
  standAt(aPose(0.1, 0));
  const stoppedAtMs = clock.uptimeMs();
  expect(await madeAt((await teach('Gauge')).waypoint.id)).toBeGreaterThan(stoppedAtMs);
});

it('marks a reference whose age cannot be told', async () => {
  const { robotClock, teach, reference } = await teachingRig();
  robotClock.read = () => null;
  const { flags } = await reference((await teach('Gauge')).waypoint.id);
  expect(flags).toEqual(['freshnessUnverified']);
});

it('marks a reference that came only after the robot had been driven on', async () => {
  const rig = await teachingRig();
  rig.bridge.isRunning = false;
  await rig.clock.advance(6000);
  const spot = markTaughtPose(rig, TOPIC)!;
  rig.standAt(aPose(3, 0));
  rig.clock.after(3000, () => (rig.bridge.isRunning = true));
  const { waypoint } = await rig.teach('Gauge', round, spot);
  expect(await rig.reference(waypoint.id)).toMatchObject({
    waypoint: { taughtPose: aPose() },
    flags: ['offPose'],
  });
});

it('teaches the waypoint without a camera, and says what it lacks', async () => {
  const { bridge, clock, teach, mission, photos } = await teachingRig();
  bridge.isRunning = false;
  await clock.advance(6000);
  expect((await teach('Gauge')).photoProblem).toBe(`No image on ${TOPIC}`);
  expect([(await mission()).steps.length, await photos()]).toEqual([2, []]);
});

it('has no spot to teach where the robot is not localized', async () => {
  const rig = await teachingRig();
  rig.estimate.set({ kind: 'notLocalized', reason: '', lastPose: aPose() });
  expect(markTaughtPose(rig, TOPIC)).toBeNull();
});

it('re-teaching moves a waypoint off its bookmark, and keeps its id, steps and photos', async () => {
  const { storage, teach, standAt, clock, mission, reference, photos } = await teachingRig();
  const pump = aStep('waypoint', { label: 'Pump', bookmarkId: 'pump', retries: 2 });
  const steps = [aStep('waypoint'), pump, aStep('wait')];
  await saveMission(storage.db, aMission(steps));
  const again = { ...round, waypoint: pump };
  await teach('Pump', again);
  standAt(aPose(5, 5));
  await clock.advance(1000);
  expect((await teach('Pump 3', again)).waypoint).toMatchObject({ id: pump.id, number: 2 });
  const moved = { ...pump, label: 'Pump 3', pose: aPose(5, 5), bookmarkId: null };
  expect((await mission()).steps).toEqual([steps[0], moved, steps[2]]);
  expect((await reference(pump.id)).pose).toEqual(aPose(5, 5));
  expect(await photos()).toHaveLength(2);
});

it('refuses a waypoint that has been deleted, and one past 2,000 steps', async () => {
  const { storage, teach, mission, photos } = await teachingRig();
  await saveMission(storage.db, aMission(Array.from({ length: 1998 }, () => aStep('wait'))));
  const gone = { ...round, waypoint: aStep('waypoint') };
  await expect(teach('Gone', gone)).rejects.toThrow('no longer in “Patrol”');
  await teach('Last');
  await expect(teach('One too many')).rejects.toThrow('2,000 steps at most');
  expect([(await mission()).steps.length, (await photos()).length]).toEqual([2000, 1]);
});

it('re-teaching takes each capture’s reference from its own camera, whichever is in view', async () => {
  const rig = await teachingRig();
  const pump = aStep('waypoint', { label: 'Pump' });
  const captures = ['/rear', '/side', '/rear'].map((target) =>
    aStep('capture', { target, label: target }),
  );
  await saveMission(rig.storage.db, aMission([pump, ...captures]));
  await rig.teach('Pump', { ...round, waypoint: pump }, markTaughtPose(rig, TOPIC, captures)!);
  const references = captures.map(({ id }) => findCaptureReference(rig.storage.db, 'profile', id));
  expect(await Promise.all(references)).toMatchObject([
    { topic: '/rear', stepLabel: '/rear' },
    { topic: '/side', stepLabel: '/side' },
    null,
  ]);
});

it.each([
  [[], 'Waypoint 1'],
  [['PI-103'], 'PI-104'],
  [['Bay 2 gauge 09'], 'Bay 2 gauge 10'],
  [['TI-007A'], 'TI-008A'],
  [['PI-104', 'PI-103'], 'PI-105'],
  [['PI-103', 'Boiler'], 'Waypoint 3'],
  [['泵 99'], '泵 100'],
])('after %j it offers %s', (names, name) => {
  expect(nextName(names)).toBe(name);
});

it('keeps no reference from a frozen camera, and says why', async () => {
  const { bridge, clock, teach, standAt, reference } = await teachingRig();
  bridge.pictureOf = () => GREY_JPEG;
  await clock.advance(1000);
  await teach('Pump');
  standAt(aPose(3, 0));
  await clock.advance(1000);
  const { waypoint, photoProblem } = await teach('Tank');
  expect([await reference(waypoint.id), photoProblem]).toEqual([
    null,
    expect.stringMatching(/frozen/),
  ]);
});

it('keeps no reference from a dark camera, and says why', async () => {
  const rig = await teachingRig();
  const assessment = { flags: ['dark'], subjectBox: null, isSearched: false };
  rig.photographer.subjects.assess = async () => assessment;
  const { waypoint, photoProblem } = await rig.teach('Pump');
  expect([await rig.reference(waypoint.id), photoProblem]).toEqual([
    null,
    'The picture is too dark',
  ]);
});
