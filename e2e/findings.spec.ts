import { plantNights } from './support/nights';
import { expect, test } from './support/test';

test('the morning shows what needs a person, and 40 gauges take a few taps', async ({
  app,
  startRobot,
}) => {
  const gauges = Array.from({ length: 40 }, (_, index) => ({ label: `PI-${101 + index}` }));
  await plantNights(app, (await startRobot({})).port, gauges);

  await test.step('the first screen names all three, though the later nights succeeded', async () => {
    const allThree =
      /Needs attention: 3.*PI-103: 7\.8 bar.*PI-105: Not read.*PI-107: Missed: No route/;
    await app.open('profiles');
    await app.reloadOn('/');
    await expect(app.get('attention')).toHaveText(allThree);
    await app.open('missions');
    await expect(app.get('attention')).toHaveText(allThree);
    await expect(app.get('mission-row')).toContainText(/40 waypoints.*1 out of limits, 1 not read/);
  });

  await test.step('review opens on the findings, and one tap accepts the rest', async () => {
    await app.tap('last-run');
    await expect(app.get('run-findings')).toContainText('Above its limit of 7 bar');
    await app.tap('review-start');
    await expect(app.get('field-reading')).toHaveValue('7.8');
    await expect(app.get('needle')).toBeVisible();
    await app.tap('review-save');
    await expect(app.get('reading-hint')).toContainText('Not read');
    for (const key of ['4', 'point', '6']) await app.tap(`key-${key}`);
    await app.tap('review-save');
    await expect(app.get('review-accept')).toHaveText('Accept 38 readings');
    await app.tap('review-accept');
    await expect(app.get('review-tally')).toHaveText('40 reviewed, 1 flagged');
  });

  await test.step('a finding stays until it is dealt with, through a restart', async () => {
    await app.tap('back');
    await app.tap('attention');
    const rows = app.get('attention-row');
    await expect(rows).toHaveText([/7\.8 bar.*PI-103/, /No route.*PI-107/]);
    await app.tap(rows.last().getByTestId('attention-done'));
    await expect(rows).toHaveCount(1);
    await app.reloadOn('/attention');
    await expect(rows).toHaveText([/7\.8 bar/]);
  });

  await test.step('a corrected photo keeps its OK, and minus turns a number over', async () => {
    await app.tap(app.get('attention-row').getByText('7.8 bar'));
    await app.tap('review-ok');
    await app.tap(app.get('attention-row').getByText('7.8 bar'));
    await app.tap('key-sign');
    await app.tap('review-ok');
    await app.tap(app.get('attention-row').getByText('-7.8 bar. Below its limit'));
    await expect(app.get('review-ok')).toHaveAccessibleName('OK, chosen');
  });
});
