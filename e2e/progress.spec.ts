import { aMission, aPose, aStep } from '@test/support/builders';
import { ROOM } from '@test/support/simulator';

import { centreOf } from './support/fingers';
import { draftMission, missionRow } from './support/missions';
import { expectRun, plantMission, startRun } from './support/runs';
import { expect, test } from './support/test';

const round = (...places: [label: string, x: number, y: number][]) =>
  aMission(
    places.flatMap(([label, x, y]) => [
      aStep('waypoint', { label, pose: aPose(x, y) }),
      aStep('capture'),
    ]),
    { name: 'Round' },
  );

test('five waypoints fit a phone, in the editor, the run and the summary @long', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({ world: ROOM })).port);
  await plantMission(
    app,
    round(['A', 5, -2], ['B', -3, 0], ['C', 0, 3], ['D', 1, 1], ['E', -2, 2]),
  );
  await app.rowAction(missionRow(app, 'Round'), 'edit');
  await expect(app.get('step-row').nth(4)).toBeInViewport({ ratio: 1 });
  const handle = (index: number) => centreOf(app.get('step-handle').nth(index));
  await app.fingers.drag(await handle(1), await handle(3));
  await app.tap(app.get('step-row').nth(3));
  await expect(app.get('step-row')).toHaveText([
    /^1A/,
    /^2C/,
    /^3D/,
    /^4B/,
    'Capture image',
    /^5E/,
  ]);
  await app.tap('save');

  await startRun(app);
  await expect(app.get('run-step').nth(9)).toBeInViewport({ ratio: 1 });
  await app.tap('run-abort');
  await expectRun(app, 'Aborted');
  await expect(app.get('run-step').nth(9)).toBeInViewport({ ratio: 1 });
});

test('a blocked waypoint is named beforehand, explained afterwards, and tried again @long', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({ world: ROOM, recoveryRetries: 0, speedMps: 1.5 });
  const removeCart = simulator.block(aPose(3, -1));
  await app.connect(port);
  await plantMission(app, round(['Door', 1.2, 1.2], ['Pump', 3, -1]));
  await app.rowAction(missionRow(app, 'Round'), 'edit');
  await app.tap('check-route');
  await expect(app.page.getByText('No route to Pump')).toBeVisible();
  await expect(app.get('map-checked-route')).toBeVisible();
  await app.tap('back');

  await startRun(app);
  await expectRun(app, 'Failed', 30_000);
  await app.tap(app.get('run-step').nth(2));
  await app.tap('why-stuck');
  await expect(app.get('robot-warnings')).toContainText('failed to plan');
  await expect(app.get('map-costmap')).toBeVisible();
  removeCart();
  await app.tap('clear-costmaps');
  await expectRun(app, 'Succeeded', 30_000);
});

test('a run waits for a person to tap its message', async ({ app, startRobot }) => {
  await app.connect((await startRobot({ world: ROOM })).port);
  await draftMission(app, 'Tray', [{ type: 'wait' }]);
  await app.tap('field-until-person');
  await app.tap('save');
  await expect(app.get('error-prompt')).toBeVisible();
  await app.fill({ prompt: 'Load the tray' });
  await app.tap('save');
  await startRun(app);
  await expect(app.get('wait-confirm')).toContainText('Load the tray');
  await app.tap('wait-confirm');
  await expectRun(app, 'Succeeded');
});
