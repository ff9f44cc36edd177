import { describe, expect, it } from 'vitest';

import { GREY_JPEG, madeAtOf } from '@test/support/cameraBridge';
import { cameraRig, TOPIC } from '@test/support/cameraRig';

type Rig = ReturnType<typeof cameraRig>;

const YEAR_MS = 365 * 24 * 3600_000;

async function runningRig(prepare: (rig: Rig) => void = () => {}, periodMs = 100) {
  const rig = cameraRig({ periodMs });
  prepare(rig);
  await rig.clock.advance(100_050);
  return rig;
}

/** How long after the call the chosen frame was made, and how long the choice took. */
async function take(rig: Rig) {
  const calledAtMs = rig.clock.uptimeMs();
  const fresh = await rig.takeFresh();
  if (fresh.kind === 'none') throw new Error(fresh.message);
  const madeAfterMs = madeAtOf(fresh.frame.base64) - calledAtMs;
  return { madeAfterMs, tookMs: rig.clock.uptimeMs() - calledAtMs, ...fresh };
}

describe('with stamps on the robot’s clock', () => {
  it.each([0, 3000, 15_000])(
    'takes the first frame made after the call, %i ms late',
    async (lagMs) => {
      const rig = await runningRig(({ bridge }) => Object.assign(bridge, { lagMs, latchDepth: 5 }));
      const { madeAfterMs, isVerifiedFresh } = await take(rig);
      expect(madeAfterMs).toBeGreaterThan(0);
      expect(madeAfterMs).toBeLessThan(600);
      expect(isVerifiedFresh).toBe(true);
    },
  );

  it('trusts a simulated clock that runs fifty times too fast', async () => {
    const rig = await runningRig(({ bridge, robotClock, clock }) => {
      bridge.stampOf = (madeAtMs) => madeAtMs * 50;
      robotClock.read = () => clock.uptimeMs() * 50;
    });
    expect(await take(rig)).toMatchObject({ isVerifiedFresh: true });
  });

  it('says how late the frames are when none is fresh in time', async () => {
    const rig = await runningRig(({ bridge }) => (bridge.lagMs = 40_000));
    expect(await rig.takeFresh()).toEqual({
      kind: 'none',
      message: `No image on ${TOPIC} in time: its frames are 40 s late`,
    });
  });
});

const UNUSABLE_STAMPS: Record<string, (rig: Rig) => void> = {
  'zero stamps': ({ bridge }) => (bridge.stampOf = () => 0),
  'an unknown robot clock': ({ robotClock }) => (robotClock.read = () => null),
  'a camera clock years ahead': ({ bridge }) => (bridge.stampOf = (ms) => ms + 57 * YEAR_MS),
  'a camera clock years behind': ({ robotClock, clock }) =>
    (robotClock.read = () => clock.uptimeMs() + 57 * YEAR_MS),
};

describe.each(Object.entries(UNUSABLE_STAMPS))('with %s', (_, spoilStamps) => {
  it.each([true, false])('passes over latched frames (throttled: %s)', async (throttles) => {
    const rig = await runningRig(spoilStamps);
    Object.assign(rig.bridge, { latchDepth: 5, throttles });
    const { madeAfterMs, tookMs, isVerifiedFresh } = await take(rig);
    expect(madeAfterMs).toBeGreaterThan(0);
    expect(tookMs).toBeLessThan(1000);
    expect(isVerifiedFresh).toBe(false);
  });

  it('gets a frame from a camera that makes one every 5 s', async () => {
    const { madeAfterMs, isVerifiedFresh } = await take(await runningRig(spoilStamps, 5000));
    expect(madeAfterMs).toBeGreaterThan(0);
    expect(isVerifiedFresh).toBe(false);
  });
});

it('M8 without an echo: frames older than the robot’s last stamp are passed over', async () => {
  const rig = await runningRig(({ bridge, robotClock, clock }) => {
    Object.assign(bridge, { lagMs: 3000, echoes: false });
    robotClock.read = () => null;
    robotClock.latest = () => clock.uptimeMs() - 100;
  });
  const { madeAfterMs, isVerifiedFresh } = await take(rig);
  expect(madeAfterMs).toBeGreaterThan(0);
  expect(isVerifiedFresh).toBe(false);
});

