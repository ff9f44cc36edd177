import { expect, test } from 'vitest';

import { formatTimeOfDay } from '@/lib/base/text';
import { deleteMission, findMission, putMission } from '@/lib/db/missions';
import { savePhotoReview } from '@/lib/db/photos';
import { listProfiles, saveProfile } from '@/lib/db/profiles';
import { listRuns } from '@/lib/db/runs';
import { listMissingFiles } from '@/lib/merge/recordFiles';
import { stampChanges } from '@/lib/merge/stampChanges';
import { NO_REVIEW } from '@/lib/model/photo';
import { statusWords } from '@/lib/model/runSummary';
import { NEW_SCHEDULE } from '@/lib/model/schedule';
import { wholeRun } from '@/lib/session/missions';
import { joinRunner } from '@/lib/session/onboard/join';
import { seededRandom } from '@/lib/sim/random';
import { aMission, aPose, aStep } from '@test/support/builders';
import { onboardRig } from '@test/support/onboardRig';
import { agree } from '@test/support/sessionRig';
import { seedOr, sized } from '@test/support/sizes';
import { recordsOn } from '@test/support/swapping';

const ROBOT = 'robot-of-a';
const HOUR_MS = 3_600_000;
const stop = (x: number) => [aStep('waypoint', { pose: aPose(x, 0) }), aStep('capture')];

async function taught(steps = [...stop(1), ...stop(-1)], options = {}) {
  const rig = await onboardRig(options);
  const ann = await rig.joinedPhone('a');
  const mission = aMission(steps, { profileId: ROBOT });
  const save = (by: typeof ann, changes = {}) =>
    by.stored.db.write(['missions'], async (sql) =>
      putMission(sql, { ...((await findMission(sql, mission.id)) ?? mission), ...changes }),
    );
  await save(ann);
  const run = (by = ann) =>
    rig.clock.advanceThrough(
      by
        .session()
        .runs.checkRun(() => wholeRun(by.session(), mission.id))
        .then(agree),
    );
  const untilEnded = () =>
    rig.clock.advanceUntil(() => rig.runner.view()?.outline.summary.endedAt, HOUR_MS);
  return { ...rig, ann, mission, save, run, untilEnded };
}

type Computer = Awaited<ReturnType<typeof taught>>['ann'];

const photoIds = async ({ stored }: Computer) =>
  (await stored.db.all<{ id: string }>('SELECT id FROM photos ORDER BY taken_at')).map(
    ({ id }) => id,
  );
const lacking = ({ stored }: Computer) => listMissingFiles(stored, ROBOT, 'photo', 10_000);
const runWords = async ({ stored }: Computer) =>
  (await listRuns(stored.db, { profileId: ROBOT }, 1000)).map(statusWords);

/** Each has its own address, and its own paths. */
async function recordsOf({ stored }: Computer) {
  const { profiles, photos, ...others } = await recordsOn(stored);
  const unaddressed = profiles.map(({ id, settings }) => ({
    id,
    ...JSON.parse(settings),
    host: '',
  }));
  return {
    ...others,
    profiles: unaddressed,
    photos: photos.map((photo) => ({ ...photo, thumbnail_path: '' })),
  };
}

test('photos come as they are taken, and a phone that was away gets the round on return', async () => {
  const { clock, runner, ann, run, untilEnded } = await taught([
    ...stop(1),
    ...stop(-4),
    ...stop(0),
  ]);
  await run();
  await clock.advanceUntil(() => runner.view()!.outline.summary.currentStep === 2);
  await clock.advance(2000);
  expect([(await photoIds(ann)).length, await lacking(ann)]).toEqual([1, []]);
  expect(await runWords(ann)).toEqual(['On the robot']);
  ann.kill();
  await untilEnded();
  await ann.reopen();
  await ann.inStep();
  expect([await runWords(ann), await lacking(ann)]).toEqual([['Succeeded'], []]);
  expect(await recordsOf(ann)).toEqual(await recordsOf(runner));
});

