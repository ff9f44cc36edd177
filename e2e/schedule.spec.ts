import { formatTimeOfDay } from '@/lib/base/text';

import { addBookmark, buildMission, missionRow } from './support/missions';
import { expect, test } from './support/test';

test('a scheduled round counts down, shows its way home as steps, and Stop switches it off @long', async ({
  app,
  startRobot,
}) => {
  test.slow();
  const { page } = app;
  await app.connect((await startRobot({ speedMps: 2 })).port);
  await addBookmark(app, 'Dock');
  await app.rowAction(app.get('bookmark-row'), 'home');
  await app.tap('field-dock-nav2');
  await app.tap('save');
  await expect(app.get('bookmark-home')).toBeVisible();
  await buildMission(app, 'Night', [{ type: 'wait', durationSec: 1 }]);

  await app.rowAction(missionRow(app, 'Night'), 'schedule');
  await app.fill({ startTime: '25:00' });
  await app.tap('save');
  await expect(app.get('error-startTime')).toBeVisible();
  const startAt = Math.ceil(Date.now() / 60_000 + 30) * 60_000;
  await app.fill({ startTime: formatTimeOfDay(startAt) });
  await app.tap('save');
  await expect(app.get('next-run')).toContainText(formatTimeOfDay(startAt));
  await app.reloadOn('/standby');
  await app.expectLink('Connected');

  await page.evaluate((wantedAt) => {
    const [now, aheadMs] = [Date.now, wantedAt - Date.now()];
    Date.now = () => now() + aheadMs;
  }, startAt - 10_000);
  await expect(app.get('countdown')).toContainText('Night starts in');
  await expect(app.get('last-result')).toContainText('Succeeded', { timeout: 60_000 });
  await app.tap(page.getByText('Summary', { exact: true }).first());
  await expect(app.get('run-step')).toHaveText([/Leave the dock/, /Wait 1 s/, /Go home and dock/]);

  await page.evaluate(() => {
    const now = performance.now.bind(performance);
    performance.now = () => now() + 4 * 60_000;
  });
  await expect(app.get('last-result'), 'it dims when left alone').toBeVisible();
  await app.tap('stop');
  await expect(app.get('next-run')).toBeHidden();
});
