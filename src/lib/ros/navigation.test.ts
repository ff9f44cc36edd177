import { expect, test } from 'vitest';

import { failureWords, NAVIGATE_TYPE } from './navigation';

test.each([
  [NAVIGATE_TYPE, { error_code: 208, error_msg: '' }, 'No route to the goal (code 208)'],
  [NAVIGATE_TYPE, { error_code: 105, error_msg: 'slip' }, 'The robot is stuck (code 105): slip'],
  [NAVIGATE_TYPE, { error_code: 4242 }, 'The robot reported an error (code 4242)'],
  ['arm_msgs/action/Lift', { error_code: 208 }, 'The robot reported an error (code 208)'],
  [NAVIGATE_TYPE, { error_code: 0, error_msg: '' }, null],
  [NAVIGATE_TYPE, { result: {} }, null],
  [NAVIGATE_TYPE, undefined, null],
])('%s with %j reads %s', (type, result, words) => {
  expect(failureWords(type, result)).toBe(words);
});
