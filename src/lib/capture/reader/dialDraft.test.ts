import { expect, it } from 'vitest';

import { checkDraft, draftFor } from './dialDraft';

const PHOTO = { width: 400, height: 200 };

/** Marks at these shares of a scale of 270°. */
function checked(shares: number[], typed: object) {
  const marks = shares.map((share) => {
    const angleRad = (0.75 + 1.5 * share) * Math.PI;
    return { x: 0.5 + 0.2 * Math.cos(angleRad), y: 0.5 + 0.4 * Math.sin(angleRad) };
  });
  const empty = draftFor(null, null, { unit: '', low: null, high: null });
  const spots = [{ x: 0.5, y: 0.5 }, ...marks];
  return checkDraft({ spots, typed: { ...empty.typed, ...typed } }, PHOTO);
}
const EVEN = [0, 0.255, 0.495, 0.75, 1];

it.each([
  ['0', '400', [0, 100, 200, 300, 400]],
  ['-30', '50', [-30, -10, 10, 30, 50]],
  ['0', '1,6', [0, 0.4, 0.8, 1.2, 1.6]],
  ['0', '1', [0, 0.25, 0.5, 0.75, 1]],
])('proposes round values between %s and %s', (mark1, mark5, values) => {
  expect(checked(EVEN, { mark1, mark5 }).values).toEqual(values);
});

it('keeps a typed value, for a scale that is not even', () => {
  expect(checked(EVEN, { mark1: '0', mark3: '150', mark5: '400' }).values[2]).toBe(150);
});

it('has no dial while a mark or an end’s value is missing', () => {
  const ends = { mark1: '0', mark5: '10' };
  expect([checked(EVEN.slice(1), ends).dial, checked(EVEN, { mark1: '0' }).dial]).toEqual([
    null,
    null,
  ]);
});

it.each([
  [{ reading: 'six' }, 'reading'],
  [{ mark5: '1,013' }, 'mark5'],
  [{ low: '7', high: '3' }, 'high'],
  [{ high: '99999999999' }, 'high'],
])('names the field that is at fault in %o', (typed, field) => {
  const { fault, dial } = checked(EVEN, { mark1: '0', mark5: '10', ...typed });
  expect([fault?.field, dial]).toEqual([field, null]);
});
