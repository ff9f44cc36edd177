import { expect, type Locator } from '@playwright/test';

import type { Operator } from './operator';

/** The picture that an element holds, once it has loaded. */
export async function loadedPicture(holder: Locator) {
  const image = holder.locator('img').last();
  await expect
    .poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth))
    .toBeGreaterThan(0);
  return image;
}

/** Answers the open name dialog, as with the keyboard's Done key. */
export async function typeName(app: Operator, title: RegExp, name: string) {
  const field = app.page.getByRole('dialog', { name: title }).getByTestId('field-name');
  await expect(field).toBeFocused();
  await field.fill(name);
  await field.press('Enter');
  await expect(field).toBeHidden();
}
