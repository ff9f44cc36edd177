import { addBookmark, addStep, buildMission, draftMission, missionRow } from './support/missions';
import type { Operator } from './support/operator';
import { passPreflight } from './support/runs';
import { BRIDGES, expect, test } from './support/test';

const SERVICE = { type: 'service', target: '/trigger_ok', msgType: 'std_srvs/Trigger' } as const;

async function expectRunToSucceed(app: Operator) {
  await passPreflight(app);
  await expect(app.get('run-state')).toHaveText(/succeeded/i, { timeout: 30_000 });
}

for (const bridge of BRIDGES) {
  test(`check 10: a payload that is not JSON blocks the save (${bridge})`, async ({
    app,
    startRobot,
  }) => {
    await app.connect((await startRobot({ bridge })).port);
    await draftMission(app, 'Lift', [
      { ...SERVICE, msgType: 'std_srvs/SetBool', payload: '{data: true}', timeoutSec: 0 },
      { type: 'wait', durationSec: 2 },
    ]);
    await app.tap('save');
    await expect(app.get('error-payload')).toContainText('quotes around each name');
    await expect(app.get('error-payload')).toBeInViewport({ ratio: 1 });
    await expect(app.get('field-payload')).toHaveValue('{data: true}');

    await app.fill({ payload: '{"data": true}', timeoutSec: 5 });
    await expect(app.get('error-payload')).toBeHidden();
    await app.tap('save');
    await expect(missionRow(app, 'Lift')).toContainText('2 steps');
  });
}

test('every kind of step is kept as it was entered', async ({ app, startRobot }) => {
  await app.connect((await startRobot({})).port);
  await addBookmark(app, 'Pompe n°3 / 泵', { x: 1.5, y: -1 });
  await buildMission(
    app,
    '<b>x</b>',
    [
      { type: 'waypoint', bookmark: 'Pompe n°3 / 泵', retries: 2, onFailure: 'skipWithSteps' },
      { type: 'wait', durationSec: '0,5' },
      { type: 'capture' },
      { ...SERVICE, timeoutSec: 12, onFailure: 'skip' },
      { type: 'publish', label: 'Hello', target: 'chatter', msgType: 'std_msgs/String' },
      { type: 'action', target: '/spin', msgType: 'nav2_msgs/action/Spin' },
    ],
    ['loop', 'carryOnAfterLinkLoss'],
  );
  await app.reloadOn('/missions');
  await expect(missionRow(app, '<b>x</b>')).toContainText('6 steps · loops');
  await app.rowAction(missionRow(app, '<b>x</b>'), 'edit');
  await expect(app.get('step-row')).toHaveText([
    /^1Pompe n°3 \/ 泵.*Skipped if missed/,
    'Wait 0.5 s',
    'Capture image',
    'Trigger ok/trigger_ok · Skipped if it fails',
    'Hello/chatter',
    /\/spin/,
  ]);
  await expect(app.get('field-carryOnAfterLinkLoss')).toBeChecked();
  await app.tap(app.get('step-row').nth(3));
  await expect(app.get('field-msgType')).toHaveValue('std_srvs/srv/Trigger');
  await app.tap('tab-more');
  await expect(app.get('field-timeoutSec')).toHaveValue('12');
  await expect(app.get('field-payload')).toHaveValue('{}');
});

test('a blocked save shows each thing that is missing or out of range', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({})).port);
  await draftMission(app, '', []);
  await app.tap('save');
  await expect(app.get('error-name')).toHaveText('Enter a name');
  await expect(app.get('error-steps')).toBeInViewport();

  await app.fill({ name: 'Round' });
  await app.tap('add-step');
  await app.tap('add-step-waypoint');
  await addStep(app, { type: 'wait', durationSec: 3601 });
  await addStep(app, { ...SERVICE, timeoutSec: 0 });
  await app.tap('save');
  await expect(app.get('error-pose')).toBeInViewport();
  await app.tap('pick-robot-pose');
  await app.tap('save');
  await expect(app.get('error-durationSec')).toHaveText('Enter a number from 0.1 to 3600 s');
  await app.fill({ durationSec: 3600 });
  await app.tap('save');
  await expect(app.get('error-timeoutSec')).toBeInViewport({ ratio: 1 });
  await app.fill({ timeoutSec: 1 });
  await app.tap('save');
  await expect(missionRow(app, 'Round')).toContainText('3 steps');
});

test('unsaved changes are not lost without a question', async ({ app, startRobot }) => {
  await app.connect((await startRobot({})).port);
  await buildMission(app, 'Round', [{ type: 'wait', durationSec: 2 }]);
  await app.rowAction(missionRow(app, 'Round'), 'edit');
  await app.tap('step-row');
  await app.tap('back');

  await app.rowAction(missionRow(app, 'Round'), 'edit');
  await app.tap('step-row');
  await app.fill({ durationSec: 9 });
  await app.tap('back');
  await app.tap('dialog-cancel');
  await app.tap('menu');
  await app.tap('menu-bookmarks');
  await app.tap('dialog-cancel');
  await expect(app.get('field-durationSec')).toHaveValue('9');
  await app.tap('back');
  await app.tap('dialog-confirm');
  await app.rowAction(missionRow(app, 'Round'), 'edit');
  await expect(app.get('step-row')).toHaveText('Wait 2 s');
});

