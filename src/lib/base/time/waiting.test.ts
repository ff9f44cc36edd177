import { expect, test, vi } from 'vitest';

import { ManualClock } from '@test/support/manualClock';

import { firstValue, sleep } from './waiting';

test('a value reported at once still ends the listener and the deadline', async () => {
  const clock = new ManualClock();
  const stopListening = vi.fn();
  const value = firstValue(clock, { timeoutMs: 100 }, (report) => {
    report('first');
    report('second');
    return stopListening;
  });
  expect(await value).toBe('first');
  expect(stopListening).toHaveBeenCalledOnce();
  expect(clock.pendingTimers).toBe(0);
});

test('the deadline gives null', async () => {
  const clock = new ManualClock();
  const waiting = firstValue(clock, { timeoutMs: 100 }, () => () => undefined);
  expect(await clock.advanceThrough(waiting)).toBeNull();
  expect(clock.uptimeMs()).toBe(100);
});

test('an aborted sleep ends early and leaves no timer', async () => {
  const clock = new ManualClock();
  const controller = new AbortController();
  const sleeping = sleep(clock, 1000, controller.signal);
  controller.abort();
  expect(await sleeping).toBe(false);
  expect(clock.pendingTimers).toBe(0);
});
