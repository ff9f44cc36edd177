import { expect, test } from 'vitest';

import { fieldOf, hasValue } from '@/lib/model/fieldValue';
import { type StepOf, stepSchema } from '@/lib/model/mission';
import { aStep } from '@test/support/builders';
import { missionRig } from '@test/support/missionRig';

type Rig = Awaited<ReturnType<typeof missionRig>>;

const person = (changes: Partial<StepOf<'wait'>> = {}) =>
  aStep('wait', { until: 'person', prompt: 'Load the tray', timeoutSec: 60, ...changes });
const charging = (changes: Partial<StepOf<'wait'>> = {}) =>
  aStep('wait', {
    until: 'topic',
    topic: '/battery_state',
    field: 'power_supply_status',
    value: '1',
    timeoutSec: 60,
    ...changes,
  });

function promptOf(rig: Rig) {
  const activity = rig.runner.activity.getState();
  if (activity?.phase !== 'waitingForPerson') throw new Error('Nobody is being asked');
  return activity;
}

test('a Wait of the first release is a wait for a time', () => {
  const stored = {
    id: 'w',
    type: 'wait',
    label: '',
    timeoutSec: 30,
    retries: 0,
    onFailure: 'stop',
    durationSec: 90,
  };
  expect(stepSchema.parse(stored)).toMatchObject({ until: 'time', durationSec: 90 });
});

test('a person is called, and a second tap does not answer the next message', async () => {
  const rig = await missionRig();
  const calls: unknown[] = [];
  rig.runner.alert.subscribe((alert) => calls.push(alert!.attention));
  await rig.start([person(), person({ prompt: 'Close the lid' })]);
  await rig.clock.advance(40_000);
  const first = promptOf(rig);
  first.confirm();
  await rig.clock.advance(1000);
  first.confirm();
  await rig.clock.advance(1000);
  expect([first.prompt, promptOf(rig).prompt]).toEqual(['Load the tray', 'Close the lid']);
  expect(rig.stepStates()).toEqual(['succeeded', 'active']);
  expect(calls.filter(Boolean)).toEqual(['trouble', 'trouble']);
});

test('with nobody there it times out by its rules, and paused time does not count', async () => {
  const rig = await missionRig();
  await rig.start([person({ retries: 1, onFailure: 'skip' })]);
  await rig.clock.advance(30_000);
  rig.runner.pause();
  await rig.clock.advance(120_000);
  rig.runner.resume();
  await rig.clock.advance(85_000);
  expect(rig.stepStates()).toEqual(['active']);
  await rig.untilHeld();
  expect(rig.state().results[0]).toMatchObject({
    state: 'skipped',
    code: 'timeout',
    attemptNumber: 2,
  });
});

test('after a restart the person is asked again', async () => {
  const rig = await missionRig();
  await rig.start([person()]);
  await rig.clock.advance(5000);
  await rig.restart(10_000);
  await rig.clock.advance(2000);
  rig.runner.resume();
  await rig.clock.advance(1000);
  promptOf(rig).confirm();
  await rig.untilHeld();
  expect(rig.state().status).toBe('succeeded');
});

test('a topic ends the wait once it has the value, and never by an earlier message', async () => {
  const rig = await missionRig({ bridge: 'fragile' });
  await rig.start([charging(), aStep('wait', { durationSec: 10 }), charging()]);
  await rig.clock.advance(10_000);
  expect(rig.runner.activity.getState()).toMatchObject({ heard: 'power_supply_status is 2' });
  rig.simulator.setBattery({ isCharging: true });
  await rig.clock.advance(3000);
  rig.simulator.setBattery({ isCharging: false });
  await rig.untilHeld(120_000);
  expect(rig.stepStates()).toEqual(['succeeded', 'succeeded', 'failed']);
  expect(rig.simulator.log.destroyedSubscriptions).toEqual([]);
});

test.each([
  [{ field: 'percent' }, '/battery_state has no value in a field percent'],
  [{ topic: '/camera/image_raw/compressed' }, /too large to wait on/],
  [{ topic: '/no_such_topic' }, 'Timed out after 60 s'],
])('a wait on %o fails, and says why', async (changes, words) => {
  const rig = await missionRig();
  await rig.start([charging(changes)]);
  await rig.untilHeld(120_000);
  expect(rig.state().results[0]?.message).toMatch(words);
});

test.each([
  [{ data: true }, 'data', 'True', true],
  [{ data: false }, 'data', '', false],
  [{ data: Math.fround(0.1) }, 'data', '0,1', true],
  [{ data: 16_777_216 }, 'data', '16777217', false],
  [{ data: 'open' }, 'data', '“open”', true],
  [{ data: 'opening' }, 'data', 'open', false],
  [{ status: [{ level: 2 }] }, 'status[0].level', '2', true],
  [{ status: [] }, 'status[0].level', '0', false],
])('in %j, %s has the value %j: %s', (message, field, typed, expected) => {
  expect(hasValue(fieldOf(message, field)!, typed)).toBe(expected);
});
