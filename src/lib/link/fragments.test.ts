import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FragmentJoiner } from './fragments';

const piece = (data: string, num: number, total: number, id: unknown = '0') =>
  JSON.stringify({ op: 'fragment', id, data, num, total });

const wholeFrames = (texts: string[]) => {
  const joiner = new FragmentJoiner();
  return texts.map((text) => joiner.accept(text)).filter((text) => text !== null);
};

test('any text comes back whole, however it is cut', () => {
  const property = fc.property(
    fc.array(fc.string({ unit: 'binary' }), { minLength: 1 }),
    (cuts) => {
      const pieces = cuts.map((data, num) => piece(data, num, cuts.length));
      expect(wholeFrames(pieces)).toEqual([cuts.join('')]);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('piece 0 starts afresh, and a gap costs one message', () => {
  const cutOff = [piece('old', 0, 3), piece('er', 1, 3)];
  const gapped = [piece('a', 0, 3), piece('c', 2, 3)];
  const sound = [piece('ne', 0, 2), piece('w', 1, 2)];
  expect(wholeFrames([...cutOff, ...gapped, ...sound])).toEqual(['new']);
});

test('other frames and other ids pass between the pieces', () => {
  const between = JSON.stringify({ op: 'publish', msg: { op: 'fragment' } });
  const texts = [
    piece('a', 0, 2),
    piece('x', 0, 2, 7),
    between,
    piece('b', 1, 2),
    piece('y', 1, 2, 7),
  ];
  expect(wholeFrames(texts)).toEqual([between, 'ab', 'xy']);
});
