import { aMission, aStep } from '@test/support/builders';

import { centreOf } from './support/fingers';
import { addStep, buildMission, draftMission, missionRow } from './support/missions';
import type { Operator } from './support/operator';
import { plantMission } from './support/runs';
import { BRIDGES, expect, test } from './support/test';

const waits = (...seconds: number[]) =>
  seconds.map((durationSec) => ({ type: 'wait', durationSec }) as const);
const handle = (app: Operator, index: number) => centreOf(app.get('step-handle').nth(index));
const row = (app: Operator, text: string) => app.get('step-row').filter({ hasText: text });
const expectRows = (app: Operator, ...starts: string[]) =>
  expect(app.get('step-row')).toHaveText(starts.map((start) => new RegExp(`^${start}`)));

for (const bridge of BRIDGES) {
  test(`check 11: a dragged step keeps its place after reopening (${bridge})`, async ({
    app,
    startRobot,
  }) => {
    await app.connect((await startRobot({ bridge })).port);
    await buildMission(app, 'Order', waits(1, 2, 3));
    await app.rowAction(missionRow(app, 'Order'), 'edit');
    await app.fingers.drag(await handle(app, 0), await handle(app, 2));
    await expectRows(app, 'Wait 2', 'Wait 3', 'Wait 1');
    await app.fingers.drag(await handle(app, 1), await handle(app, 0));
    await app.tap('save');
    await expect(missionRow(app, 'Order')).toBeVisible();

    await app.reloadOn('/missions');
    await app.rowAction(missionRow(app, 'Order'), 'edit');
    await expectRows(app, 'Wait 3', 'Wait 2', 'Wait 1');
  });
}

test('a step held at the edge scrolls the list, and a cancelled touch moves nothing @long', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({})).port);
  const groups = Array.from({ length: 20 }, () => [aStep('waypoint'), aStep('wait')]);
  await plantMission(app, aMission([aStep('wait', { label: 'Mover' }), ...groups.flat()]));
  await app.rowAction(app.get('mission-row'), 'edit');
  await expect(app.get('step-row')).toHaveCount(21);

  await app.tap(row(app, 'Mover'));
  const start = await handle(app, 0);
  await app.fingers.down(start);
  await app.fingers.moveTo({ ...start, y: start.y + 100 });
  await app.fingers.cancel();
  await expect(app.get('step-row').first()).toContainText('Mover');

  await app.fingers.down(start);
  await app.fingers.moveTo({ ...start, y: 385 });
  await expect(app.get('step-row').nth(-1)).toBeInViewport({ ratio: 0.9 });
  await expect
    .poll(() =>
      app.get('steps').evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop),
    )
    .toBeLessThan(1);
  await app.fingers.up();
  await expect(app.get('step-row').last()).toContainText('Mover');
});

test('a waypoint is moved, deleted and brought back with its steps @long', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({})).port);
  await draftMission(app, 'Groups', [{ type: 'waypoint', label: 'Pump' }, ...waits(1)]);
  await addStep(app, { type: 'waypoint', label: 'Tank' });
  await addStep(app, { type: 'capture' });

  await app.rowAction(row(app, 'Tank'), 'move-up');
  await expectRows(app, '1Tank', 'Capture', '2Pump', 'Wait 1');
  await app.rowAction(row(app, 'Tank'), 'delete-with-steps');
  await expectRows(app, '1Pump', 'Wait 1');
  await app.tap('undo');
  await expectRows(app, '1Tank', 'Capture', '2Pump', 'Wait 1');
  await app.fingers.drag(await handle(app, 2), await handle(app, 0));
  await expectRows(app, '1Pump', 'Wait 1', '2Tank', 'Capture');

  await app.tap(row(app, 'Pump'));
  await app.tap('field-onFailure-skipWithSteps');
  await app.tap('tab-more');
  await app.tap('share-rules');
  await app.tap('dialog-confirm');
  await expect(row(app, 'Tank')).toContainText('Skipped if missed');
});
