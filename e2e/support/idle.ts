/*
 * A tap returns before the app has answered it: a screen changes some tasks later, and a save after
 * IndexedDB has. Until then the old screen is there to be read and tapped, under the same testIDs.
 */
import type { Page } from '@playwright/test';

declare global {
  interface Window {
    untilIdle?(): Promise<void>;
  }
}

/** Runs in the page, before the app and before a test takes over its clock. */
export function offerIdleWait() {
  const requestFrame = requestAnimationFrame.bind(window);
  const nextFrame = () => new Promise((resolve) => requestFrame(resolve));
  const afterOtherTasks = () => scheduler.postTask(() => undefined, { priority: 'background' });

  const transactions = { begun: 0, ended: 0 };
  const begin = IDBDatabase.prototype.transaction;
  IDBDatabase.prototype.transaction = function (...args) {
    const transaction = begin.apply(this, args);
    transactions.begun++;
    for (const end of ['complete', 'abort'])
      transaction.addEventListener(end, () => transactions.ended++);
    return transaction;
  };

  window.untilIdle = async () => {
    let ended;
    do {
      ended = transactions.ended;
      await afterOtherTasks();
      await nextFrame();
      await afterOtherTasks();
    } while (transactions.begun > ended);
  };
}

/** Until the page has nothing left to run, lay out or store. The benchmark's pages do not wait. */
export const untilIdle = (page: Page) => page.evaluate(() => window.untilIdle?.());
