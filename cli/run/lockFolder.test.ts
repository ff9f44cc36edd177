import { mkdirSync, mkdtempSync, rmSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { lockFolder } from './lockFolder';

let folder: string;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'lock-'));
  const anHourAhead = Date.now() / 1000 + 3600;
  mkdirSync(join(folder, 'lock'));
  utimesSync(join(folder, 'lock'), anHourAhead, anHourAhead);
});

afterEach(() => {
  vi.useRealTimers();
  rmSync(folder, { recursive: true });
});

test('N14: a lock that is dated ahead is taken once nobody has touched it for a while', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const locking = lockFolder(folder, new AbortController().signal, vi.fn());
  vi.advanceTimersByTime(11_000);
  await expect((await locking)()).resolves.toBeUndefined();
});

test('N14: a signal ends the wait', async () => {
  const stopper = new AbortController();
  const locking = lockFolder(folder, stopper.signal, vi.fn());
  stopper.abort();
  await expect(locking).rejects.toThrow('stopped');
});
