import { poseMessage } from '@/lib/sim/graph/messages';
import type { Simulator } from '@/lib/sim/simulator';
import { mapPose } from '@/lib/sim/world/world';

import type { ManualClock } from './manualClock';

// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Frame = any;

/** A bare rosbridge client, for testing the simulator without the app's link. */
export async function bridgeClient(clock: ManualClock, simulator: Pick<Simulator, 'dial'>) {
  const texts: string[] = [];
  const state = { isOpen: false, isClosed: false };
  const socket = simulator.dial('ws://127.0.0.1:9090', {
    onOpen: () => (state.isOpen = true),
    onText: (text) => texts.push(text),
    onClose: () => (state.isClosed = true),
  });
  await clock.advanceUntil(() => state.isOpen || state.isClosed);

  const parsed: Frame[] = [];
  const frames = () => {
    for (const text of texts.slice(parsed.length)) parsed.push(JSON.parse(text));
    return parsed;
  };
  const send = (frame: object) => socket.send(JSON.stringify(frame));
  const reply = (id: string) => frames().find((frame) => frame.id === id && 'result' in frame);
  const awaitReply = async (id: string, limitMs?: number) => {
    await clock.advanceUntil(() => reply(id), limitMs);
    return reply(id);
  };
  let count = 0;

  return {
    socket,
    state,
    texts,
    frames,
    send,
    reply,
    awaitReply,
    messages: (topic: string): Frame[] =>
      frames().flatMap((frame) => (frame.topic === topic ? [frame.msg] : [])),
    subscribe: (topic: string, more = {}) => send({ op: 'subscribe', topic, ...more }),
    drive: (x: number, z = 0, topic = '/cmd_vel') =>
      send({ op: 'publish', topic, msg: { linear: { x }, angular: { z } } }),
    call(service: string, args = {}, more = {}) {
      const id = `call-${++count}`;
      send({ op: 'call_service', id, service, args, ...more });
      return awaitReply(id);
    },
    /** Sends a goal to any action, and gives its result. A bare type is one of Nav2's. */
    act(action: string, type: string, args = {}) {
      const id = `goal-${++count}`;
      const action_type = type.includes('/') ? type : `nav2_msgs/action/${type}`;
      send({ op: 'send_action_goal', id, action, action_type, args });
      return awaitReply(id);
    },
    /** Returns the goal's id. */
    navigate(x: number, y: number, theta = 0) {
      const id = `goal-${++count}`;
      send({
        op: 'send_action_goal',
        id,
        action: '/navigate_to_pose',
        action_type: 'nav2_msgs/action/NavigateToPose',
        feedback: true,
        args: { pose: { header: { frame_id: 'map' }, pose: poseMessage(mapPose(x, y, theta)) } },
      });
      return id;
    },
  };
}
