import { describe, expect, test } from 'vitest';

import { formatTimeOfDay } from '@/lib/base/text';
import { putMission } from '@/lib/db/missions';
import type { RunOrder } from '@/lib/mission/view/runSource';
import { NEW_SCHEDULE } from '@/lib/model/schedule';
import { LANES, STATE_TOPIC } from '@/lib/onboard/topics';
import { joinRunner } from '@/lib/session/onboard/join';
import { checkGoal } from '@/lib/session/poses';
import { aMission, aPose, aStep } from '@test/support/builders';
import { onboardRig } from '@test/support/onboardRig';
import { agree } from '@test/support/sessionRig';

const waypoint = (x: number) => aStep('waypoint', { label: `x ${x}`, pose: aPose(x, 0) });
const ROUND = [waypoint(3), waypoint(-2), waypoint(1)];

async function joined(options = {}) {
  const rig = await onboardRig(options);
  const { clock, runner } = rig;
  const phone = await rig.joinedPhone('a');
  const check = (steps = ROUND, by = phone) => {
    const request = { missionId: null, mission: aMission(steps), scope: { kind: 'whole' } };
    return clock.advanceThrough(by.session().runs.checkRun(async () => request));
  };
  const start = async (steps = ROUND) => {
    const result = await clock.advanceThrough(agree(await check(steps)));
    await clock.advanceUntil(() => phone.view()?.outline.plan.id === result.runId, 1000);
  };
  const order = (what: RunOrder, by = phone) => {
    const { plan, turn } = by.view()!.outline;
    return by.session().runs.send({ ...what, runId: plan.id, turn });
  };
  const state = () => runner.session().runner.run.getState()?.state;
  return { ...rig, offered: rig.phone, phone, check, start, order, state };
}

test('a phone sends nothing until it has joined, is asked once, and remembers', async () => {
  const { clock, phone } = await onboardRig();
  const [one, other] = [await phone('a'), await phone('b')];
  await other.session().runnerLink.decline();
  await clock.advance(3000);
  expect([...one.sent, ...other.sent]).toEqual([]);
  await clock.advanceThrough(joinRunner(one.session()));
  for (const each of [one, other]) {
    each.kill();
    await each.reopen();
  }
  await clock.advance(4000);
  expect([one.standing(), other.standing()]).toEqual(['joined', 'declined']);
});

test.each(['jazzy', 'humble'] as const)(
  'on %s a run goes to the robot, outlasts its phone, and any phone sees what the runner sees',
  async (bridge) => {
    const { clock, simulator, runner, phone, start, joinedPhone, state } = await joined({ bridge });
    await start();
    expect(phone.session().runner.run.getState()).toBeNull();
    expect(phone.view()!.outline.place).toEqual({ kind: 'robot' });
    phone.kill();
    const other = await joinedPhone('b');
    await clock.advanceUntil(() => state()!.endedAt, 120_000);
    await clock.advance(300);
    expect(state()!.status).toBe('succeeded');
    expect(other.view()!.outline).toEqual({ ...runner.view()!.outline, place: { kind: 'robot' } });
    expect(other.view()!.alert).toMatchObject({ kind: 'ended', attention: 'done' });
    expect(simulator.log.goals).toHaveLength(3);
    expect(simulator.log.destroyedSubscriptions.filter(({ topic }) => /v1/.test(topic))).toEqual(
      [],
    );
  },
);

test('a step’s change is shown, and Pause cancels, within 250 ms', async () => {
  const { clock, simulator, phone, start, order, state } = await joined({ latencyMs: 0 });
  await start();
  await clock.advanceUntil(() => state()!.index === 1);
  await clock.advanceUntil(() => phone.view()!.outline.summary.currentStep === 1, 250);
  await clock.advance(2000);
  void order({ type: 'pause' });
  await clock.advanceUntil(() => simulator.liveGoals().length === 0, 250);
  await clock.advanceUntil(() => phone.view()!.outline.pause?.title === 'Paused by you', 250);
});

test('a mission too long for a state is fetched, and then followed', async () => {
  const { clock, runner, phone, start } = await joined();
  await start(Array.from({ length: 400 }, () => aStep('wait', { durationSec: 2 })));
  await clock.advance(7000);
  expect(phone.view()!.outline.results).toEqual(runner.view()!.outline.results);
  expect(phone.view()!.outline.summary.currentStep).toBeGreaterThan(2);
});

