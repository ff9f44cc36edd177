import { WAREHOUSE_PLACES } from '@/lib/sim/world/warehouse';

import { loadedPicture, typeName } from './support/camera';
import { boxOf } from './support/fingers';
import { missionRow } from './support/missions';
import { leaveApp } from './support/storedData';
import { expect, test } from './support/test';

test('a gauge is marked while teaching, and the run shows it as a crop @long', async ({
  app,
  page,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ speedMps: 1.5 });
  const { pump } = WAREHOUSE_PLACES;
  simulator.teleport(pump);
  await app.connect(port);
  await app.open('camera');
  await loadedPicture(app.get('camera-frame'));
  await app.tap('add-waypoint-here');
  await typeName(app, /new mission/, 'Night round');
  await typeName(app, /Night round/, 'PI-103');

  await app.tap('mark-subject');
  await loadedPicture(app.get('subject-canvas'));
  await expect(app.get('subject-save')).toBeDisabled();
  const { x, y, width, height } = await boxOf(app.get('subject-canvas'));
  const at = (across: number, down: number) => ({ x: x + across * width, y: y + down * height });
  await app.fingers.drag(at(0.35, 0.14), at(0.65, 0.67));
  await app.tap('subject-save');
  await expect(app.get('toast')).toHaveText('Subject marked');

  await app.tap('add-waypoint-here');
  await expect(page.getByTestId('field-name')).toHaveValue('PI-104');
  await app.tap('dialog-cancel');
  await app.tap('teachSession-done');

  simulator.teleport({ ...pump, x: pump.x + 0.7, y: pump.y + 0.7, theta: pump.theta + 1 });
  await app.open('missions');
  await app.tap(missionRow(app, 'Night round').getByTestId('mission-run'));
  await app.tap('run-start');
  await loadedPicture(app.get('summary-image'));
  const shown = app.get('summary-image');
  const frame = await boxOf(shown.locator('xpath=..'));
  await expect.poll(async () => (await boxOf(shown)).width / frame.width).toBeGreaterThan(1.2);
  await expect(page.getByText(/Subject not confirmed|Dark/)).toBeHidden();

  await test.step('a photo whose file is lost says so after a restart', async () => {
    await leaveApp(page);
    await page.evaluate(
      () =>
        new Promise((done) => {
          const opening = indexedDB.open('robot-navigation-control-files');
          opening.onsuccess = () => {
            const clearing = opening.result.transaction('files', 'readwrite');
            clearing.objectStore('files').clear();
            clearing.oncomplete = () => done(null);
          };
        }),
    );
    await page.goto('/gallery');
    await expect(app.get('photo-unreadable').first()).toBeVisible();
  });
});
