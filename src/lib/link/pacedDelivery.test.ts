import { describe, expect, it } from 'vitest';

import { CameraBridge, madeAtOf } from '@test/support/cameraBridge';
import { ManualClock } from '@test/support/manualClock';

/** 190 KB frames at 10 Hz. */
function watching(settings: Partial<CameraBridge>) {
  const clock = new ManualClock();
  const bridge = Object.assign(new CameraBridge(clock), settings);
  let shownMadeAtMs = 0;
  let frameCount = 0;
  let oldestMs = 0;
  const noteAge = () => (oldestMs = Math.max(oldestMs, clock.uptimeMs() - shownMadeAtMs));
  bridge.on('message:/camera', (message) => {
    noteAge();
    shownMadeAtMs = madeAtOf((message as { data: string }).data);
    frameCount += 1;
  });
  const end = bridge.subscribe({ topic: '/camera', type: 'image', delivery: 'camera' });
  /** `oldestMs` is the greatest age that the frame on screen reached. */
  async function measure(seconds: number) {
    frameCount = oldestMs = 0;
    await clock.advance(seconds * 1000);
    noteAge();
    return { framesPerSec: frameCount / seconds, oldestMs };
  }
  return { clock, bridge, measure, end };
}

const BRIDGES = {
  'a stock bridge': {},
  'a bridge with a latched camera': { latchDepth: 1 },
  'a bridge that never echoes': { echoes: false },
};

describe.each(Object.entries(BRIDGES))('on %s', (_, settings) => {
  it('the frame does not fall behind at 5 Mbit/s', async () => {
    const { measure } = watching({ ...settings, megabitsPerSec: 5 });
    await measure(10);
    const later = await measure(60);
    expect(later.oldestMs).toBeLessThan('echoes' in settings ? 1700 : 1100);
    expect(later.framesPerSec).toBeGreaterThan(1.5);
  });

  it('a fast link carries the camera’s rate', async () => {
    const { measure } = watching({ ...settings, megabitsPerSec: 100 });
    await measure(2);
    const { framesPerSec } = await measure(20);
    expect(framesPerSec).toBeGreaterThan('echoes' in settings ? 9 : 9.9);
    expect(framesPerSec).toBeLessThan(10.1);
  });

  it('the frame catches up during a dip, and the rate returns after it', async () => {
    const { bridge, measure } = watching({ ...settings, megabitsPerSec: 50 });
    await measure(5);
    bridge.megabitsPerSec = 1.5;
    await measure(10);
    expect((await measure(20)).oldestMs).toBeLessThan('echoes' in settings ? 5000 : 3000);
    bridge.megabitsPerSec = 50;
    await measure(5);
    expect((await measure(10)).framesPerSec).toBeGreaterThanOrEqual('echoes' in settings ? 9 : 10);
  });

  it('frames come again after a drop, and nothing is left running at the end', async () => {
    const { clock, bridge, measure, end } = watching(settings);
    await measure(2);
    bridge.drop(1000);
    await measure(2);
    expect((await measure(2)).framesPerSec).toBeGreaterThan(8);
    end();
    await clock.advance(100);
    expect(clock.pendingTimers).toBe(1);
  });
});

it('streams at 30 Mbit/s, which pulling alone cannot fill', async () => {
  const { measure } = watching({ megabitsPerSec: 30 });
  await measure(2);
  expect((await measure(20)).framesPerSec).toBeCloseTo(10, 0);
});

it('soon stops trying to stream on a link that carries half the rate', async () => {
  const { measure } = watching({ megabitsPerSec: 10 });
  expect((await measure(40)).oldestMs).toBeLessThan(1500);
  const seconds = [];
  for (let count = 0; count < 120; count++) seconds.push(await measure(1));
  expect(seconds.filter(({ oldestMs }) => oldestMs > 700).length).toBeLessThan(10);
});

it.each([true, false])(
  'stays within bounds where the throttle is ignored (echo: %s)',
  async (echoes) => {
    const { bridge, measure } = watching({ echoes, throttles: false, megabitsPerSec: 100 });
    expect((await measure(10)).framesPerSec).toBeGreaterThan(8);
    bridge.megabitsPerSec = 5;
    expect((await measure(20)).oldestMs).toBeLessThan(4500);
    expect((await measure(120)).oldestMs).toBeLessThan(3500);
  },
);

it('does not spin on the latched frame of a stopped camera', async () => {
  const { bridge, measure } = watching({ echoes: false, latchDepth: 1 });
  await measure(1);
  bridge.isRunning = false;
  expect((await measure(10)).framesPerSec).toBeLessThanOrEqual(25);
});

it('finds a camera that starts later', async () => {
  const { bridge, measure } = watching({ isRunning: false });
  expect((await measure(12)).framesPerSec).toBe(0);
  bridge.isRunning = true;
  expect((await measure(2)).framesPerSec).toBeGreaterThan(8);
});
