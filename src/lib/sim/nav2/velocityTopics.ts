import type { SimContext } from '../context';
import type { Nav2Parts } from './parts';
import { read, twist, twistStamped } from '../graph/schemas';
import type { TopicSpec } from '../graph/topic';
import type { Velocity } from '../robot/base';

const stampedTwist = twistStamped.transform((message) => message.twist);

export function addVelocityTopic(
  { graph, faults, recorder }: SimContext,
  topic: string,
  take: (velocity: Velocity) => void,
  spec: Partial<TopicSpec>,
): void {
  const isStamped = (): boolean => faults.has('stamped-velocity');
  const type = (): string => `geometry_msgs/msg/${isStamped() ? 'TwistStamped' : 'Twist'}`;
  graph.addTopic(topic, {
    ...spec,
    type,
    receive(message) {
      const reading = read(isStamped() ? stampedTwist : twist, type(), message);
      if (reading.error !== undefined) return reading.error;
      const velocity = { linear: reading.value.linear.x, angular: reading.value.angular.z };
      take(velocity);
      recorder.add('velocities', { ...velocity, topic });
      return undefined;
    },
  });
}

/** The chain from Nav2's servers to the base, as nav2_bringup wires it. Humble has no monitor in it. */
export function serveVelocityTopics({ context, smoother, lifecycle, isHumble }: Nav2Parts): void {
  const direct = (velocity: Velocity): void => smoother.contend(velocity);
  const whileActive = (take: typeof direct) => (velocity: Velocity) => {
    if (lifecycle.isActive) take(velocity);
  };
  addVelocityTopic(context, '/cmd_vel', direct, {
    isBasic: true,
    publishers: isHumble
      ? ['/velocity_smoother', '/behavior_server']
      : ['/collision_monitor', '/docking_server'],
  });
  addVelocityTopic(
    context,
    '/cmd_vel_nav',
    whileActive((velocity) => smoother.take(velocity)),
    {
      publishers: isHumble ? ['/controller_server'] : ['/controller_server', '/behavior_server'],
      subscribers: ['/velocity_smoother'],
    },
  );
  if (isHumble) return;
  addVelocityTopic(context, '/cmd_vel_smoothed', whileActive(direct), {
    publishers: ['/velocity_smoother'],
    subscribers: ['/collision_monitor'],
  });
}
