import type { SimContext } from '../context';
import type { Base } from './base';
import { read, twist, twistStamped } from '../graph/schemas';

const stampedTwist = twistStamped.transform((message) => message.twist);

export function serveTeleop({ graph, faults, recorder }: SimContext, base: Base): void {
  const isStamped = (): boolean => faults.has('stamped-velocity');
  const type = (): string => `geometry_msgs/msg/${isStamped() ? 'TwistStamped' : 'Twist'}`;
  graph.addTopic('/cmd_vel', {
    type,
    isBasic: true,
    receive(message) {
      const reading = read(isStamped() ? stampedTwist : twist, type(), message);
      if (reading.error !== undefined) return reading.error;
      const velocity = { linear: reading.value.linear.x, angular: reading.value.angular.z };
      base.command(velocity);
      recorder.add('velocities', velocity);
      return undefined;
    },
  });
}