test('a draft outlasts other screens and a reload, and leaving offers Save', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({})).port);
  await draftMission(app, 'Round', [{ type: 'wait', durationSec: '0,2' }]);
  await app.tap('step-test');
  await expectRunToSucceed(app);
  await app.open('control');
  await app.open('missions');
  await expect(app.get('draft-row')).toContainText('RoundUnsaved draft · 1 step');
  await app.reloadOn('/missions');

  await app.tap('draft-continue');
  await expect(app.get('step-row')).toHaveText('Wait 0.2 s');
  await app.tap('back');
  await app.tap('dialog-save');
  await expect(missionRow(app, 'Round')).toContainText('1 step');
  await expect(app.get('draft-row')).toBeHidden();
});

test('edits that were discarded in Missions stay discarded', async ({ app, startRobot }) => {
  await app.connect((await startRobot({})).port);
  const waits = [0.2, 0.3].map((durationSec) => ({ type: 'wait', durationSec }) as const);
  await buildMission(app, 'Round', waits);
  await app.rowAction(missionRow(app, 'Round'), 'edit');
  await app.rowAction(app.get('step-row').first(), 'delete');
  await app.tap(app.get('step-row'));
  await app.tap('step-test');
  await expectRunToSucceed(app);
  await app.open('missions');
  await app.rowAction(app.get('draft-row'), 'delete');
  await app.tap('dialog-confirm');
  await app.rowAction(missionRow(app, 'Round'), 'edit');
  await expect(app.get('step-row')).toHaveCount(2);
  await app.fill({ name: 'Night' });
  await app.tap('save');
  await expect(missionRow(app, 'Night')).toContainText('2 steps');
});

test('with no map ever seen, waypoints are typed or imported, and not pressed', async ({
  app,
  startRobot,
}) => {
  await app.connectBlind((await startRobot({ faults: ['no-map'] })).port);
  await draftMission(app, 'Blind', []);
  await expect(app.get('place-waypoints')).toBeDisabled();
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('import-waypoints');
  const buffer = Buffer.from('name;x;y;heading\nPump;1,5;2;90');
  await (await choosing).setFiles({ name: 'round.csv', mimeType: 'text/csv', buffer });
  await expect(app.get('step-row')).toHaveText('1Pump');

  await app.tap('step-row');
  const place = app.page.getByText(/^Place: /);
  await expect(place).toHaveText('Place: 1.50, 2.00 m · 90°');
  await expect(app.get('pick-on-map')).toBeDisabled();
  await app.tap('type-pose');
  await app.fill({ x: '-3' });
  await app.tap('dialog-confirm');
  await expect(place).toHaveText('Place: -3.00, 2.00 m · 90°');
  await app.tap('undo');
  await expect(place).toContainText('1.50');
});

test('a service picked from the robot brings its type, and can be tested unsaved @long', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({});
  await app.connect(port);
  await draftMission(app, 'Lift', [{ type: 'service', target: 'trigger' }]);
  await app.tap('suggest-target');
  await app.tap(app.get('suggestion').getByText('/trigger_ok'));
  await expect(app.get('field-msgType')).toHaveValue('std_srvs/srv/Trigger');

  await app.tap('step-test');
  await expectRunToSucceed(app);
  expect(simulator.log.calls.filter(({ service }) => service === '/trigger_ok')).toHaveLength(1);
  await app.tap('back');
  await expect(app.get('field-name')).toHaveValue('Lift');
  await expect(app.get('field-target')).toHaveValue('/trigger_ok');
});

test('a picked service brings its fields, and a misspelt one blocks the save', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({})).port);
  await draftMission(app, 'Lamp', [{ type: 'service', target: 'set_bool' }]);
  await app.tap('suggest-target');
  await app.tap('suggestion');
  await expect(app.get('field-payload')).toHaveValue('{ "data": false }');
  await app.fill({ payload: '{"dta": true}' });
  await app.tap('save');
  await expect(app.get('error-payload')).toHaveText('There is no field dta. Use data');
});

test('waypoints taught from the editor join what was typed there @long', async ({
  app,
  startRobot,
}) => {
  await app.connect((await startRobot({})).port);
  await draftMission(app, 'Gauges', []);
  await app.tap('field-loop');
  await app.tap('teach');
  await expect(app.get('camera-frame')).toBeVisible();
  await app.tap('add-waypoint-here');
  await app.fill({ name: 'Pump 3' });
  await app.tap('save');
  await expect(app.page.getByText('1 waypoint')).toBeVisible();
  await app.tap('teachSession-done');

  await expect(app.get('step-row')).toHaveText([/Pump 3/, /Capture image/]);
  await app.tap(app.get('step-row').first());
  await expect(app.get('reference-photo')).toBeVisible();
  await addStep(app, { type: 'wait', durationSec: 1 });
  await app.tap('save');
  await expect(missionRow(app, 'Gauges')).toContainText('3 steps · loops');
});

test('the templates run as they come, from the step that is chosen @long', async ({
  app,
  startRobot,
}) => {
  const { port, simulator } = await startRobot({});
  await app.connect(port);
  simulator.putOnDock();
  await draftMission(app, 'Chores', [SERVICE]);
  for (const template of ['undock', 'clearCostmaps', 'spin', 'dock']) {
    await app.tap('add-step');
    await app.tap(`template-${template}`);
  }
  await app.rowAction(app.get('step-row').nth(1), 'run-from-here');
  await expectRunToSucceed(app);
  expect(simulator.log.goals.map(({ action }) => action)).toEqual([
    '/undock_robot',
    '/spin',
    '/dock_robot',
  ]);
  const services = simulator.log.calls.map(({ service }) => service);
  expect(services.filter((service) => service.includes('clear_entirely'))).toHaveLength(2);
  expect(services).not.toContain(SERVICE.target);
});
