import { expect, type Locator, type Page } from '@playwright/test';

import type { Operator } from './operator';

/** The picture that an element holds, once it has loaded. */
export async function loadedPicture(holder: Locator) {
  const image = holder.locator('img').last();
  await expect
    .poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth))
    .toBeGreaterThan(0);
  return image;
}

/** The bytes of the files that the app keeps in a profile's folder of this name. */
export async function storedFiles(page: Page, folder: string) {
  const files = await page.evaluate(async (name) => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('robot-navigation-control-files'));
    const store = db.transaction('files').objectStore('files');
    const [paths, contents] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    db.close();
    return contents.filter((_, index) => String(paths[index]).includes(`/${name}/`));
  }, folder);
  return files.map((bytes: Uint8Array) => Buffer.from(bytes));
}

/** Answers the open name dialog, as with the keyboard's Done key. */
export async function typeName(app: Operator, title: RegExp, name: string) {
  const field = app.page.getByRole('dialog', { name: title }).getByTestId('field-name');
  await expect(field).toBeFocused();
  await field.fill(name);
  await field.press('Enter');
  await expect(field).toBeHidden();
}