test('a prompt, Skip, Resume and Abort work from a second phone', async () => {
  const { clock, start, order, state, joinedPhone } = await joined();
  await start([aStep('wait', { until: 'person', prompt: 'Load it' }), ...ROUND]);
  const other = await joinedPhone('b');
  const seen = [];
  expect(other.view()!.progress.activity).toEqual({ phase: 'waitingForPerson', prompt: 'Load it' });
  const orders = [
    { type: 'confirmPrompt' },
    { type: 'skip' },
    { type: 'pause' },
    { type: 'resume', choice: null },
    { type: 'abort' },
  ] as const;
  for (const each of orders) {
    await clock.advanceThrough(order(each, other));
    await clock.advance(1500);
    seen.push(`${state()!.status} ${state()!.index}`);
  }
  expect(seen).toEqual(['running 1', 'running 2', 'paused 2', 'running 2', 'aborted 2']);
});

test('from a console that has not joined, the stick or a goal pauses it and Stop ends it', async () => {
  const { clock, start, order, state, offered } = await joined();
  const stranger = (await offered('b')).session();
  await start();
  await clock.advance(2000);
  const touch = stranger.robot.motion.grabStick();
  touch.report(0.5, 0);
  await clock.advance(300);
  touch.release();
  await clock.advance(3000);
  expect(state()!.pause?.reason).toBe('stick');
  await clock.advanceThrough(order({ type: 'resume', choice: null }));
  await clock.advance(2000);
  await clock.advanceThrough(agree(checkGoal(stranger, aPose(0, 1), '')));
  await clock.advance(180_000);
  expect(state()!.pause?.reason).toBe('goal');
  stranger.robot.motion.stop();
  await clock.advance(500);
  expect([state()!.status, state()!.endCode]).toEqual(['aborted', 'remoteStop']);
});

test('a goal that a phone lost sight of is not taken for the runner’s, which leaving spares', async () => {
  const { clock, phone, joinedPhone, check, state } = await joined();
  const other = await joinedPhone('b');
  void agree(checkGoal(phone.session(), aPose(1, 0), ''));
  await clock.advance(1000);
  phone.kill();
  await clock.advance(15_000);
  await clock.advanceThrough(agree(await check([waypoint(-4), waypoint(4)], other)));
  await phone.reopen();
  await clock.advance(3000);
  expect(phone.session().robot.motion.mover.getState()).toBe('externalGoal');
  await clock.advanceThrough(phone.sessions.switchTo(null));
  await clock.advance(2000);
  expect(state()!.status).toBe('running');
});

describe('a start that a stalled socket delivers', () => {
  test.each([
    ['late', 6000],
    ['after a Stop', 500],
  ])('%s moves nothing', async (when, stalledMs) => {
    const { clock, simulator, phone, check } = await joined();
    const checked = await check();
    const deliver = phone.holdCalls();
    const outcome = agree(checked).catch((error) => error.message);
    await clock.advance(200);
    if (when === 'after a Stop') phone.session().robot.motion.stop();
    await clock.advance(stalledMs);
    deliver();
    await clock.advance(10_000);
    expect(await outcome).toMatch(/did not answer|just stopped/);
    expect(simulator.log.goals).toEqual([]);
  });

  test('three times over starts one run', async () => {
    const { clock, simulator, phone, check } = await joined();
    const checked = await check([waypoint(0.5)]);
    const deliver = phone.holdCalls();
    const outcome = agree(checked);
    await clock.advance(2500);
    deliver();
    await clock.advance(20_000);
    expect([(await outcome).kind, simulator.log.goals.length]).toEqual(['started', 1]);
  });
});

test('a silent runner’s run is not called running, and the phone runs one only when asked', async () => {
  const { clock, runner, phone, start, check } = await joined();
  await start([aStep('wait', { durationSec: 600 })]);
  runner.kill();
  await clock.advance(5100);
  expect(phone.view()!.outline).toMatchObject({
    place: { kind: 'unheard' },
    pause: { canResume: false },
  });
  expect(await check()).toMatchObject({ questions: { 0: { code: 'runnerSilent' } } });
  expect(phone.session().runner.run.getState()).toBeNull();
  await runner.reopen();
  await clock.advance(4000);
  expect(phone.view()!.outline).toMatchObject({
    place: { kind: 'robot' },
    summary: { status: 'paused' },
  });
});

