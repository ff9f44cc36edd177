import { expect, test } from 'vitest';

import { safeFileName } from './files';

test.each([
  ['Pompe n°3 / 泵', 'Pompe n°3 _ 泵'],
  ['🗺️', '🗺'],
  ['_\uFE0F', 'unnamed'],
  ['..', 'unnamed'],
  ['nul', '_nul'],
])('%j is %j in a file name', (text, name) => {
  expect(safeFileName(text)).toBe(name);
});
