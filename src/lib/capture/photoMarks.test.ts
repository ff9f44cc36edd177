import { expect, it } from 'vitest';

import { aPose } from '@test/support/builders';
import { aPhoto } from '@test/support/photos';

import { photoMarks } from './photoMarks';

const waypoint = { id: 'first', number: 1, label: 'Pump', taughtPose: aPose(1, 1) };

it.each([
  ['renamed', 'Main pump', aPose(1, 1), []],
  ['nudged', 'Pump', aPose(1.2, 1), []],
  ['moved', 'Pump', aPose(3, 1), [{ words: 'From another spot', isWarning: false }]],
  ['made into another', 'Valve', aPose(9, 1), [{ words: 'Another place: Pump', isWarning: true }]],
])('marks the photo of a waypoint that has since been %s', (_, label, taughtPose, marks) => {
  expect(photoMarks(aPhoto({ kind: 'step', waypoint }), { label, taughtPose })).toEqual(marks);
});
