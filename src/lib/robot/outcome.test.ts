import { expect, test } from 'vitest';

import { outcomeOfServiceReply } from './outcome';

test.each([
  ['nav2_msgs/srv/LoadMap', { result: 1 }, 'failed'],
  ['nav2_msgs/srv/LoadMap', { result: 0 }, 'succeeded'],
  ['nav2_msgs/srv/SaveMap', { result: false }, 'failed'],
  ['slam_toolbox/srv/SaveMap', { result: 255 }, 'failed'],
  ['my_msgs/srv/Count', { result: 1 }, 'succeeded'],
])('N12: %s that answers %j has %s', (type, reply, kind) => {
  expect(outcomeOfServiceReply(type, reply).kind).toBe(kind);
});
