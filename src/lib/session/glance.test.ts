import { expect, test } from 'vitest';

import { aProfile } from '@test/support/builders';
import { ManualClock } from '@test/support/manualClock';

import type { KeyValues } from './device';
import { type Glance, glanceAt } from './glance';
import type { Dial, SocketHandlers } from '../base/socket';
import { STATE_TOPIC } from '../onboard/topics';

const RUNNER = 'runner-0001';

async function glancing({ isJoined = false, isDemo = false }) {
  const clock = new ManualClock();
  const bridge = {
    isUp: true,
    dialCount: 0,
    open: new Set<SocketHandlers>(),
    sent: [] as object[],
  };
  const dial: Dial = (_url, handlers) => {
    bridge.dialCount++;
    bridge.open.add(handlers);
    clock.after(10, () => bridge.isUp && bridge.open.has(handlers) && handlers.onOpen());
    return {
      send: (text) => void bridge.sent.push(JSON.parse(text)),
      close: () => void bridge.open.delete(handlers),
    };
  };
  const keyValues = { getItem: async () => JSON.stringify({ runner: RUNNER, isJoined }) };
  const seen: Glance[] = [];
  const stop = glanceAt({
    profile: aProfile({ isDemo }),
    keyValues: keyValues as unknown as KeyValues,
    dial,
    clock,
    onGlance: (glance) => seen.push(glance),
  });
  await clock.advance(0);
  await clock.advance(100);
  function say(runner: string, uptimeMs: number) {
    const view = { since: 0, serial: 0, slots: {} };
    const rest = {
      boot: 'boot-00001',
      runNow: 0,
      changeNumber: 0,
      armed: [],
      countdown: null,
      view,
    };
    const data = JSON.stringify({ runner, uptimeMs, chargePercent: 61, doing: 'Paused', ...rest });
    const frame = JSON.stringify({ op: 'publish', topic: STATE_TOPIC, msg: { data } });
    bridge.open.forEach((socket) => socket.onText(frame));
  }
  return { clock, bridge, seen, stop, say };
}

test('a robot with no joined runner is sent nothing, and is seen to go', async () => {
  const { clock, bridge, seen, stop } = await glancing({});
  bridge.isUp = false;
  await clock.advance(26_000);
  expect(seen).toEqual([{ kind: 'answers' }, { kind: 'noAnswer' }]);
  stop();
  await clock.advance(60_000);
  expect(bridge).toMatchObject({ sent: [], dialCount: 2, open: new Set() });
});

test('only the joined runner is heard, and its news does not outlast it', async () => {
  const { clock, bridge, seen, stop, say } = await glancing({ isJoined: true });
  for (const uptimeMs of [1, 2]) say('stranger-01', uptimeMs);
  expect(seen).toEqual([{ kind: 'answers' }]);
  for (const uptimeMs of [1, 2]) say(RUNNER, uptimeMs);
  expect(seen.at(-1)).toEqual({ kind: 'runner', chargePercent: 61, doing: 'Paused' });
  await clock.advance(6000);
  expect(seen.at(-1)).toEqual({ kind: 'runnerSilent' });
  stop();
  expect(bridge.sent).toMatchObject([{ op: 'subscribe', topic: STATE_TOPIC }]);
  expect(bridge.open.size).toBe(0);
});

test('the demo is never dialled', async () => {
  expect((await glancing({ isDemo: true })).bridge.dialCount).toBe(0);
});
