import { describe, expect, it } from 'vitest';

import { GREY_JPEG } from '@test/support/cameraBridge';
import { TOPIC } from '@test/support/cameraRig';
import { connectedRig, type RigOptions } from '@test/support/robotRig';
import { readFrameNote } from '@test/support/simulator';

const HEAVY_FRAME = Buffer.concat([GREY_JPEG], 190_000);

/** Watches 190 KB frames at 10 Hz, and measures the last 10 of 20 s. */
async function watch(options: RigOptions) {
  const rig = await connectedRig({
    picture: () => HEAVY_FRAME,
    rates: { cameraHz: 10 },
    ...options,
  });
  const { clock, robot } = rig;
  const sockets = rig.sockets.size;
  const unwatch = robot.camera.watch(TOPIC);
  await clock.advance(10_000);
  const lagsMs: number[] = [];
  robot.camera.view.subscribe(({ frame }, before) => {
    if (!frame || frame === before.frame) return;
    const { madeAtMs } = readFrameNote(Buffer.from(frame.base64.slice(0, 800), 'base64'))!;
    lagsMs.push(clock.uptimeMs() - madeAtMs);
  });
  await clock.advance(10_000);
  const { notice } = robot.camera.view.getState();
  unwatch();
  expect([rig.status(), notice]).toEqual(['connected', null]);
  expect(rig.sockets.size).toBeLessThanOrEqual(sockets);
  return { framesPerSec: lagsMs.length / 10, mostLagMs: Math.max(...lagsMs) };
}

describe.each(['jazzy', 'humble-old', 'minimal'] as const)('on %s', (bridge) => {
  it('the picture does not fall behind at 5 Mbit/s', async () => {
    const { framesPerSec, mostLagMs } = await watch({ bridge, bandwidthMbit: 5 });
    expect(mostLagMs).toBeLessThan(600);
    expect(framesPerSec).toBeGreaterThan(1.4);
  });

  it('the picture reaches the camera’s rate at 50 Mbit/s', async () => {
    const { framesPerSec, mostLagMs } = await watch({ bridge, bandwidthMbit: 50 });
    expect(framesPerSec).toBeGreaterThanOrEqual(bridge === 'minimal' ? 9 : 9.9);
    expect(mostLagMs).toBeLessThan(100);
  });
});
