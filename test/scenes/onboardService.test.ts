import { expect, test } from 'vitest';

import { formatTimeOfDay } from '@/lib/base/text';
import { putMission } from '@/lib/db/missions';
import { NEW_SCHEDULE } from '@/lib/model/schedule';
import { wholeRun } from '@/lib/session/missions';
import type { RobotEvent } from '@/lib/session/onboard/events';
import { type RunnerService, startService } from '@/lib/session/onboard/service';
import { aMission, aPose, aStep } from '@test/support/builders';
import { onboardRig } from '@test/support/onboardRig';
import { agree } from '@test/support/sessionRig';

const waypoint = (x: number, changes = {}) =>
  aStep('waypoint', { label: `x ${x}`, pose: aPose(x, 0), ...changes });

async function booted(options = {}, mostPhotoBytes = Infinity) {
  const [events, said] = [[] as RobotEvent[], [] as string[]];
  let service: RunnerService;
  const rig = await onboardRig(options, async (device, address) => {
    const tell = (event) => void events.push(event);
    const say = (words) => void said.push(words);
    return (service = await startService(device, { address, mostPhotoBytes, tell, say }));
  });
  const { clock } = rig;
  async function teach(steps, changes = {}) {
    const phone = await rig.joinedPhone('a');
    const mission = aMission(steps, { profileId: 'robot-of-a', ...changes });
    await phone.stored.db.write(['missions'], (sql) => putMission(sql, mission));
    const { runs } = phone.session();
    const check = () => runs.checkRun(() => wholeRun(phone.session(), mission.id));
    const schedule = { ...NEW_SCHEDULE, startTime: formatTimeOfDay(clock.now() + 180_000) };
    return {
      phone,
      run: () => clock.advanceThrough(check().then(agree)),
      arm: () => clock.advanceThrough(runs.checkArm(mission.id, schedule).then(agree)),
    };
  }
  return {
    ...rig,
    teach,
    events,
    said,
    shutDown: () => clock.advanceThrough(service.close('It got SIGTERM')),
    until: (kind: string) =>
      clock.advanceUntil(() => events.some(({ event }) => event === kind), 600_000),
    status: () => rig.runner.session().robot.connection.status.getState(),
  };
}

test('it subscribes to nothing until Nav2 runs, and waits again when the bridge restarts', async () => {
  const { clock, simulator, status, said } = await booted({ faults: ['no-nav2'] });
  for (let boot = 0; boot < 2; boot++) {
    await clock.advance(120_000);
    expect([simulator.socketCount(), said.at(-1)]).toEqual([1, 'Waiting for Nav2']);
    simulator.setFault('no-nav2', false);
    await clock.advance(2000);
    expect(status()).toBe('connected');
    simulator.setFault('no-nav2');
    simulator.dropSockets();
  }
});

test.each([
  [{ bridge: 'minimal' }, 8000],
  [{ rosapi: false }, 2000],
  [{ faults: ['no-map'] }, 25_000],
])('it starts all the same with %j', async (options, withinMs) => {
  const { clock, status } = await booted(options);
  await clock.advance(withinMs);
  expect(status()).toBe('connected');
});

test('a finding is told once, as it happens, in each lap, and then the end', async () => {
  const { clock, simulator, runner, teach, events, until } = await booted();
  const steps = [waypoint(1), waypoint(-2), waypoint(4, { onFailure: 'skip' })];
  const { run } = await teach(steps, { loop: true });
  await run();
  simulator.block(aPose(4, 0));
  await clock.advanceUntil(() => events.length === 2, 600_000);
  expect(runner.view()!.outline.summary.endedAt).toBeNull();
  runner.session().runner.abort();
  await until('ended');
  expect(events).toMatchObject([
    { robot: 'Lab bot', mission: 'Patrol', finding: { code: 'missed', place: { lap: 1 } } },
    { text: expect.stringContaining('Patrol: 3. x 4: Missed'), finding: { place: { lap: 2 } } },
    { event: 'ended', isAllDone: false },
  ]);
});

test('after a kill the goal is canceled, and the loss is told', async () => {
  const { clock, simulator, runner, teach, events } = await booted({ speedMps: 0.05 });
  await (await teach([waypoint(3)])).run();
  await clock.advance(3000);
  runner.kill();
  await runner.reopen();
  await clock.advance(5000);
  expect(simulator.liveGoals()).toEqual([]);
  expect(events.at(-1)).toMatchObject({ event: 'ended', summary: { endCode: 'killed' } });
});

test('a signal ends the run, and a start that falls before the next boot is told', async () => {
  const { clock, simulator, runner, teach, events, shutDown, until } = await booted();
  const { run, arm } = await teach([waypoint(3)]);
  await arm();
  await run();
  await clock.advance(1000);
  await shutDown();
  expect(simulator.liveGoals()).toEqual([]);
  expect(events.at(-1)).toMatchObject({ summary: { endMessage: 'It got SIGTERM' } });
  await clock.advance(300_000);
  await runner.reopen();
  await until('notStarted');
  expect(runner.session().scheduler.entries.getState()[0].nextAt).toBeGreaterThan(clock.now());
});

test("a person's pause outlasts a restart, and a falling battery is told", async () => {
  const { clock, simulator, runner, teach, shutDown, until } = await booted();
  const { run, arm } = await teach([waypoint(3)]);
  await arm();
  await run();
  await clock.advance(1000);
  runner.session().runner.pause();
  await shutDown();
  await runner.reopen();
  await until('notStarted');
  simulator.setBattery({ charge: 0.1 });
  await until('batteryLow');
  expect(simulator.log.goals).toHaveLength(1);
});

test('photos that no phone has stored are kept past the limit, which is told', async () => {
  const { teach, events, until } = await booted({}, 1);
  const { phone, run } = await teach([waypoint(1), aStep('capture')]);
  await run();
  phone.kill();
  await until('storageFull');
  expect(events.at(-2)).toMatchObject({ event: 'ended', isAllDone: true });
});

test('every joined phone gets all the static frames, which the bridge replays to two', async () => {
  const { runner, joinedPhone } = await booted();
  const [, , last] = [await joinedPhone('a'), await joinedPhone('b'), await joinedPhone('c')];
  const framesOf = (one) => one.session().robot.localization.staticFrames.messages();
  expect(framesOf(runner).length).toBeGreaterThan(1);
  expect(framesOf(last)).toEqual(expect.arrayContaining(framesOf(runner)));
});
