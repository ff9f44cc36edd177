import { distanceM } from '@/lib/geometry/pose';
import { readFrameNote } from '@/lib/sim/picture/frameNote';

import { liftGently, loadedPicture, storedFiles, typeName } from './support/camera';
import { BRIDGES, expect, test } from './support/test';

for (const bridge of BRIDGES) {
  test(`a waypoint takes a tap and a name, on Camera and on Control (${bridge})`, async ({
    app,
    page,
    startRobot,
  }) => {
    const { port, standIn } = await startRobot({ bridge });
    await app.connect(port, { maxLinear: 0.5 });
    await app.open('camera');
    await loadedPicture(app.get('camera-frame'));
    const first = standIn.pose();
    await app.tap('add-waypoint-here');
    await typeName(app, /new mission/, 'Night round');
    await typeName(app, /Night round/, 'Pompe n°3 / 泵');
    await expect(app.get('toast')).toHaveText('Waypoint 1 added: Pompe n°3 / 泵');

    await app.tap('tool-pip');
    await app.pushStick(1);
    await expect.poll(() => distanceM(first, standIn.pose())).toBeGreaterThan(1);
    await liftGently(app);
    await expect.poll(() => standIn.velocity().linear).toBe(0);
    const stoppedAt = standIn.log.frames.length;
    await expect.poll(() => standIn.log.frames.length).toBeGreaterThan(stoppedAt + 2);
    await app.tap('add-waypoint-here');
    await typeName(app, /Night round/, '<b>x</b>');
    await expect(app.get('lesson')).toContainText('2 waypoints');

    await expect.poll(async () => (await storedFiles(page, 'photos')).length).toBe(2);
    const seenFrom = (await storedFiles(page, 'photos')).map((bytes) => readFrameNote(bytes)!.pose);
    for (const spot of [first, standIn.pose()]) {
      expect(Math.min(...seenFrom.map((pose) => distanceM(pose, spot)))).toBeLessThan(0.05);
    }

    await app.tap('lesson-done');
    await app.tap('add-waypoint-here');
    await expect(app.get('teach-mission')).toHaveText('Night round4 steps');
  });
}

test('without a pose nothing is taught, and the reason is given', async ({ app, startRobot }) => {
  await app.connect((await startRobot({ faults: ['unlocalized'] })).port);
  await app.open('camera');
  await app.tap('add-waypoint-here');
  await expect(app.get('toast')).toContainText('Not localized');
  await expect(app.page.getByRole('dialog')).toBeHidden();
});