it('takes a lone unstamped frame after 2 s', async () => {
  const rig = await runningRig(({ bridge, robotClock }) => {
    Object.assign(bridge, { stampOf: () => 0, latchDepth: 1 });
    robotClock.read = () => null;
  });
  rig.bridge.isRunning = false;
  const { tookMs, isVerifiedFresh } = await take(rig);
  expect(tookMs).toBeCloseTo(2000, -2);
  expect(isVerifiedFresh).toBe(false);
});

it('takes an unchanging unstamped frame, since a still scene looks like that', async () => {
  const rig = await runningRig(({ bridge }) =>
    Object.assign(bridge, { stampOf: () => 0, pictureOf: () => GREY_JPEG }),
  );
  expect(await rig.takeFresh(TOPIC, 1000)).toMatchObject({ kind: 'frame' });
});

describe('a camera that repeats one frame with one stamp', () => {
  const repeating = (periodMs: number, robotMs: number | null) =>
    runningRig(({ bridge, robotClock }) => {
      Object.assign(bridge, { stampOf: () => 1000, pictureOf: () => GREY_JPEG, latchDepth: 1 });
      robotClock.read = () => robotMs;
    }, periodMs);

  it.each([66, 1000])('is taken unverified where no clock runs (every %i ms)', async (periodMs) => {
    const rig = await repeating(periodMs, null);
    const fresh = await rig.takeFresh(TOPIC, 2000);
    expect(fresh).toMatchObject({ kind: 'frame', isVerifiedFresh: false });
  });

  it.each([5000, YEAR_MS])(
    'is frozen where the robot’s clock has run on to %i',
    async (robotMs) => {
      expect(await (await repeating(66, robotMs)).takeFresh()).toMatchObject({ kind: 'none' });
    },
  );

  it('is not mistaken for a latched frame that returns with each new socket', async () => {
    const rig = await repeating(66, null);
    rig.bridge.isRunning = false;
    rig.clock.every(900, () => rig.bridge.drop(100));
    expect(await rig.takeFresh()).toMatchObject({ kind: 'none' });
  });
});

describe('M12: the latched last frame of a stopped camera', () => {
  const { 'zero stamps': _, ...otherClocks } = UNUSABLE_STAMPS;
  const cases = Object.entries({ 'the robot’s clock': () => {}, ...otherClocks }).flatMap(
    ([name, prepare]) => [1, 3600].map((stoppedSec) => ({ name, prepare, stoppedSec })),
  );

  it.each(cases)('is not taken with $name, $stoppedSec s on', async ({ prepare, stoppedSec }) => {
    const rig = await runningRig(prepare, 1000);
    Object.assign(rig.bridge, { latchDepth: 1, isRunning: false });
    await rig.clock.advance(stoppedSec * 1000);
    expect(await rig.takeFresh()).toEqual({
      kind: 'none',
      message: `No image on ${TOPIC}: the camera only repeats an old frame`,
    });
  });

  it.each(cases)('gives way to a new one with $name, $stoppedSec s on', async (scene) => {
    const rig = await runningRig(scene.prepare, 1000);
    Object.assign(rig.bridge, { latchDepth: 1, isRunning: false });
    await rig.clock.advance(scene.stoppedSec * 1000);
    rig.clock.after(8000, () => (rig.bridge.isRunning = true));
    expect((await take(rig)).madeAfterMs).toBeGreaterThanOrEqual(8000);
  });
});

it('names the topic when nothing comes, and leaves no subscription', async () => {
  const rig = cameraRig();
  rig.bridge.isRunning = false;
  expect(await rig.takeFresh()).toEqual({ kind: 'none', message: `No image on ${TOPIC}` });
  expect(rig.bridge.subscriptions).toEqual([]);
});
