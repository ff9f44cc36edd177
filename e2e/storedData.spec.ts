import { leaveApp, readDatabaseFile, replaceDatabaseFile } from './support/storedData';
import { expect, test } from './support/test';

const USER_VERSION_OFFSET = 60;

for (const [what, patch, words] of [
  ['from a newer version', { at: USER_VERSION_OFFSET, bytes: [0, 0, 1, 0] }, 'newer version'],
  ['that is damaged', { at: 4096, bytes: Array(200).fill(255) }, 'damaged'],
] as const) {
  test(`data ${what} gets a clear message and is left untouched`, async ({ app, page }) => {
    await app.addProfile({});
    await leaveApp(page);
    const before = await readDatabaseFile(page);
    before.set(patch.bytes, patch.at);
    await replaceDatabaseFile(page, before);
    await page.goto('/');
    await expect(app.get('trouble')).toContainText(words);
    expect((await readDatabaseFile(page)).equals(before)).toBe(true);
  });
}

test('the browser is asked to keep what is stored', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      sessionStorage.setItem('asked to persist', 'yes');
      return false;
    };
  });
  await page.reload();
  await app.addProfile({});
  expect(await page.evaluate(() => sessionStorage.getItem('asked to persist'))).toBe('yes');
});

test('a second tab neither connects nor saves until the first has closed @long', async ({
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
