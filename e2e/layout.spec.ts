import { aPose } from '@test/support/builders';
import { ROOM } from '@test/support/simulator';

import { boxOf } from './support/fingers';
import { expect, test } from './support/test';

test('a goal’s Cancel keeps its place, and its chip leaves the small camera view clear', async ({
  app,
  page,
  startRobot,
}) => {
  await page.setViewportSize({ width: 667, height: 375 });
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.02 });
  await app.connect(port);
  await app.tap('tool-camera');
  simulator.sendGoal(aPose(5, 0));
  await expect(app.get('goal-status')).toHaveText('Navigating');
  const place = await boxOf(app.get('goal-cancel'));

  simulator.refuseDials();
  simulator.dropSockets();
  await expect(app.get('link-notice')).toBeVisible();
  await app.tap('goal-cancel');
  await app.tap('stop');
  await expect(app.get('stop-drop')).toBeVisible();
  await expect(app.get('goal-status')).toHaveText('Cancel not sent');
  await expect.poll(() => boxOf(app.get('goal-cancel'))).toEqual(place);
  await expect(async () => {
    const words = await boxOf(page.getByText('It will be sent when'));
    const pip = await boxOf(app.get('camera-pip'));
    expect(pip.y).toBeGreaterThan(words.y + words.height);
    expect(pip.x).toBe(place.x);
  }).toPass({ timeout: 15_000 });
});

test('in a portrait window the controls are whole, and Stop ends a goal', async ({
  app,
  page,
  startRobot,
}) => {
  const expectWhole = async (...testIds: string[]) => {
    for (const id of testIds) await expect(app.get(id)).toBeInViewport({ ratio: 0.99 });
  };
  await page.setViewportSize({ width: 390, height: 844 });
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.02 });
  await app.connect(port);
  simulator.sendGoal(aPose(5, 0));
  await expectWhole('goal-cancel', 'stop', 'tool-stop', 'joystick', 'link-badge');
  await app.tap('stop');
  await expect.poll(() => simulator.log.goalEnds.at(-1)?.status).toBe(5);

  await app.open('bookmarks');
  await app.tap('bookmark-here');
  await expectWhole('stop', 'save', 'field-label');
  expect((await boxOf(app.get('field-label'))).width).toBeGreaterThan(300);
});
