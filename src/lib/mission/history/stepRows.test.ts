import { expect, test } from 'vitest';

import { aMission, aStep } from '@test/support/builders';
import { aPhoto } from '@test/support/photos';

import { photoFinder, rowWords, stepRows } from './stepRows';
import type { StepType } from '../../model/mission';
import { PENDING, type RunPlan, type StepResult } from '../../model/run';

function rowsOf(...steps: [StepType, Partial<StepResult>?][]) {
  const plan = { mission: aMission(steps.map(([type]) => aStep(type))) } as unknown as RunPlan;
  return stepRows(
    plan,
    steps.map(([, result]) => ({ ...PENDING, ...result })),
    2,
  );
}

const indexesOf = (rows: ReturnType<typeof rowsOf>) =>
  rows.map(({ lead, folded }) => [lead, ...folded].map(({ index }) => index));

test('a waypoint’s steps fold into its row, in order, until that is full', () => {
  const rows = rowsOf(
    ['wait'],
    ['wait'],
    ['waypoint'],
    ['wait'],
    ['capture'],
    ['publish'],
    ['capture'],
    ['waypoint'],
  );
  expect(indexesOf(rows)).toEqual([[0], [1], [2, 3, 4], [5, 6], [7]]);
});

test('a step that went wrong has a row with its reason, unless it went with its waypoint', () => {
  const rows = rowsOf(
    ['waypoint', { state: 'succeeded', durationMs: 41_000 }],
    ['service', { state: 'skipped', message: 'motor fault' }],
    ['capture', { state: 'succeeded' }],
    ['waypoint', { state: 'skipped', message: 'No route' }],
    ['capture', { state: 'skipped', code: 'skippedWithWaypoint' }],
  );
  expect(indexesOf(rows)).toEqual([[0], [1, 2], [3, 4]]);
  expect(rows.map((row) => rowWords(row, 40_000))).toEqual([
    '41 s · usual 40 s',
    'motor fault',
    'No route · 1 step skipped with it',
  ]);
});

test('a failure’s photo goes with a step that failed, and not with one that then succeeded', () => {
  const step = aStep('waypoint');
  const failure = aPhoto({ kind: 'failure', stepId: step.id });
  const photoAfter = (state: StepResult['state']) =>
    photoFinder([failure])({ index: 0, step, result: { ...PENDING, state } });
  expect([photoAfter('skipped'), photoAfter('succeeded')]).toEqual([failure, undefined]);
});
