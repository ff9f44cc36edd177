import { expect, test } from 'vitest';

import { listMissions } from '@/lib/db/missions';
import { listRunPhotos } from '@/lib/db/photos';
import { listProfiles } from '@/lib/db/profiles';
import { findLastRun } from '@/lib/db/runs';
import type { MissionStep } from '@/lib/model/mission';
import type { RunSummary } from '@/lib/model/runSummary';
import { createRobot } from '@/lib/robot/createRobot';
import { backupOf, importRobotFile } from '@/lib/session/backups';
import { keepBookmark } from '@/lib/session/bookmarks';
import { deleteProfile } from '@/lib/session/deleteProfile';
import { setHome } from '@/lib/session/home';
import { type FileRun, runFromFile } from '@/lib/session/unattended/runFromFile';
import { aBookmark, aMission, aPose, aProfile, aStep, aWaypoint } from '@test/support/builders';
import { bytesOf, picked } from '@test/support/exports';
import { sessionRig } from '@test/support/sessionRig';
import { saveMission } from '@test/support/storage';

const HOUR_MS = 3_600_000;

/** A phone that holds the mission, and a robot's computer that has never seen it. */
async function scene(options: Parameters<typeof sessionRig>[0] = {}, ...more: MissionStep[]) {
  const [phone, computer] = [await sessionRig(), await sessionRig(options)];
  const { x, y } = computer.simulator.pose();
  const mission = aMission([
    aStep('waypoint', { pose: aPose(x + 2, y) }),
    aStep('capture'),
    ...more,
  ]);
  await saveMission(phone.sessions.storage.db, mission);
  await computer.clock.advanceThrough(computer.sessions.switchTo(null));
  await deleteProfile(computer.sessions.storage, aProfile().id);
  const file = picked(await bytesOf(backupOf(phone.sessions, aProfile(), 'setup')));
  const archives: Buffer[] = [];
  const begin = (changes: Partial<FileRun> = {}) =>
    runFromFile(computer.sessions, {
      file,
      missionName: mission.name,
      address: {},
      accepted: [],
      signal: new AbortController().signal,
      onStart() {},
      deliver: async ({ archive }) => void archives.push(await bytesOf(archive)),
      ...changes,
    });
  const run = (changes?: Partial<FileRun>) =>
    computer.clock.advanceThrough(begin(changes), HOUR_MS);
  const midway = (action: () => unknown) => ({
    onStart: () => void computer.clock.after(1500, action),
  });
  return { ...computer, computer, phone, mission, archives, begin, run, midway };
}

test.each(['jazzy', 'minimal'] as const)(
  'on %s, the results join the same robot, and undo no edit made meanwhile',
  async (bridge) => {
    const { phone, mission, archives, run } = await scene({ bridge });
    const { db } = phone.sessions.storage;
    await saveMission(db, { ...mission, name: 'Renamed' });
    const result = await run({ address: { host: '127.0.0.1', port: 9191 } });
    expect(result).toMatchObject({
      summary: { status: 'succeeded', waypointsReached: 1 },
      faults: [],
    });

    const { text } = await importRobotFile(phone.sessions, picked(archives[0]!));
    expect(text).toBe('Lab bot: added 1 run and 1 photo');
    expect(await listProfiles(db)).toEqual([aProfile()]);
    expect(await listMissions(db, aProfile().id)).toMatchObject([{ name: 'Renamed' }]);
    expect(await listRunPhotos(db, (await findLastRun(db, mission.id))!.id)).toHaveLength(1);
  },
);

test('it runs from a backup too, night after night', async () => {
  const { phone, run, archives } = await scene();
  const file = picked(await bytesOf(backupOf(phone.sessions, aProfile())));
  for (let night = 0; night < 2; night++)
    expect(await run({ file })).toMatchObject({ summary: { status: 'succeeded' } });
  expect(archives).toHaveLength(2);
});