test('a second phone gets it all by its own address, and reviews and settings go round', async () => {
  const { runner, ann, run, untilEnded, joinedPhone } = await taught();
  await run();
  await untilEnded();
  const bob = await joinedPhone('b');
  expect(await listProfiles(bob.stored.db)).toMatchObject([{ id: ROBOT, host: 'b.local' }]);
  expect([await runWords(bob), await lacking(bob)]).toEqual([['Succeeded'], []]);
  const [first, second] = await photoIds(bob);
  await savePhotoReview(ann.stored.db, first, { ...NO_REVIEW, note: 'Drips' });
  await savePhotoReview(bob.stored.db, second, { ...NO_REVIEW, note: 'Dry' });
  await saveProfile(bob.stored.db, {
    ...bob.session().profile,
    host: 'elsewhere',
    lowBatteryPercent: 40,
  });
  for (const phone of [bob, ann, bob]) await phone.inStep();
  expect([ann, runner].map((each) => each.session().profile)).toMatchObject([
    { host: 'a.local', lowBatteryPercent: 40 },
    { host: '127.0.0.1', lowBatteryPercent: 40 },
  ]);
  expect((await recordsOf(runner)).photos.map(({ note }) => note).sort()).toEqual(['Drips', 'Dry']);
  for (const phone of [ann, bob]) expect(await recordsOf(phone)).toEqual(await recordsOf(runner));
  expect(bob.sent.join()).not.toContain('elsewhere');
});

test('a second phone keeps the robot that it had, where that holds anything', async () => {
  const { clock, phone } = await taught();
  await clock.advance(2000);
  const bob = await phone('b');
  const own = aMission(stop(2), { id: 'own', profileId: 'robot-of-b' });
  await bob.stored.db.write(['missions'], (sql) => putMission(sql, own));
  await clock.advanceThrough(joinRunner(bob.session()));
  await clock.advanceUntil(() => bob.session().profile.id === ROBOT);
  expect(await findMission(bob.stored.db, 'own')).toMatchObject(own);
  expect(new Set((await listProfiles(bob.stored.db)).map(({ name }) => name)).size).toBe(2);
});

test('an edit that cannot be sent is said, and goes when the runner is back', async () => {
  const { clock, runner, ann, mission, save } = await taught();
  await ann.inStep();
  runner.kill();
  await clock.advance(6000);
  const unsent = () => ann.session().sync.unsentMissionIds.getState();
  expect(unsent()).toEqual([]);
  await save(ann, { name: 'Edited' });
  await clock.advance(1000);
  expect(unsent()).toEqual([mission.id]);
  await runner.reopen();
  await ann.inStep();
  await clock.advance(1000);
  expect([unsent(), (await findMission(runner.stored.db, mission.id))!.name]).toEqual([
    [],
    'Edited',
  ]);
});

test('a schedule stays armed on the robot through new settings, and starts once', async () => {
  const { clock, runner, ann, mission, untilEnded } = await taught(stop(1));
  const schedule = { ...NEW_SCHEDULE, startTime: formatTimeOfDay(clock.now() + 90_000) };
  await clock.advanceThrough(ann.session().runs.checkArm(mission.id, schedule).then(agree));
  await saveProfile(ann.stored.db, { ...ann.session().profile, lowBatteryPercent: 40 });
  await ann.inStep();
  expect(runner.session().profile.lowBatteryPercent).toBe(40);
  await untilEnded();
  await ann.inStep();
  expect(await runWords(ann)).toEqual(['Succeeded']);
});

test('an edit made without knowing of a schedule leaves it armed, and deleting the mission ends it', async () => {
  const { clock, runner, ann, mission, save, joinedPhone } = await taught(stop(1));
  await ann.inStep();
  const bob = await joinedPhone('b');
  bob.kill();
  await clock.advanceThrough(ann.session().runs.checkArm(mission.id, NEW_SCHEDULE).then(agree));
  const armed = () => runner.session().runs.schedules.getState();
  const before = armed();
  for (const name of ['Edited', 'Edited again']) {
    await save(bob, { name });
    await stampChanges(bob.stored.db);
  }
  await bob.reopen();
  await bob.inStep();
  expect((await findMission(runner.stored.db, mission.id))!.name).toBe('Edited again');
  expect([armed(), before[0].nextAt]).toEqual([before, expect.any(Number)]);
  await deleteMission(bob.stored.db, mission.id);
  await bob.inStep();
  expect(armed()).toEqual([]);
});

test('only photos that a phone has stored are pruned, and no phone loses them', async () => {
  const { runner, ann, run, untilEnded } = await taught();
  await run();
  ann.kill();
  await untilEnded();
  expect([await runner.prune!(0), await lacking(runner)]).toEqual([false, []]);
  await ann.reopen();
  await ann.inStep();
  expect([await runner.prune!(0), (await lacking(runner)).length]).toEqual([true, 2]);
  await ann.inStep();
  expect([(await photoIds(ann)).length, await lacking(ann)]).toEqual([2, []]);
});

