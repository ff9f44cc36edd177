/* `npm run screenshots`: every screen into test-results/screens, and the README's into docs/images. */
import { copyFile } from 'node:fs/promises';

import { test } from './support/test';
import { tourEveryScreen } from './support/tour';

const IN_THE_README = ['control', 'run', 'summary', 'review'];

for (const scheme of ['light', 'dark'] as const) {
  for (const viewport of [
    { width: 844, height: 390 },
    { width: 667, height: 375 },
    { width: 1180, height: 820 },
  ]) {
    const look = `${viewport.width}-${scheme}`;
    const isForReadme = look === '844-light';
    test.describe(() => {
      test.use({ viewport, deviceScaleFactor: isForReadme ? 1.5 : 1 });
      test(look, async ({ app, page, startRobot }) => {
        test.setTimeout(300_000);
        await tourEveryScreen({ app, startRobot }, scheme, async (name) => {
          const path = `test-results/screens/${look}/${name}.png`;
          await page.screenshot({ path });
          if (isForReadme && IN_THE_README.includes(name))
            await copyFile(path, `docs/images/${name}.png`);
        });
      });
    });
  }
}
