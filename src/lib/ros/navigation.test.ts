import { expect, test } from 'vitest';

import { failureOf, missedWaypointsOf, NAVIGATOR } from './navigation';

test.each([
  [NAVIGATOR.type, { error_code: 208, error_msg: '' }, 'No route to the goal (code 208)'],
  [NAVIGATOR.type, { error_code: 105, error_msg: 'slip' }, 'The robot is stuck (code 105): slip'],
  [NAVIGATOR.type, { error_code: 4242 }, 'The robot reported an error (code 4242)'],
  ['arm_msgs/action/Lift', { error_code: 208 }, 'The robot reported an error (code 208)'],
  [NAVIGATOR.type, { error_code: 0, error_msg: '' }, null],
  [NAVIGATOR.type, { result: {} }, null],
  [NAVIGATOR.type, undefined, null],
])('%s with %j reads %s', (type, result, words) => {
  expect(failureOf(type, result)?.message ?? null).toBe(words);
});

/** The first and last error code of each action of nav2_msgs, from Jazzy to Rolling. */
test.each([
  ['FollowPath', 100, 108],
  ['ComputePathToPose', 200, 208],
  ['ComputePathThroughPoses', 300, 309],
  ['ComputeAndTrackRoute', 400, 407],
  ['SmoothPath', 500, 505],
  ['FollowWaypoints', 600, 603],
  ['Spin', 700, 703],
  ['BackUp', 710, 714],
  ['DriveOnHeading', 720, 724],
  ['AssistedTeleop', 730, 733],
  ['Wait', 740, 741],
  ['FollowObject', 801, 804],
  ['FollowObject', 899, 899],
  ['DockRobot', 901, 907],
  ['NavigateToPose', 9000, 9003],
  ['NavigateThroughPoses', 9100, 9103],
])('each code of %s has words', (action, first, last) => {
  for (let code = first; code <= last; code++) {
    const failure = failureOf(`nav2_msgs/action/${action}`, { error_code: code });
    expect(failure).toEqual({ errorCode: code, message: expect.not.stringContaining('an error') });
  }
});

test("FollowObject's 902 is not the dock's", () => {
  const wordsOf = (action: string) => failureOf(`nav2_msgs/action/${action}`, { error_code: 902 });
  expect(wordsOf('FollowObject')?.message).toBe('Could not see the object (code 902)');
  expect(wordsOf('DockRobot')?.message).toBe('The dock is invalid (code 902)');
});

test.each([
  ['Humble', [0, 2], { message: 'Missed poses 1, 3' }],
  [
    'Jazzy',
    [{ index: 1, error_code: 204 }],
    { message: 'Missed pose 2: The goal is outside the map (code 204)', errorCode: 204 },
  ],
  ['Kilted', [{ waypoint_index: 4, waypoint_status: 3 }], { message: 'Missed pose 5' }],
  ['any release', [], null],
])('missed waypoints on %s', (_, missed, failure) => {
  expect(missedWaypointsOf({ missed_waypoints: missed })).toEqual(failure);
});
