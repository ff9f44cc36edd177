import { tapsOn } from '@/lib/sim/picture/dial';
import { WAREHOUSE_PLACES } from '@/lib/sim/world/warehouse';

import { loadedPicture, typeName } from './support/camera';
import { boxOf } from './support/fingers';
import { expect, test } from './support/test';

test('a dial is taught in ten taps, and says at once what it reads', async ({
  app,
  page,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ needleWander: 0 });
  simulator.teleport(WAREHOUSE_PLACES.pump);
  await app.connect(port);
  await app.open('camera');
  await loadedPicture(app.get('camera-frame'));
  await app.tap('add-waypoint-here');
  await typeName(app, /new mission/, 'Night round');
  await typeName(app, /Night round/, 'PI-103');
  await expect(app.get('mark-subject')).toBeVisible();

  await app.tap('mark-subject');
  await loadedPicture(app.get('subject-canvas'));
  const pointIn = async (testID: string, across: number, down: number) => {
    const { x, y, width, height } = await boxOf(app.get(testID));
    return { x: x + across * width, y: y + down * height };
  };
  const dial = { left: 0.354, top: 0.14, right: 0.646, bottom: 0.658 };
  await app.fingers.drag(
    await pointIn('subject-canvas', dial.left, dial.top),
    await pointIn('subject-canvas', dial.right, dial.bottom),
  );
  await app.tap('subject-dial');
  await loadedPicture(app.get('dial-canvas'));
  const shown = await boxOf(app.get('dial-canvas').locator('img'));
  const { hub, marks } = tapsOn(dial);
  for (const { x, y } of [hub, ...marks])
    await page.touchscreen.tap(shown.x + x * shown.width, shown.y + y * shown.height);
  await expect(app.get('dial-save')).toBeDisabled();
  const typed = { mark1: '0', mark5: '10', unit: 'bar', high: '7' };
  for (const [name, text] of Object.entries(typed)) await app.get(`field-dial-${name}`).fill(text);
  await expect(app.get('dial-mark')).toHaveText(['0', '2', '4', '8', '10']);
  await expect(app.get('dial-status')).toContainText(/It reads 4\.[12]\d* bar/);

  await app.get('field-dial-reading').fill('9');
  await expect(app.get('dial-status')).toContainText('No clear needle points at that reading');
  await expect(app.get('dial-save')).toBeDisabled();
  await app.get('field-dial-reading').fill('4,2');
  await expect(app.get('dial-save')).toBeEnabled();
  await app.tap('dial-save');
  await expect(app.get('toast')).toContainText('Dial taught');

  await app.tap('mark-subject');
  await expect(app.get('field-dial-high')).toHaveValue('7');
  await expect(app.get('dial-status')).toContainText('It reads');
});
