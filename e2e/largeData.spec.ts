import type { Page } from '@playwright/test';

import { aMission, aStep } from '@test/support/builders';

import { expectRun, plantMission, startRun } from './support/runs';
import { storedEntries } from './support/storedData';
import { expect, test } from './support/test';

const payload = JSON.stringify({ data: 'x'.repeat(60_000) });
const BULKY = aMission([
  aStep('wait', { durationSec: 300 }),
  ...Array.from({ length: 20 }, () => aStep('publish', { payload })),
]);

const journalOf = async (page: Page) =>
  (await storedEntries(page)).filter(({ key }) => /^\d+$/.test(key));

test('with much stored, a run is journaled, survives a reload, and is folded in only at rest @long', async ({
  app,
  page,
  startRobot,
}) => {
  await app.connect((await startRobot()).port);
  await plantMission(app, BULKY);
  await startRun(app);
  await page.waitForTimeout(4000);
  expect((await journalOf(page)).length).toBeGreaterThan(0);

  await page.reload();
  await expectRun(app, 'Paused');
  await app.tap('stop');
  await expectRun(app, 'Aborted');
  await app.open('missions');
  await startRun(app);
  await app.tap('stop');
  await expect.poll(async () => (await journalOf(page)).length, { timeout: 20_000 }).toBe(0);

  await app.open('profiles');
  await app.addProfile({ name: 'Doomed robot' });
  await page.goto('/');
  await app.rowAction(app.get('profile-row').filter({ hasText: 'Doomed' }), 'delete');
  await app.tap('dialog-confirm');
  await expect(app.get('profile-row')).toHaveCount(1);
  const traces = (await storedEntries(page)).filter(({ bytes }) => bytes.includes('Doomed'));
  expect(traces.map(({ key }) => key)).toEqual([]);
});
