import { expect, test } from 'vitest';

import { aBookmark, aPose, aStep } from '@test/support/builders';

import { checkStep, newStep, placeWaypoint, type StepDraft } from './stepDraft';
import { draftTitle, stepDetail } from './stepWords';
import { templateSteps } from './templates';

test('a new step lacks only what no default can give', () => {
  const types = ['waypoint', 'service', 'publish', 'action', 'wait', 'capture'] as const;
  const missing = types.map((type) =>
    Object.keys(checkStep(newStep(type, 'id')).faults ?? {}).join(),
  );
  expect(missing).toEqual(['pose', 'target,msgType', 'target,msgType', 'target,msgType', '', '']);
});

test('a new waypoint allows 300 s, and a failure ends the run', () => {
  expect(newStep('waypoint', 'id')).toMatchObject({
    timeoutSec: 300,
    retries: 0,
    onFailure: 'stop',
  });
});

test.each(['dock', 'undock', 'spin', 'clearCostmaps'] as const)(
  'the %s template is ready to run',
  (template) => {
    let count = 0;
    const steps = templateSteps(template, () => `id-${++count}`);
    expect(steps.map((step) => checkStep(step).step)).toEqual(steps);
    expect(new Set(steps.map(({ id }) => id)).size).toBe(template === 'clearCostmaps' ? 2 : 1);
  },
);

test('a waypoint is named after its bookmark, unless the user has named it', () => {
  const [dock, pump] = [aBookmark(), aBookmark({ id: 'pump', label: 'Pump', pose: aPose(5, 5) })];
  const all = [dock, pump];
  const atDock = placeWaypoint(aStep('waypoint'), dock, all);
  expect(atDock).toMatchObject({ label: 'Dock', bookmarkId: dock.id, pose: dock.pose });
  expect(placeWaypoint(atDock, pump, all)).toMatchObject({ label: 'Pump', pose: pump.pose });
  expect(placeWaypoint(atDock, aPose(9), all)).toMatchObject({ label: '', bookmarkId: null });
  expect(placeWaypoint({ ...atDock, label: 'Home' }, pump, all).label).toBe('Home');
});

test('a row names a step, and its failure rule where that is not the usual one', () => {
  expect(draftTitle({ ...aStep('wait'), durationSec: '0,5' } as StepDraft)).toBe('Wait 0.5 s');
  expect(draftTitle(aStep('service', { target: '/lift/raise_arm' }))).toBe('Lift raise arm');
  expect(draftTitle(newStep('service', 'id'))).toBe('Service call');
  expect(stepDetail(aStep('capture'), [])).toBe('');
  expect(stepDetail(aStep('service', { label: 'Lift', retries: 2, onFailure: 'skip' }), [])).toBe(
    '/trigger_ok · Skipped if it fails',
  );
});

test('a capture’s limits are typed as numbers are, may be empty, and must be in order', () => {
  const typed = (low: string, high: string) => checkStep({ ...aStep('capture'), low, high });
  expect(typed('-4,2', ' ').step).toMatchObject({ low: -4.2, high: null });
  expect(typed('5', '4').faults).toEqual({ high: expect.stringContaining('not below') });
  expect(typed('low', '4').faults).toEqual({
    low: 'Enter a number of up to 9 digits, such as 4.2',
  });
});
