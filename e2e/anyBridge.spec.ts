/*
 * Judged by the screen alone, so that it can aim at a bridge that is already running:
 * `BRIDGE_PORT=9090 npm run e2e`. It moves that robot, which needs 2 m of free floor along +x.
 */
import { ROOM } from '@test/support/simulator';

import { centreOf } from './support/fingers';
import { addBookmark, buildMission } from './support/missions';
import type { Operator } from './support/operator';
import { relayTo } from './support/relay';
import { expectRun, startRun } from './support/runs';
import { expect, test } from './support/test';

const robotX = async (app: Operator) => (await centreOf(app.get('map-robot-arrow'))).x;

async function expectStill(app: Operator) {
  await app.page.waitForTimeout(1000);
  const x = await robotX(app);
  await app.page.waitForTimeout(1000);
  expect(await robotX(app)).toBeCloseTo(x, 0);
}

async function goTo(app: Operator, label: string) {
  await app.open('bookmarks');
  await app.tap(app.get('bookmark-row').filter({ hasText: label }).getByTestId('bookmark-go'));
  await expect(app.get('goal-status')).toHaveText('Navigating');
}

test('drive, navigate, cancel, reconnect and capture', async ({ app, startRobot }) => {
  test.setTimeout(180_000);
  const bridgePort = Number(process.env.BRIDGE_PORT ?? (await startRobot({ world: ROOM })).port);
  const relay = await relayTo(bridgePort);
  try {
    await app.connect(relay.port, { maxLinear: 0.5 });
    await addBookmark(app, 'Start');
    await app.open('control');

    await test.step('the stick drives, and a dropped link zeroes it', async () => {
      const startX = await robotX(app);
      await app.pushStick(1);
      await expect.poll(() => robotX(app)).toBeGreaterThan(startX + 10);
      const linkWords = await app.watchText('link-badge');
      relay.drop();
      await expect.poll(linkWords).toContain('Connecting');
      await app.expectLink('Connected');
      await expectStill(app);
      await app.fingers.up();
      await app.pushStick(1);
      await app.page.waitForTimeout(2500);
      await app.fingers.up();
      await expectStill(app);
    });

    await addBookmark(app, 'Ahead');
    await test.step('Cancel ends a goal', async () => {
      await goTo(app, 'Start');
      await app.tap('goal-cancel');
      await expect(app.get('goal-status')).toHaveText('Canceled');
      await expectStill(app);
    });

    await test.step('a goal that ends during an outage is seen to have succeeded', async () => {
      await goTo(app, 'Start');
      relay.drop();
      await expect(app.get('goal-status')).toHaveText('Succeeded');
    });

    await test.step('Stop reaches a goal whose socket has dropped', async () => {
      await goTo(app, 'Ahead');
      relay.drop();
      await app.tap('stop');
      await expect(app.get('goal-status')).toHaveText('Canceled');
      await expectStill(app);
    });

    await test.step('a mission brings back a photo', async () => {
      await buildMission(app, 'Round', [
        { type: 'waypoint', bookmark: 'Start' },
        { type: 'wait', durationSec: 1 },
        { type: 'capture' },
      ]);
      await startRun(app);
      await expectRun(app, 'Succeeded', 30_000);
      await expect(app.get('summary-image')).toHaveCount(1);
      await expect(app.page.getByText(/unverified/i)).toHaveCount(0);
    });
  } finally {
    relay.close();
  }
});
