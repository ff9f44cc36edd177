import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import type { Dial } from '@/lib/base/socket';
import { createRobot } from '@/lib/robot/createRobot';
import { type Random, seededRandom } from '@/lib/sim/random';
import { aPose, aProfile } from '@test/support/builders';
import { ManualClock } from '@test/support/manualClock';
import { watchApp } from '@test/support/robotRig';
import { testSimulator } from '@test/support/simulator';
import { sized } from '@test/support/sizes';

const ODD_VALUES = [null, -1, 0, 0.5, 1e308, 2 ** 32, '', '__proto__', true, [], [null], {}];
const RANDOM_JSON = fc.sample(fc.json(), { seed: 1, numRuns: 200 });

const pick = <T>(random: Random, from: readonly T[]) => from[Math.floor(random() * from.length)]!;

function withOneOddValue(random: Random, value: unknown, depth = 0): unknown {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (keys.length === 0 || (depth > 0 && random() < 0.15)) return pick(random, ODD_VALUES);
  const body = keys.find((key) => key === 'msg' || key === 'values');
  const key = body && random() < 0.8 ? body : pick(random, keys);
  const holder = value as Record<string, unknown>;
  if (random() < 0.1) delete holder[key];
  else holder[key] = withOneOddValue(random, holder[key], depth + 1);
  return holder;
}

function mutated(random: Random, text: string) {
  const at = Math.floor(random() * text.length);
  const oddValue = () => JSON.stringify(withOneOddValue(random, JSON.parse(text)));
  const odd = () => pick(random, ODD_VALUES);
  return pick(random, [
    oddValue,
    oddValue,
    oddValue,
    oddValue,
    () => text.slice(0, at),
    () =>
      text.slice(0, at) +
      pick(random, ['NaN', '"', '}', '\u0000', '1e999', '9']) +
      text.slice(at + 1),
    () => pick(random, RANDOM_JSON),
    () => JSON.stringify({ op: 'fragment', id: odd(), data: text, num: odd(), total: odd() }),
  ])();
}

test.each(['jazzy', 'jazzy-old', 'minimal'] as const)(
  'mutated frames from %s crash nothing, hang nothing and move nothing',
  async (bridge) => {
    const errors = vi.spyOn(console, 'error');
    onTestFinished(() => errors.mockRestore());
    for (let seed = 1; seed <= sized(4, 40); seed++) {
      const random = seededRandom(seed);
      const clock = new ManualClock();
      const simulator = testSimulator(clock, { bridge, mode: seed % 2 ? 'slam' : 'localization' });
      let isMutating = true;
      const dial: Dial = (url, handlers) =>
        simulator.dial(url, {
          ...handlers,
          onText(text) {
            while (isMutating && random() < 0.6) handlers.onText(mutated(random, text));
            handlers.onText(text);
          },
        });
      const app = watchApp(clock, dial);
      const robot = createRobot({ ...app, profile: aProfile() });
      const stopWatching = robot.camera.watch(robot.profile.imageTopic);
      const go = (x: number) =>
        clock.advanceThrough(
          robot.motion.navigate({ owner: 'operator', pose: aPose(x), label: '' }),
        );

      await clock.advance(1500);
      await go(1);
      simulator.dropSockets();
      await clock.advance(3000);
      isMutating = false;
      simulator.dropSockets();
      await clock.advance(3000);
      expect((await go(0)).kind).toBe('succeeded');
      expect(robot.localization.estimate.getState().kind).toBe('localized');
      expect(simulator.log.velocities).toEqual([]);
      expect(simulator.log.goals).toHaveLength(2);

      stopWatching();
      await clock.advanceThrough(robot.close());
      await clock.advance(10);
      expect([app.sockets.size, app.timers.size]).toEqual([0, 0]);
    }
    expect(errors).not.toHaveBeenCalled();
  },
);
