import { expect, it } from 'vitest';

import { type Key, pressKey } from './keys';

it.each<[string, Key[], string]>([
  ['', ['4', 'point', 'point', '2'], '4.2'],
  ['', ['1', '8', 'sign'], '-18'],
  ['', ['sign', '1', 'sign'], '1'],
  ['4.2', ['5'], '5'],
  ['-18', ['sign', '2', '0'], '-20'],
  ['4.2', ['erase', '3'], '4.3'],
])('over a stored %j, %j gives %j', (stored, keys, text) => {
  expect(keys.reduce((typed, key, index) => pressKey(typed, key, index === 0), stored)).toBe(text);
});
