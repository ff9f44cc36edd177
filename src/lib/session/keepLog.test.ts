import { expect, test, vi } from 'vitest';

import { keepLog } from './keepLog';
import { forgetLog, logEvent, readLog } from '../base/diagnostics';

function storeHolding(text: string | null) {
  const store = {
    text,
    getItem: async () => store.text,
    setItem: async (_key: string, value: string) => void (store.text = value),
    removeItem: async () => undefined,
  };
  return store;
}

test('the last entry before a crash is there at the next start', async () => {
  forgetLog();
  const store = storeHolding('not JSON');
  const crash = await keepLog(store);
  logEvent('goal', 'sent');
  await vi.waitFor(() => expect(store.text).toContain('sent'));
  crash();
  forgetLog();
  (await keepLog(store))();
  expect(readLog().map(({ text }) => text)).toEqual(['Started', 'sent', 'Started']);
});

test('a full disk loses the stored log, and nothing else', async () => {
  forgetLog();
  const setItem = vi.fn().mockRejectedValue(new Error('full'));
  (await keepLog({ ...storeHolding(null), setItem }))();
  expect(setItem).toHaveBeenCalledOnce();
  expect(readLog()).toHaveLength(1);
});
