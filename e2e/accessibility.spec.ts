import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from './support/test';
import { tourEveryScreen } from './support/tour';

const LEAST_TARGET = 44;

async function checkerFindings(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
}

const smallTargets = (page: Page) =>
  page.evaluate((least) => {
    const controls =
      'button, input, textarea, [role=switch], [role=tab], [role=radio], [role=link], [role=checkbox]';
    return [...document.querySelectorAll<HTMLElement>(controls)]
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < least,
      )
      .map(
        (control) =>
          `${control.offsetWidth}×${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
      );
  }, LEAST_TARGET);

for (const [scheme, viewport] of [
  ['light', { width: 844, height: 390 }],
  ['dark', { width: 667, height: 375 }],
] as const) {
  test.describe(`${scheme} at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });
    test('every screen passes WCAG AA, with targets of 44 and Stop on top @long', async ({
      app,
      page,
      startRobot,
    }) => {
      test.setTimeout(300_000);
      await tourEveryScreen({ app, startRobot }, scheme, async (name) => {
        expect.soft(await checkerFindings(page), name).toEqual([]);
        expect.soft(await smallTargets(page), name).toEqual([]);
        const topRight = await page.evaluate(() =>
          document
            .elementFromPoint(innerWidth - 50, 28)
            ?.closest('button')
            ?.getAttribute('data-testid'),
        );
        expect.soft(topRight, name).toBe('stop');
      });
    });
  });
}
