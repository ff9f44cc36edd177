import { expect, it } from 'vitest';

import { type Key, pressKey, typingOver } from './keys';

it.each<[string, Key[], string]>([
  ['', ['4', 'point', 'point', '2'], '4.2'],
  ['', ['1', '8', 'sign'], '-18'],
  ['', ['sign', '1', 'sign'], '1'],
  ['4.2', ['5'], '5'],
  ['-18', ['sign', '2', '0'], '-20'],
  ['18', ['sign'], '-18'],
  ['-18', ['sign'], '18'],
  ['18', ['sign', '2'], '-2'],
  ['4.2', ['erase', '3'], '4.3'],
])('over a stored %j, %j gives %j', (stored, keys, text) => {
  expect(keys.reduce(pressKey, typingOver(stored)).text).toBe(text);
});
