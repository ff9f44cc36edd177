/* Where the sync meets what was taught on a phone: dials, choices and the photos that they need. */
import { expect, test } from 'vitest';

import { archiveFile } from '@/lib/backup/writeArchive';
import { storePhoto } from '@/lib/capture/photoStore';
import { findMission, putMission } from '@/lib/db/missions';
import { findCaptureReference, findPhoto, listRunPhotos } from '@/lib/db/photos';
import { saveProfile } from '@/lib/db/profiles';
import { listMissingTaughtPhotos } from '@/lib/merge/recordFiles';
import { readNeedsAttention } from '@/lib/mission/findings/needsAttention';
import { deleteProfile } from '@/lib/session/deleteProfile';
import { checkDeleteRuns } from '@/lib/session/gallery';
import { wholeRun } from '@/lib/session/missions';
import { joinRunner } from '@/lib/session/onboard/join';
import { tapsOn } from '@/lib/sim/picture/dial';
import { Renderer } from '@/lib/sim/picture/render';
import { createGaugeHall, poseFacing } from '@/lib/sim/world/gaugeHall';
import { Terrain } from '@/lib/sim/world/terrain';
import { aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { bytesOf } from '@test/support/exports';
import { onboardRig } from '@test/support/onboardRig';
import { aPhoto } from '@test/support/photos';
import { agree } from '@test/support/sessionRig';
import { takeZip } from '@test/support/swapping';

const ROBOT = 'robot-of-a';

async function withMission(steps, options = {}) {
  const rig = await onboardRig(options);
  const ann = await rig.joinedPhone('a');
  const mission = aMission(steps, { profileId: ROBOT });
  const save = (changes = {}) =>
    ann.stored.db.write(['missions'], (sql) => putMission(sql, { ...mission, ...changes }));
  await save();
  async function start() {
    const checked = ann.session().runs.checkRun(() => wholeRun(ann.session(), mission.id));
    await rig.clock.advanceThrough(checked.then(agree));
    await rig.clock.advanceUntil(() => rig.runner.view()?.outline.summary.endedAt === null);
    return rig.runner.view().outline.summary.id;
  }
  const untilEnded = () =>
    rig.clock.advanceUntil(() => rig.runner.view()?.outline.summary.endedAt, 600_000);
  return { ...rig, ann, mission, save, start, untilEnded };
}

test('an edit reaches the robot though another robot was deleted before it', async () => {
  const { clock, runner, ann, mission, save } = await withMission([aStep('capture')]);
  await ann.inStep();
  await saveProfile(ann.stored.db, aProfile({ id: 'other', name: 'Other' }));
  await ann.inStep();
  runner.kill();
  await clock.advance(6000);
  await deleteProfile(ann.stored, 'other');
  await save({ name: 'Edited' });
  await runner.reopen();
  await ann.inStep();
  expect((await findMission(runner.stored.db, mission.id)).name).toBe('Edited');
});

test('the states that were confirmed before joining reach the robot with their files', async () => {
  const { clock, runner, phone } = await onboardRig();
  const ann = await phone('a');
  const confirmed = { profileId: ROBOT, kind: 'step', stepId: 'lever', reading: 'Open' } as const;
  const filePath = `profiles/${ROBOT}/photos/open.jpg`;
  const photo = aPhoto({ ...confirmed, id: 'open', filePath, byteCount: 4 });
  await storePhoto(ann.stored, photo, Buffer.from('open'));
  await clock.advanceThrough(ann.session().runnerLink.join());
  await clock.advance(3000);
  await ann.inStep();
  expect(await findPhoto(runner.stored.db, 'open')).toMatchObject({ reading: 'Open' });
  expect(await listMissingTaughtPhotos(runner.stored, ROBOT)).toEqual([]);
});

test('a run that is under way on the robot cannot be deleted on a phone', async () => {
  const steps = [aStep('capture'), aStep('waypoint', { pose: aPose(-4, 0) })];
  const { clock, runner, ann, start, untilEnded } = await withMission(steps);
  const runId = await start();
  await clock.advanceUntil(() => runner.view().outline.summary.currentStep === 1);
  await ann.inStep();
  expect(await checkDeleteRuns(ann.session(), [runId])).toMatchObject({ kind: 'refused' });
  await untilEnded();
  await ann.inStep();
  expect(await checkDeleteRuns(ann.session(), [runId])).toMatchObject({ kind: 'ready' });
});

test('deleting a run says that the robot and other phones lose it too', async () => {
  const { ann, start, untilEnded } = await withMission([aStep('capture')]);
  const runId = await start();
  await untilEnded();
  await ann.inStep();
  const { questions } = await checkDeleteRuns(ann.session(), [runId]);
  expect(questions[0].message).toContain('the robot and other phones');
});

test('a phone that had the robot at an old address keeps the one that it joined by', async () => {
  const { clock, ann, phone } = await withMission([aStep('capture')]);
  await ann.inStep();
  const bob = await phone('b');
  const file = archiveFile(ann.stored, 'robot', { profileId: ROBOT, extent: 'setup' });
  await takeZip(bob.stored, await clock.advanceThrough(bytesOf(file)));
  await clock.advanceThrough(joinRunner(bob.session()));
  await clock.advanceUntil(() => bob.session()?.profile.id === ROBOT);
  expect(bob.session().profile.host).toBe('b.local');
});

test('a reference that was still on its way to the robot is asked for again', async () => {
  const { runner, ann, save, joinedPhone } = await withMission([aStep('capture')]);
  const filePath = `profiles/${ROBOT}/photos/pump.jpg`;
  const photo = aPhoto({ profileId: ROBOT, kind: 'reference', id: 'pump', filePath, byteCount: 4 });
  await storePhoto(ann.stored, photo, Buffer.from('pump'));
  await ann.inStep();
  await runner.stored.files.remove(filePath);
  const bob = await joinedPhone('b');
  await runner.stored.files.write(filePath, Buffer.from('pump'));
  await save({ name: 'Edited' });
  for (const phone of [ann, bob]) await phone.inStep();
  expect(await listMissingTaughtPhotos(bob.stored, ROBOT)).toEqual([]);
});

test('a dial that one phone teaches is read by the robot, and late by another phone', async () => {
  const hall = createGaugeHall(1);
  const [gauge] = hall.gauges;
  const steps = [aStep('waypoint', { pose: poseFacing(gauge) }), aStep('capture')];
  const options = { cameraWidth: 320, speedMps: 2, needleWander: 0, stopsExactly: true };
  const rig = await withMission(steps, { world: hall, ...options });
  const { clock, simulator, ann, start, untilEnded } = rig;
  const box = new Renderer(new Terrain(hall), 320).boxOf(poseFacing(gauge), gauge);
  async function round() {
    const runId = await start();
    await untilEnded();
    await ann.inStep();
    return (await listRunPhotos(ann.stored.db, runId)).at(-1);
  }
  /** With a scale that ends at `top`. */
  async function teach(photo, top: number) {
    const { hub, marks } = tapsOn(box);
    const scaled = marks.map((mark) => ({ ...mark, value: (mark.value * top) / 10 }));
    const dial = { hub, marks: scaled, value: top * gauge.reading };
    const limits = { unit: 'bar', low: null, high: 0.7 * top };
    const { subjects } = ann.session().photographer;
    await clock.advanceThrough(subjects.mark(photo, box, { dial, limits }));
  }
  const earlier = await round();
  const lateValueOn = async ({ stored }) =>
    (await findPhoto(stored.db, earlier.id)).answer?.outcome.value;

  await teach(earlier, 100);
  await ann.inStep();
  const bob = await rig.phone('b');
  await clock.advanceThrough(joinRunner(bob.session()));
  await clock.advance(3000);
  await bob.inStep();
  expect(await lateValueOn(bob)).toBeCloseTo(100 * gauge.reading, -1);

  await teach(await findCaptureReference(ann.stored.db, ROBOT, earlier.stepId), 10);
  for (const phone of [ann, bob, bob]) await phone.inStep();
  expect(await lateValueOn(bob)).toBeCloseTo(10 * gauge.reading, 0);

  simulator.replaceWorld({ ...hall, gauges: [{ ...gauge, reading: 0.78 }] });
  await round();
  expect((await readNeedsAttention(ann.stored, ROBOT, 10)).listed).toMatchObject([
    { finding: { code: 'outOfLimits', reading: { reader: 'app' } } },
  ]);

  // A photo whose file was not here when its turn came is read once it is opened.
  await ann.stored.files.remove(earlier.filePath);
  await teach(await findCaptureReference(ann.stored.db, ROBOT, earlier.stepId), 100);
  await clock.advance(1000);
  await clock.advanceThrough(ann.session().sync.fetchPhoto(earlier.id));
  await ann.inStep();
  expect(await lateValueOn(ann)).toBeCloseTo(100 * gauge.reading, -1);
}, 120_000);
