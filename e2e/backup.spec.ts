import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { aMission, aPose, aProfile, aStep } from '@test/support/builders';

import type { Operator } from './support/operator';
import { expect, test } from './support/test';

async function importFile(app: Operator, path: string) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('import-profile'),
  ]);
  await chooser.setFiles(path);
}

test("the run command's results join their robot, and a backup brings them back after a deletion", async ({
  app,
  page,
  startRobot,
}) => {
  const { port, simulator } = await startRobot();
  const { x, y } = simulator.pose();
  const missions = [aMission([aStep('waypoint', { pose: aPose(x + 0.6, y) }), aStep('capture')])];
  const profile = aProfile({ host: '127.0.0.1', port });
  const [exported, out] = [test.info().outputPath('robot.json'), test.info().outputPath('out')];
  writeFileSync(
    exported,
    JSON.stringify({
      format: 'robot-navigation-control profile',
      version: 1,
      profile,
      bookmarks: [],
      missions,
    }),
  );
  await importFile(app, exported);
  await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'cli/main.ts',
    'run',
    exported,
    '--mission',
    'Patrol',
    '--out',
    out,
  ]);
  await importFile(app, `${out}/${readdirSync(out).find((name) => name.endsWith('.zip'))}`);
  await expect(page.getByText('Lab bot: added 1 run and 1 photo')).toBeVisible();

  const row = app.get('profile-row');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.rowAction(row, 'backup'),
  ]);
  await app.rowAction(row, 'delete');
  await app.tap('dialog-confirm');
  await expect(row).toHaveCount(0);
  await importFile(app, await download.path());

  await app.rowAction(row, 'edit');
  await app.fill({ name: 'Renamed' });
  await app.tap('save');
  await importFile(app, await download.path());
  await expect(page.getByText('nothing new. Newer here: its settings')).toBeVisible();
  await app.tap('toast-link');
  await app.tap('import-replace');
  await expect(row).toContainText('Lab bot');

  await page.reload();
  await app.tap(row);
  await app.open('missions');
  await expect(app.get('mission-row')).toContainText('Succeeded');
  await app.open('gallery');
  await expect(app.get('gallery-image').first()).toBeVisible();
});