test('it does not start without its mission, a link, a robot at rest, or once called off', async () => {
  const { run, simulator } = await scene({ speedMps: 0.02 });
  const refusal = (words: string) => ({
    kind: 'notStarted',
    message: expect.stringContaining(words),
  });
  expect(await run({ missionName: 'Petrol' })).toEqual(
    refusal('no mission “Petrol”. It has “Patrol”'),
  );
  expect(await run({ address: { host: 'no such host' } })).toEqual(refusal('no such host: '));
  expect(await run({ signal: AbortSignal.abort() })).toEqual(refusal('called off'));
  simulator.refuseDials();
  expect(await run()).toEqual(refusal('No rosbridge answers'));
  simulator.refuseDials(false);
  expect(simulator.log.goals).toEqual([]);

  const { x, y } = simulator.pose();
  simulator.sendGoal(aPose(x + 2, y));
  expect(await run({ accepted: ['otherDriver'] })).toEqual(refusal('Someone else is driving'));
  expect(simulator.liveGoals()).toHaveLength(1);
});

test('it waits to hear a battery that reports seldom, since the robot may be on a cable', async () => {
  const { run, simulator } = await scene({ rates: { batteryHz: 0.2 } });
  simulator.setBattery({ charge: 0.9, isCharging: true });
  for (let night = 0; night < 3; night++)
    expect(await run()).toMatchObject({ message: expect.stringContaining('on a cable') });
  expect(simulator.log.goals).toEqual([]);
});

test("a preflight's warning holds it back until it is accepted", async () => {
  const { run } = await scene({}, aStep('service', { target: '/horn', onFailure: 'skip' }));
  expect(await run()).toMatchObject({
    message: expect.stringMatching(/^The robot has no service \/horn\..* --accept noService$/),
  });
  expect(await run({ accepted: ['noService'] })).toMatchObject({ summary: { stepsNotDone: 1 } });
});

test("a phone's Stop from before it was started, which is still repeated, holds nothing up", async () => {
  const { run, simulator, clock } = await scene();
  const other = createRobot({ profile: aProfile(), dial: simulator.dial, clock });
  await clock.advance(3000);
  other.motion.stop();
  await clock.advance(60_000);
  expect(await run()).toMatchObject({ summary: { status: 'succeeded' } });
});

test("a phone's Stop calls it off, or ends it", async () => {
  const { run, midway, simulator, clock } = await scene();
  const other = createRobot({
    profile: aProfile(),
    dial: simulator.dial,
    clock,
  });
  await clock.advance(3000);
  clock.after(1500, () => other.motion.stop());
  expect(await run()).toMatchObject({ message: 'It was called off before it began.' });
  expect(await run(midway(() => other.motion.stop()))).toMatchObject({
    summary: { endCode: 'remoteStop' },
    faults: [],
  });
  expect(simulator.liveGoals()).toEqual([]);
});

test('it carries on after a short outage, and ends after a long one', async () => {
  const { run, midway, simulator, clock } = await scene(
    {},
    aStep('wait', { durationSec: 5 }),
    aStep('capture'),
  );
  const outage = (durationMs: number) =>
    midway(() => {
      simulator.refuseDials();
      simulator.dropSockets();
      clock.after(durationMs, () => simulator.refuseDials(false));
    });
  expect(await run(outage(20_000))).toMatchObject({ summary: { status: 'succeeded' } });
  const since = clock.now();
  expect(await run(outage(HOUR_MS))).toMatchObject({ summary: { status: 'aborted' } });
  expect(Math.floor((clock.now() - since) / 60_000)).toBe(3);
});

test('a Stop that cannot be delivered is said, and results that could not be written come with the next run', async () => {
  const { run, midway, simulator, archives } = await scene();
  const stopper = new AbortController();
  const cutAndStop = midway(
    () => (simulator.refuseDials(), simulator.dropSockets(), stopper.abort()),
  );
  const deliver = () => Promise.reject(new Error('No space'));
  expect(await run({ ...cutAndStop, signal: stopper.signal, deliver })).toMatchObject({
    faults: [expect.stringContaining('not seen to stop'), expect.stringContaining('No space')],
  });
  simulator.refuseDials(false);
  expect(await run()).toMatchObject({ summary: { status: 'succeeded' } });
  expect(archives).toHaveLength(2);
});

test('results are owed through any number of nights that cannot write them', async () => {
  const { run, archives } = await scene();
  const deliver = () => Promise.reject(new Error('No space'));
  for (let night = 0; night < 2; night++) await run({ deliver });
  for (let night = 0; night < 2; night++) await run();
  expect(archives).toHaveLength(4);
});

