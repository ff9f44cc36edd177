import { expect, test } from 'vitest';

import { logError, logEvent, readLog } from './diagnostics';

test('the log keeps its newest 1,000 entries, each of 1,000 characters at most', () => {
  for (let count = 1; count <= 1200; count++) logEvent('link', `event ${count}`);
  logError('storage', 'save', new Error('x'.repeat(5000)));
  const log = readLog();
  expect(log).toHaveLength(1000);
  expect(log[0]?.text).toBe('event 202');
  expect(log.at(-1)?.text).toMatch(/^Could not save: x{984}$/);
});