test('at 5 Mbit/s, 40 photos of 200 KB take under 30 s, and hold up no Stop', async () => {
  const { clock, simulator, runner, ann, run, untilEnded } = await taught(
    Array.from({ length: 40 }, () => aStep('capture', { settleSec: 0 })),
  );
  await run();
  ann.kill();
  await untilEnded();
  await clock.advance(2000);
  for (const { path } of await runner.stored.db.all<{ path: string }>(
    'SELECT file_path AS path FROM photos',
  ))
    await runner.stored.files.write(path, new Uint8Array(200_000).fill(7));
  runner.stored.sqlite.run('UPDATE photos SET byte_count = 200000');
  await runner.stored.db.write(['photos'], async () => {});
  simulator.settings.bandwidthMbit = 5;
  await ann.reopen();
  await clock.advanceUntil(() => ann.standing() === 'joined');
  const heardMs = clock.uptimeMs();
  await clock.advance(3000);
  expect(await runWords(ann)).toEqual(['Succeeded']);
  ann.session().robot.motion.stop();
  const sentCount = simulator.log.velocities.length;
  await clock.advanceUntil(() => simulator.log.velocities.length > sentCount, 150);
  await ann.inStep();
  expect(await lacking(ann)).toEqual([]);
  expect(clock.uptimeMs() - heardMs).toBeLessThan(30_000);
});

test('hourly rounds, with phones that come and go and with kills, account for every start', async () => {
  const rig = await taught(stop(0.6), {
    speedMps: 3,
    turnRadps: 12,
    scanBeams: 4,
    cameraWidth: 32,
    rates: {
      tfHz: 2,
      odomHz: 2,
      poseHz: 0.1,
      scanHz: 0.1,
      feedbackHz: 0.5,
      batteryHz: 0.2,
      cameraHz: 2,
    },
  });
  const { clock, simulator, runner, ann, mission, save } = rig;
  await ann.inStep();
  const bob = await rig.joinedPhone('b');
  const schedule = { ...NEW_SCHEDULE, every: 1, startTime: formatTimeOfDay(clock.now() + 120_000) };
  await clock.advanceThrough(ann.session().runs.checkArm(mission.id, schedule).then(agree));
  const firstAt = runner.session().runs.schedules.getState()[0].nextAt!;
  const away = new Set([ann, bob]);
  for (const phone of away) phone.kill();
  const random = seededRandom(seedOr(3));
  const hours = sized(10, 168);

  for (let hour = 0; hour < hours; hour++) {
    clock.jump(firstAt + hour * HOUR_MS - 15_000 - clock.now());
    const mishap = random();
    await clock.advance(5000 + 14_000 * random());
    if (mishap < 0.2) {
      runner.kill();
      await clock.advance(2000);
      await runner.reopen();
    } else if (mishap < 0.4) simulator.dropSockets();
    for (const phone of [ann, bob].filter(() => random() < 0.4)) {
      if (!away.delete(phone)) continue;
      await phone.reopen();
      const photoId = (await photoIds(phone)).at(-1);
      if (photoId)
        await savePhotoReview(phone.stored.db, photoId, { ...NO_REVIEW, note: `${hour}` });
      if (random() < 0.3) await save(phone, { name: `Round ${hour}` });
    }
    await clock.advance(15_000);
    await clock.advanceUntil(() => runner.view()?.outline.summary.endedAt !== null, 600_000);
    for (const phone of [ann, bob].filter((each) => !away.has(each))) {
      await clock.advance(6000 * random());
      phone.kill();
      away.add(phone);
    }
  }

  for (const phone of away) await phone.reopen();
  for (const phone of [ann, bob, ann, bob]) await phone.inStep();
  const runs = await listRuns(runner.stored.db, { profileId: ROBOT }, 1000);
  expect(
    runs.map(({ startedAt }) => Math.round((startedAt - firstAt) / HOUR_MS) + 0).reverse(),
  ).toEqual(Array.from({ length: hours }, (_, hour) => hour));
  const done = runs.filter(({ status }) => status === 'succeeded');
  expect(done.length).toBeGreaterThan(hours / 2);
  expect(await photoIds(runner)).toHaveLength(done.length);
  for (const phone of [ann, bob]) {
    expect(await recordsOf(phone)).toEqual(await recordsOf(runner));
    expect(await lacking(phone)).toEqual([]);
  }
}, 0);