test('it ends its run where only Resume could go on', async () => {
  const { run, midway, phone, simulator } = await scene({}, aWaypoint('B', -2));
  const home = await keepBookmark(phone.session(), aBookmark({ pose: aPose() }));
  await setHome(phone.session(), home, { dock: 'none', dockId: '' });
  const file = picked(await bytesOf(backupOf(phone.sessions, aProfile())));
  expect(await run({ file, ...midway(() => simulator.setBattery({ charge: 0.1 })) })).toMatchObject(
    {
      summary: { endCode: 'nobodyToAsk' },
      faults: [],
    },
  );
  expect(simulator.log.goals.map(({ pose }) => pose?.x)).toEqual([2, 0]);
});

test("the next run cancels a killed run's goal before it sends its own", async () => {
  const { begin, run, computer, simulator, clock, archives } = await scene({ speedMps: 0.05 });
  void begin();
  await clock.advance(6000);
  await computer.restart(1000);
  expect(simulator.liveGoals()).toHaveLength(1);
  const stillLive: number[] = [];
  const result = await run({ onStart: () => void stillLive.push(simulator.liveGoals().length) });
  expect(result).toMatchObject({ summary: { status: 'succeeded' } });
  expect([stillLive, archives.length, simulator.log.goals.length]).toEqual([[0], 2, 2]);
});

test('a killed run that is closed the next night has its true reason and length', async () => {
  const { begin, run, computer, clock } = await scene({ speedMps: 0.05 });
  void begin();
  await clock.advance(10_000);
  computer.kill();
  clock.jump(24 * HOUR_MS);
  await computer.restart(1000);
  const summaries: RunSummary[] = [];
  await run({ deliver: async ({ summary }) => void summaries.push(summary) });
  expect(summaries[0]).toMatchObject({ status: 'aborted', endCode: 'killed' });
  expect(summaries[0]!.durationMs).toBeLessThan(10_000);
});

test("a phone's Stop is the reason, also where its cancel is heard first", async () => {
  const { run, midway, simulator, clock } = await scene();
  const other = createRobot({
    profile: aProfile(),
    dial: simulator.dial,
    clock,
  });
  const cancelThenStop = () => (other.motion.cancelGoal(), clock.after(1000, other.motion.stop));
  expect(await run(midway(cancelThenStop))).toMatchObject({ summary: { endCode: 'remoteStop' } });
});

test.each([1400, 1550])('it waits out a turn that begins after %i ms', async (afterMs) => {
  const { run, simulator, clock } = await scene({ latencyMs: 2 });
  clock.after(afterMs, () => simulator.send('/spin', { target_yaw: 1 }));
  expect(await run()).toMatchObject({ summary: { status: 'succeeded' } });
});

test.each([600, 800, 1000])('it does not start in %i ms between others’ goals', async (gapMs) => {
  const { run, simulator, clock } = await scene({ latencyMs: 2 });
  let idleMs = gapMs;
  clock.every(50, () => {
    idleMs = simulator.liveGoals().length > 0 ? 0 : idleMs + 50;
    if (idleMs >= gapMs) simulator.send('/spin', { target_yaw: 1 });
  });
  expect(await run()).toEqual({
    kind: 'notStarted',
    message: expect.stringContaining('not at rest'),
  });
});

test.each(['jazzy', 'minimal'] as const)('on %s its first goal leaves in 2.5 s', async (bridge) => {
  const { run, simulator, clock } = await scene({ bridge, latencyMs: 2 });
  const sinceMs = clock.uptimeMs();
  await run();
  expect(simulator.log.goals[0].atMs - sinceMs).toBeLessThan(2500);
});

test('without rosapi it waits for a battery that it has heard before', async () => {
  const { run, simulator } = await scene({ rosapi: false, rates: { batteryHz: 0.2 } });
  await run();
  simulator.setBattery({ charge: 0.9, isCharging: true });
  for (let night = 0; night < 3; night++)
    expect(await run()).toMatchObject({ message: expect.stringContaining('on a cable') });
});
