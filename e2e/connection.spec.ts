import { readFile } from 'node:fs/promises';

import { ROOM } from '@test/support/simulator';

import { expect, test } from './support/test';

test('L11: the check names what is missing under /robot1, and one tap saves the match', async ({
  app,
  page,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ faults: ['namespaced'] });
  await app.connectBlind(port);
  await app.tap('link-badge');
  await expect(app.get('check-map')).toContainText(
    'No map received on /map.The robot has /robot1/map.',
  );
  await expect(app.get('check-namespace')).toHaveText('Use namespace /robot1');
  await app.tap('check-namespace');
  await expect(app.get('check-state-fine')).toHaveCount(8);

  await page.reload();
  await app.expectLink('Connected');
  await app.pushStick(1);
  await expect.poll(() => simulator.velocity().linear).toBeCloseTo(0.2);
  await app.fingers.up();
});

test('L16: an unresponsive bridge is not Connected, and the check says to restart rosbridge', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({});
  await app.connect(port);
  await app.tap('link-badge');
  await expect(app.get('check-bridge')).toContainText(/\d ms/);
  simulator.setUnresponsive();
  await expect(app.get('check-bridge')).toContainText('Restart rosbridge');
  await expect(app.get('link-badge')).not.toHaveText('Connected');
  // In this order, since Retry leaves as soon as the app finds the bridge back by itself.
  await app.tap('link-retry');
  simulator.setUnresponsive(false);
  await expect(app.get('check-state-fine')).toHaveCount(8);
});

test('a hung bridge is not Connected after a reload either, until it is said to have changed', async ({
  app,
  page,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({});
  await app.connect(port);
  await app.tap('link-badge');
  await expect(app.get('check-bridge')).toContainText(/\d ms/);
  simulator.setUnresponsive();
  await page.reload();
  await app.tap('link-badge');
  await expect(app.get('check-bridge')).toContainText('Restart rosbridge');
  await expect(app.get('link-badge')).not.toHaveText('Connected');
  await app.tap('remedy-bridge-changed');
  await app.tap('dialog-confirm');
  await app.expectLink('Connected');
});

test('on the minimal bridge nothing is called missing, and the timeout warning shows', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({ bridge: 'minimal' })).port);
  await app.tap('link-badge');
  await expect(app.get('check-state-fine')).toHaveCount(4);
  await expect(app.get('check-state-unknown')).toHaveCount(4);
  await expect(app.get('check-timeout')).toContainText('may lack a command timeout');
});

test('Error has Retry beside it, with no tap', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({});
  await app.connect(port);
  await expect(app.get('badge-retry')).toHaveCount(0);
  simulator.refuseDials();
  simulator.dropSockets();
  await app.expectLink('Error');
  simulator.refuseDials(false);
  await app.tap('badge-retry');
  await app.expectLink('Connected');
});

test('with no bridge the check names the command and the phone’s setting', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({});
  simulator.refuseDials();
  await app.addProfile({ port });
  await app.tap('profile-row');
  await expect(app.get('joystick')).toBeVisible();
  await app.expectLink('Error');
  await app.tap('link-badge');
  await expect(app.get('check-bridge')).toContainText(/Local Network.*rosbridge_websocket_launch/);
  simulator.refuseDials(false);
  await app.tap('link-retry');
  await app.expectLink('Connected');
});

test('a fault shows on the badge, and Not localized leads to Set pose', async ({
  app,
  page,
  startRobot,
}) => {
  await app.connectBlind((await startRobot({ faults: ['unlocalized'] })).port);
  await expect(app.get('badge-fault')).toBeVisible();
  await expect(app.get('not-localized')).toContainText('Not localized');
  await app.tap('remedy-set-pose');
  await expect(page.getByText('Press where the robot stands')).toBeVisible();

  await app.tap('link-badge');
  await app.tap('check-log');
  await expect(app.get('log')).toContainText(/connected[^]*Started/);
  const download = page.waitForEvent('download');
  await app.tap('check-share-log');
  const log = await readFile(await (await download).path(), 'utf8');
  expect(log).toMatch(/Navigation: fault[^]*link connected/);
});

test('a fix from the check outlives the open editor’s Save, and a preset its tab', async ({
  app,
  page,
  startRobot,
}) => {
  const { port } = await startRobot({ faults: ['namespaced'] });
  await app.connectBlind(port);
  await expect(app.get('other-namespace')).toBeVisible();
  await app.tap('link-badge');
  await app.tap('check-edit');
  await app.get('field-name').fill('Renamed');
  await app.tap('pick-preset');
  await app.tap('preset-burger');
  await app.tap('tab-limits');
  await app.tap('tab-connection');
  await expect(app.get('pick-preset')).toHaveText('TurtleBot 3 Burger');
  await app.tap('link-badge');
  await app.tap('check-namespace');
  await expect(app.get('field-namespace')).toHaveValue('/robot1');
  await app.tap(page.getByLabel('Close'), { x: 2, y: 2 });
  await app.tap('save');
  await app.tap('link-badge');
  await expect(app.get('connection-check')).toContainText('Renamed');
  await expect(app.get('check-state-fine')).toHaveCount(8);
});

test('the origin yaw’s notice can be dismissed for good, and a robot’s row shows its port', async ({
  app,
  page,
  startRobot,
}) => {
  const grid = { ...ROOM.grid, origin: { ...ROOM.grid.origin, theta: 0.5 } };
  const { port } = await startRobot({ world: { ...ROOM, grid } });
  await app.connect(port);
  await app.tap('map-yaw-dismiss');
  await expect(app.get('map-yaw')).toBeHidden();
  await page.reload();
  await expect(app.get('map-robot')).toBeVisible();
  await expect(app.get('tool-goal')).toBeEnabled();
  await expect(app.get('map-yaw')).toBeHidden();
  await app.open('profiles');
  await expect(app.get('profile-row')).toContainText(`127.0.0.1:${port}`);
});
