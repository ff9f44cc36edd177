import { aPose } from '@test/support/builders';
import { ROOM } from '@test/support/simulator';

import { centreOf } from './support/fingers';
import { expect, test } from './support/test';

test('the second tap of a double tap lands on nothing, and a later one acts', async ({
  app,
  page,
}) => {
  const menu = await centreOf(app.get('menu'));
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tapAt(menu);
  await expect(app.get('menu-gallery')).toBeVisible();
  await page.clock.runFor(250);
  await app.tapAt({ x: menu.x + 6, y: menu.y - 4 });
  await page.clock.runFor(1000);
  await expect(app.get('menu-gallery')).toBeVisible();
  await page.clock.resume();
  await app.tapAt(menu);
  await expect(app.get('menu-gallery')).toBeHidden();
});

test('a second thumb works the buttons while the first one drives', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({ world: ROOM });
  const tapWithOtherThumb = async (testId: string) => {
    await app.fingers.down(await centreOf(app.get(testId)), 1);
    await app.fingers.up(1);
  };
  const speed = () => simulator.log.velocities.at(-1)?.linear;
  await app.connect(port);
  await app.pushStick(1);
  await expect.poll(speed).toBe(0.2);
  await tapWithOtherThumb('drive-slow');
  await expect.poll(speed).toBeCloseTo(0.08);
  await tapWithOtherThumb('recenter');
  await expect(app.get('recenter')).toHaveAccessibleName(/following/);
  await app.fingers.up();

  await app.open('camera');
  await expect(app.get('capture')).toBeEnabled();
  await app.pushStick(0, 1);
  await tapWithOtherThumb('capture');
  await expect(app.get('toast')).toContainText(/saved/i);
  expect(simulator.log.velocities.at(-1)?.angular).not.toBe(0);
});

for (const opener of ['menu', 'link-badge', 'bookmark-here']) {
  test(`the tool strip’s Stop acts, and its notice shows, over what ${opener} opens`, async ({
    app,
    startRobot,
  }) => {
    const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.05 });
    await app.connect(port);
    simulator.sendGoal(aPose(5, 0));
    await expect(app.get('goal-status')).toBeVisible();
    await app.tap(opener);
    await app.tapAt(await centreOf(app.get('tool-stop')));
    await expect.poll(() => simulator.log.goalEnds.at(-1)?.status).toBe(5);

    simulator.refuseDials();
    simulator.dropSockets();
    await expect(app.get('link-badge')).not.toHaveText('Connected');
    await app.tap('tool-stop');
    const isOnTop = (notice: HTMLElement) => {
      notice.style.pointerEvents = 'auto';
      const box = notice.getBoundingClientRect();
      return document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2) === notice;
    };
    await expect.poll(() => app.get('stop-notice').evaluate(isOnTop)).toBe(true);
  });
}

test('the goal and its Cancel show wherever there is a stick', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({ world: ROOM, speedMps: 0.05 });
  await app.connect(port);
  simulator.sendGoal(aPose(5, 0));
  await app.tap('tool-goal');
  await expect(app.get('goal-cancel')).toBeVisible();
  for (const section of ['camera', 'mapping']) {
    await app.open(section);
    await expect(app.get('goal-cancel')).toBeVisible();
  }
  await app.tap('goal-cancel');
  await expect.poll(() => simulator.log.goalEnds.at(-1)?.status).toBe(5);
});

test('the stick’s route shows, and one switch drives directly', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({ world: ROOM });
  const drivenTopic = () => simulator.log.velocities.findLast(({ linear }) => linear > 0)?.topic;
  await app.connect(port);
  await expect(app.get('drive-direct')).toHaveText('Assist');
  await app.pushStick(1);
  await expect.poll(drivenTopic).toBe('/cmd_vel_nav');
  await app.fingers.up();
  await app.tap('drive-direct');
  await expect(app.get('drive-route')).toHaveText(/Direct/);
  await app.pushStick(1);
  await expect.poll(drivenTopic).toBe('/cmd_vel');
});

test('after a stall, the stick says to lift and touch again', async ({ app, startRobot }) => {
  const { port, simulator } = await startRobot({ world: ROOM });
  await app.connect(port);
  await app.pushStick(1);
  await expect.poll(() => simulator.velocity().linear).toBeGreaterThan(0);
  simulator.stall();
  // Looked for at every frame: a second later the link counts as lost, which ends the touch.
  await app.page.waitForFunction(() =>
    document.querySelector('[data-testid=link-notice], [data-testid=stick-notice]'),
  );
  simulator.resume();
  await expect(app.get('stick-notice')).toHaveText(/Lift your finger/);
  await app.fingers.up();
  await expect(app.get('stick-notice')).toBeHidden();
});
