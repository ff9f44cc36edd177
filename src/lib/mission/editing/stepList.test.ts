import fc from 'fast-check';
import { expect, test } from 'vitest';

import { aStep } from '@test/support/builders';

import { newStep, type StepDraft } from './stepDraft';
import {
  blockAt,
  type Direction,
  foldedRows,
  insertAfter,
  moveSpan,
  rowDragOf,
  shiftedStart,
  waypointNumbers,
} from './stepList';
import type { StepType } from '../../model/mission';

/** Capitals are waypoints. */
const stepsOf = (letters: string) =>
  [...letters].map((id) => aStep(id === id.toUpperCase() ? 'waypoint' : 'wait', { id }));
const lettersOf = (steps: readonly StepDraft[]) => steps.map(({ id }) => id).join('');

function shift(steps: readonly StepDraft[], index: number, direction: Direction) {
  const to = shiftedStart(steps, index, direction);
  return to === null ? null : moveSpan(steps, blockAt(steps, index), to);
}

test.each([
  ['zAabBcC', 'B', 'up', 'zBcAabC'],
  ['zAabBcC', 'A', 'down', 'zBcAabC'],
  ['zAabBcC', 'B', 'down', 'zAabCBc'],
  ['zAabBcC', 'c', 'up', 'zAabcBC'],
  ['zAabBcC', 'b', 'down', 'zAaBbcC'],
  ['zAabBcC', 'A', 'up', null],
  ['zAabBcC', 'z', 'up', null],
  ['zAabBc', 'B', 'down', null],
] as const)('in %s, moving %s %s gives %s', (letters, moved, direction, expected) => {
  const steps = shift(stepsOf(letters), letters.indexOf(moved), direction);
  expect(steps && lettersOf(steps)).toBe(expected);
});

test('a moved waypoint leaves every step with the waypoint that it had, and moves back', () => {
  const owners = (steps: readonly StepDraft[]) => {
    let owner = '';
    return Object.fromEntries(
      steps.map(({ id, type }) => [id, (owner = type === 'waypoint' ? id : owner)]),
    );
  };
  const lists = fc.shuffledSubarray([...'ABCDEabcdefgh'], { minLength: 1 });
  const property = fc.property(lists, fc.nat(), (letters, pick) => {
    const steps = stepsOf(letters.join(''));
    const index = pick % steps.length;
    const moved = steps[index]?.type === 'waypoint' && shift(steps, index, 'down');
    if (!moved) return;
    expect(owners(moved)).toEqual(owners(steps));
    expect(shift(moved, moved.indexOf(steps[index]!), 'up')).toEqual(steps);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('a new step follows the given one, and a new waypoint follows that one’s whole group', () => {
  expect(lettersOf(insertAfter(stepsOf('AabB'), 1, stepsOf('n')))).toBe('AanbB');
  expect(lettersOf(insertAfter(stepsOf('AabB'), 1, stepsOf('Nn')))).toBe('AabNnB');
  expect(lettersOf(insertAfter([], -1, stepsOf('N')))).toBe('N');
});

test('steps carry the number of their waypoint', () => {
  expect(waypointNumbers(stepsOf('zAaBCc'))).toEqual([0, 1, 1, 2, 3, 3]);
});

test('a long mission folds every waypoint but the open one, and drags by those rows', () => {
  const steps = [
    'wait',
    'waypoint',
    'capture',
    'waypoint',
    'wait',
    'capture',
    'waypoint',
    'capture',
  ].map((type, index) => newStep(type as StepType, `s${index}`));
  const startsOf = (openId: string | null) => foldedRows(steps, openId).map(({ start }) => start);
  expect(startsOf(null)).toEqual([0, 1, 3, 6]);
  expect(startsOf('s5')).toEqual([0, 1, 3, 4, 5, 6]);
  expect(foldedRows(steps.slice(0, 6), null)).toHaveLength(6);

  const rows = foldedRows(steps, 's5');
  expect(rowDragOf(steps, rows, 2)).toEqual({
    block: { start: 3, end: 6 },
    lifted: { start: 2, end: 5 },
    places: [1, 2, 3],
    starts: [0, 1, 3, 5],
  });
  expect(rowDragOf(steps, rows, 3).starts).toEqual([0, 1, 3, 4, 5, 7]);
});
