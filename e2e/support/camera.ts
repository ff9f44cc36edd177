import { expect, type Locator } from '@playwright/test';

import { distanceM, type Point } from '@/lib/base/geometry/pose';
import { readFrameNote } from '@/lib/sim/picture/frameNote';

import { untilIdle } from './idle';
import type { Operator } from './operator';

/** The picture that an element holds, once it has loaded. */
export async function loadedPicture(holder: Locator) {
  const image = holder.locator('img').last();
  await expect
    .poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth))
    .toBeGreaterThan(0);
  return image;
}

/** The simulator draws and sends its frames late on a busy machine. */
export async function untilFrameFrom(holder: Locator, spot: Point) {
  const image = await loadedPicture(holder);
  const offM = async () => {
    const bytes = Buffer.from((await image.getAttribute('src'))!.split(',')[1]!, 'base64');
    return distanceM(readFrameNote(bytes)!.pose, spot);
  };
  await expect.poll(offM).toBeLessThan(0.001);
}

/** Answers the open name dialog, as with the keyboard's Done key. */
export async function typeName(app: Operator, title: RegExp, name: string) {
  const field = app.page.getByRole('dialog', { name: title }).getByTestId('field-name');
  await expect(field).toBeFocused();
  await field.fill(name);
  await field.press('Enter');
  await expect(field).toBeHidden();
  await untilIdle(app.page);
}
