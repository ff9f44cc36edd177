import { describe, expect, test } from 'vitest';

import { readLog } from '@/lib/base/diagnostics';
import { wholeFile } from '@/lib/base/files';
import { requireRest, writtenAtRest } from '@/lib/session/atRest';
import type { Checked } from '@/lib/session/checked';
import { checkDeleteRuns } from '@/lib/session/gallery';
import { checkGoal, checkInitialPose } from '@/lib/session/poses';
import { checkConnect, checkSaveProfile } from '@/lib/session/profiles';
import { checkRun } from '@/lib/session/startRun';
import { stopAfterUncaught } from '@/lib/session/uncaught';
import { aMission, aPose, aProfile, aStep, aWaypoint } from '@test/support/builders';
import { agree, sessionRig } from '@test/support/sessionRig';

type Rig = Awaited<ReturnType<typeof sessionRig>>;

const IN_THE_PILLAR = aPose(2.05, 2);
/** A goal across the room then lasts over an hour. */
const CRAWLING = { speedMps: 0.001 };

const asked = (checked: Checked<unknown>) =>
  checked.kind === 'refused' ? checked.message : checked.questions.map(({ title }) => title);

async function setOff({ clock, session }: Rig) {
  void agree(checkGoal(session(), aPose(5, 0), 'Far wall'));
  await clock.advance(2000);
}

async function startRun(
  { clock, session }: Rig,
  steps = [aWaypoint('Pump', 5)] as Parameters<typeof aMission>[0],
) {
  const mission = aMission(steps, { name: 'Round' });
  const read = async () => ({ missionId: null, mission, scope: { kind: 'whole' } as const });
  const checked = await clock.advanceThrough(checkRun(session(), read));
  await clock.advanceThrough(agree(checked));
}

test('a program without a screen opens a session and runs a mission', async () => {
  const rig = await sessionRig();
  await startRun(rig, [aWaypoint('Pump', 1), aStep('capture')]);
  expect(rig.session().busy.getState()).toBe('run');
  await rig.clock.advanceUntil(() => rig.session().busy.getState() === null);
  expect(rig.session().runner.run.getState()?.state.status).toBe('succeeded');
});

describe('a goal', () => {
  test('asks where it lies in an obstacle or off the map, and nothing is sent meanwhile', async () => {
    const { session, simulator, clock } = await sessionRig();
    const ask = (pose = aPose()) => asked(checkGoal(session(), pose, ''));
    expect(ask(aPose(1, 0))).toEqual([]);
    expect(ask(IN_THE_PILLAR)).toEqual(['This goal is in an obstacle']);
    expect(ask(aPose(50, 0))).toEqual(['This goal is outside the known map']);
    expect(ask({ ...aPose(), frame: 'odom' })).toMatch(/frame "odom"/);
    await clock.advance(1000);
    expect(simulator.log.goals).toEqual([]);
  });

  test('asks before any map has come', async () => {
    const rig = await sessionRig();
    await rig.clock.advanceThrough(rig.sessions.switchTo(aProfile({ mapTopic: '/no_map' })));
    await rig.untilConnected();
    expect(asked(checkGoal(rig.session(), aPose(1, 0), ''))).toEqual([
      'No map has come from the robot',
    ]);
  });

  test('asks during a run, which it then pauses', async () => {
    const rig = await sessionRig(CRAWLING);
    await startRun(rig);
    expect(asked(checkGoal(rig.session(), aPose(1, 0), ''))).toEqual(['Round is running']);
    await setOff(rig);
    expect(rig.session().runner.run.getState()?.state.status).toBe('paused');
  });
});

test('an initial pose asks in an obstacle, and is refused under a goal, also one sent meanwhile', async () => {
  const rig = await sessionRig(CRAWLING);
  const checked = checkInitialPose(rig.session(), IN_THE_PILLAR);
  expect(asked(checked)).toEqual(['This pose is in an obstacle']);
  rig.simulator.sendGoal(aPose(5, 0));
  await rig.clock.advance(2000);
  expect(asked(checkInitialPose(rig.session(), aPose()))).toMatch(/under way/);
  expect(await agree(checked)).toBe('busy');
  expect(rig.simulator.log.initialPoses).toEqual([]);
});

test('leaving a robot asks about our goal, and not about another client’s', async () => {
  const rig = await sessionRig(CRAWLING);
  const another = aProfile({ id: 'another', host: 'another' });
  rig.simulator.sendGoal(aPose(4, 0));
  await rig.clock.advance(2000);
  expect(asked(checkConnect(rig.sessions, another))).toEqual([]);
  await setOff(rig);
  const busy = [`${aProfile().name} is busy`];
  expect(asked(checkConnect(rig.sessions, another))).toEqual(busy);
  expect(asked(checkSaveProfile(rig.sessions, aProfile()))).toEqual(busy);
  expect(asked(checkConnect(rig.sessions, aProfile()))).toEqual([]);
});

test('sharing and deleting many runs are refused until the robot stands', async () => {
  const rig = await sessionRig(CRAWLING);
  const { clock, session } = rig;
  const file = writtenAtRest(session(), wholeFile('a.txt', 'text/plain', new Uint8Array(1)));
  const refusal = /once the robot stands/;
  await expect(
    clock.advanceThrough(
      file.writeTo(async () => void agree(checkGoal(session(), aPose(5, 0), ''))),
    ),
  ).rejects.toThrow(refusal);
  const deleting = checkDeleteRuns(session(), ['one', 'two']).then(agree);
  await expect(clock.advanceThrough(deleting)).rejects.toThrow(refusal);
  rig.motion().stop();
  await expect(clock.advanceThrough(requireRest(session()))).resolves.toBeUndefined();
});

describe('an uncaught error', () => {
  test('stops what this app set going, and is logged', async () => {
    const rig = await sessionRig(CRAWLING);
    await setOff(rig);
    expect(stopAfterUncaught(rig.session(), new Error('Oops'))).toMatch(/pressed Stop. Oops/);
    await rig.clock.advance(2000);
    expect(rig.simulator.liveGoals()).toEqual([]);
    expect(readLog().some(({ text }) => text.startsWith('Uncaught: Oops'))).toBe(true);
  });

  test('leaves another client’s goal alone', async () => {
    const rig = await sessionRig(CRAWLING);
    rig.simulator.sendGoal(aPose(5, 0));
    await rig.clock.advance(2000);
    expect(stopAfterUncaught(rig.session(), 'Oops')).not.toMatch(/Stop/);
    await rig.clock.advance(2000);
    expect(rig.simulator.liveGoals()).toHaveLength(1);
  });
});