test('joining moves a schedule to the robot, whose countdown shows and whose Stop disarms', async () => {
  const { clock, runner, phone: open } = await onboardRig();
  const phone = await open('a');
  const mission = aMission([waypoint(2)], { profileId: phone.session().profile.id });
  await phone.stored.db.write(['missions'], (sql) => putMission(sql, mission));
  const schedule = { ...NEW_SCHEDULE, startTime: formatTimeOfDay(clock.now() + 120_000) };
  const { runs, scheduler, robot } = phone.session();
  await clock.advanceThrough(runs.checkArm(mission.id, schedule).then(agree));
  const [{ nextAt }] = runs.schedules.getState();
  expect(await clock.advanceThrough(joinRunner(phone.session()))).toBe(0);
  await clock.advance(1000);
  expect([scheduler.entries, runs.schedules].map((list) => list.getState()[0].nextAt)).toEqual([
    null,
    nextAt,
  ]);
  await clock.advanceUntil(() => runs.countdown.getState(), 120_000);
  robot.motion.stop();
  await clock.advance(15_000);
  expect([runs.schedules.getState()[0].nextAt, runs.countdown.getState()]).toEqual([null, null]);
  expect(runner.view()).toBeNull();
});

test('bad input is refused at once or dropped, and the run goes on', async () => {
  const { clock, simulator, phone, start, order, state } = await joined();
  await start();
  const answers: Record<string, string> = {};
  const socket = simulator.dial('ws://127.0.0.1:9090', {
    onOpen() {},
    onClose() {},
    onText(text) {
      const { phone: to, call, message, kind } = JSON.parse(JSON.parse(text).msg.data);
      if (to === 'x') answers[call] = message ?? kind;
    },
  });
  await clock.advance(100);
  const send = (frame: object) => socket.send(JSON.stringify(frame));
  const publish = (data: string, topic = LANES.control.up) =>
    send({ op: 'publish', topic, msg: { data } });
  send({ op: 'subscribe', topic: LANES.control.down, type: 'std_msgs/msg/String' });
  const { runner, boot, uptimeMs: heardMs } = phone.session().runnerLink.state.getState()!;
  const frame = (call: string, body: unknown, changes = {}) => {
    const text = typeof body === 'string' ? body : JSON.stringify({ heardMs, ...(body as object) });
    const whole = { runner, boot, phone: 'x', call, kind: 'send', part: 0, parts: 1, text };
    return JSON.stringify({ ...whole, ...changes });
  };
  const abort = {
    method: 'command',
    args: { type: 'abort', runId: phone.view()!.outline.plan.id, turn: '' },
  };
  const frames = [
    'not JSON',
    'x'.repeat(300_000),
    frame('deep', '['.repeat(8000) + ']'.repeat(8000)),
    frame('large', abort, { parts: 100_000 }),
    frame('version', abort, { version: 2 }),
    frame('field', { ...abort, args: { ...abort.args, isSure: true } }),
    frame('method', { method: 'constructor' }),
    frame('replay', abort, { boot: 'earlier' }),
    frame('../path', abort),
    frame('another', abort, { runner: 'another' }),
  ];
  for (const text of frames) {
    publish(text);
    publish(text, STATE_TOPIC);
    await clock.advance(30);
  }
  expect(answers).toEqual({
    deep: expect.stringMatching(/not understand/),
    large: expect.stringMatching(/too large/),
    version: expect.stringMatching(/another version/),
    field: expect.stringMatching(/not understand/),
    method: expect.stringMatching(/not understand/),
    replay: expect.stringMatching(/restarted/),
  });
  for (let count = 0; count < 1000; count++) {
    publish(frame(`flood-${count}`, 'x', { parts: 2 }));
    if (count % 5 === 0) await clock.advance(5);
  }
  expect([state()!.status, phone.standing()]).toEqual(['running', 'joined']);
  expect(await clock.advanceThrough(order({ type: 'pause' }))).toEqual({ kind: 'done' });
});
