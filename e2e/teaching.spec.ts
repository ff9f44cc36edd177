import { distanceM } from '@/lib/base/geometry/pose';
import { readFrameNote } from '@/lib/sim/picture/frameNote';

import { loadedPicture, typeName, untilFrameFrom } from './support/camera';
import { missionRow } from './support/missions';
import { storedFiles } from './support/storedData';
import { BRIDGES, expect, test } from './support/test';

for (const bridge of BRIDGES) {
  test(`a waypoint takes a tap and a name, on Camera and on Control (${bridge})`, async ({
    app,
    page,
    startRobot,
  }) => {
    const { port, simulator } = await startRobot({ bridge });
    await app.connect(port, { maxLinear: 0.5 });
    await app.open('camera');
    await loadedPicture(app.get('camera-frame'));
    const first = simulator.pose();
    await app.tap('add-waypoint-here');
    await typeName(app, /new mission/, 'Night round');
    await typeName(app, /Night round/, 'Pompe n°3 / 泵');
    await expect(app.get('toast')).toHaveText('Waypoint 1 added: Pompe n°3 / 泵');

    await app.tap('tool-pip');
    await app.get('camera-pip').waitFor();
    await app.pushStick(1);
    await expect.poll(() => distanceM(first, simulator.pose())).toBeGreaterThan(1);
    await app.fingers.up();
    await expect.poll(() => simulator.velocity().linear).toBe(0);
    await untilFrameFrom(app.get('camera-pip'), simulator.pose());
    await app.tap('add-waypoint-here');
    await typeName(app, /Night round/, '<b>x</b>');
    await expect(page.getByText('Night round · 2 waypoints')).toBeVisible();

    await expect.poll(async () => (await storedFiles(page, 'photos')).length).toBe(2);
    const seenFrom = (await storedFiles(page, 'photos')).map((bytes) => readFrameNote(bytes)!.pose);
    for (const spot of [first, simulator.pose()]) {
      expect(Math.min(...seenFrom.map((pose) => distanceM(pose, spot)))).toBeLessThan(0.05);
    }

    await app.tap('teachSession-done');
    await app.tap('add-waypoint-here');
    await expect(app.get('teach-mission')).toHaveText('Night round4 steps');
  });
}

test('a waypoint is taught again from the editor, and the run goes to the new spot @long', async ({
  app,
  page,
  startRobot,
}) => {
  const { port, simulator } = await startRobot();
  await app.connect(port);
  await app.open('missions');
  await app.tap('new-mission');
  await app.fill({ name: 'Night round' });
  await app.tap('teach');
  await loadedPicture(app.get('camera-frame'));
  await app.tap('add-waypoint-here');
  await typeName(app, /Night round/, 'Pump');
  await app.tap('teachSession-done');
  await expect(app.get('step-row')).toHaveCount(2);

  const spot = { ...simulator.pose(), x: simulator.pose().x + 1 };
  simulator.teleport(spot);
  await app.tap(app.get('step-row').first());
  await app.tap('reteach');
  await untilFrameFrom(app.get('camera-frame'), spot);
  await loadedPicture(app.get('reference-photo'));
  await app.tap('add-waypoint-here');
  await typeName(app, /Move this waypoint/, 'Pump 3');
  await expect(app.get('step-row').first()).toContainText('Pump 3');
  await expect(app.get('step-row')).toHaveCount(2);

  await app.open('missions');
  await app.tap(missionRow(app, 'Night round').getByTestId('mission-run'));
  await app.tap('run-start');
  await loadedPicture(app.get('summary-image'));
  expect(distanceM(simulator.log.goals[0]!.pose!, spot)).toBeLessThan(0.01);
  expect(await storedFiles(page, 'photos')).toHaveLength(3);
});

test('without a pose nothing is taught, and the reason is given', async ({ app, startRobot }) => {
  await app.connectBlind((await startRobot({ faults: ['unlocalized'] })).port);
  await app.open('camera');
  await app.tap('add-waypoint-here');
  await expect(app.get('toast')).toContainText('Not localized');
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
