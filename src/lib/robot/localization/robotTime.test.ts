import { expect, test } from 'vitest';

import { sensingRig, tfEdge } from '@test/support/sensing';

function timeRig() {
  const rig = sensingRig();
  const odometry = (stampMs: number) => rig.sendTf(tfEdge('odom', 'base_link', { stampMs }));
  odometry(21_000);
  odometry(21_050);
  return { ...rig, odometry, read: rig.localization.readRobotClock };
}

test('M11: simulated time is read from odometry, never from AMCL’s stamps a second ahead', async () => {
  const { clock, sendTf, odometry, read } = timeRig();
  const reading = read();
  await clock.advance(10);
  sendTf(tfEdge('map', 'odom', { stampMs: 22_060 }));
  odometry(21_100);
  expect(await reading).toBe(21_200);
});

test('stamps that were queued before the call do not count', async () => {
  const { clock, link, odometry, read } = timeRig();
  link.drainTelemetry = () => new Promise((resolve) => clock.after(500, () => resolve(true)));
  const reading = read();
  await clock.advance(400);
  odometry(21_100);
  await clock.advance(200);
  odometry(25_000);
  expect(await reading).toBe(25_100);
});

test('it is unknown where the queue cannot be shown empty, though old frames can still be told', async () => {
  const { link, read, localization } = timeRig();
  link.drainTelemetry = async () => false;
  expect(await read()).toBeNull();
  expect(localization.latestStampMs()).toBe(21_050);
});

test('a clock that stands still, or zero stamps, tell nothing', async () => {
  const { clock, odometry, read } = timeRig();
  const reading = read();
  await clock.advance(10);
  odometry(21_050);
  odometry(0);
  expect(await clock.advanceThrough(reading)).toBeNull();
  expect(await sensingRig().localization.readRobotClock()).toBeNull();
});

test('it follows a reset, and is forgotten with the link', async () => {
  const { clock, link, odometry, read, localization } = timeRig();
  odometry(100);
  expect(localization.latestStampMs()).toBe(100);
  const reading = read();
  await clock.advance(10);
  odometry(150);
  expect(await reading).toBe(250);
  link.setStatus('connecting');
  expect(localization.latestStampMs()).toBeNull();
});
