import { expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import { aPhoto } from '@test/support/photos';

import { photoFileName } from './photoWords';

const waypoint = { id: 'pump', number: 7, label: 'Pump 3', taughtPose: aPose() };

test.each([
  ['step', [], /^07 Pump 3 \d/],
  ['step', ['offPose'], /^07 Pump 3 OFF POSE \d/],
  ['notAtWaypoint', ['offPose'], /^07 Pump 3 NOT AT WAYPOINT \d/],
] as const)('the file of a %s photo with flags %j is named %s', (kind, flags, name) => {
  expect(photoFileName(aPhoto({ kind, waypoint, flags: [...flags] }))).toMatch(name);
});
