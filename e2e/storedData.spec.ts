import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

/** Reads the SQLite file out of IndexedDB, after putting these bytes over it from this offset. */
function storedFile(page: Page, patch?: { at: number; bytes: number[] }) {
  return page.evaluate(async (change) => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('robot-navigation-control-records'));
    const files = database.transaction('files', 'readwrite').objectStore('files');
    const file: Uint8Array = await done(files.get('records.db'));
    if (change) {
      file.set(change.bytes, change.at);
      await done(files.put(file, 'records.db'));
    }
    return file.join();
  }, patch);
}

const USER_VERSION_OFFSET = 60;

for (const [what, patch, words] of [
  ['from a newer version', { at: USER_VERSION_OFFSET, bytes: [0, 0, 1, 0] }, 'newer version'],
  ['that is damaged', { at: 4096, bytes: Array(200).fill(255) }, 'damaged'],
] as const) {
  test(`data ${what} gets a clear message and is left untouched`, async ({ app, page }) => {
    await app.addProfile({});
    await page.waitForTimeout(1500);
    const before = await storedFile(page, { at: patch.at, bytes: [...patch.bytes] });
    await page.reload();
    await expect(app.get('trouble')).toContainText(words);
    expect((await storedFile(page)) === before).toBe(true);
  });
}

test('a second tab neither connects nor saves until the first has closed', async ({
  app,
  page,
  context,
  startRobot,
}) => {
  const { port } = await startRobot();
  await app.connect(port);
  const second = await context.newPage();
  let socketCount = 0;
  second.on('websocket', () => socketCount++);
  await second.goto('/');
  await expect(second.getByTestId('trouble')).toContainText('open in another tab');
  expect(socketCount).toBe(0);

  await page.bringToFront();
  await app.open('profiles');
  await app.addProfile({ name: 'Added meanwhile' });
  await page.close();
  await expect(second.getByTestId('profile-row')).toHaveText([/Lab bot/, /Added meanwhile/]);
  await expect(second.getByTestId('link-badge')).toHaveText('Connected');
});
