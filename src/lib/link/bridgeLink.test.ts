import { expect, test, vi } from 'vitest';

import { ManualClock } from '@test/support/manualClock';

import { BridgeLink } from './bridgeLink';
import type { GoalEnd } from './robotLink';
import type { Dial, SocketHandlers } from '../base/socket';

type Frame = Record<string, unknown>;

/** A link to a peer that opens every socket, and says only what the test tells it to. */
async function linkToQuietPeer() {
  const clock = new ManualClock();
  const sent: { frame: Frame; reply(frame: Frame | string): void }[] = [];
  const open = new Set<SocketHandlers>();
  const dial: Dial = (_url, handlers) => {
    const cancelOpen = clock.after(1, handlers.onOpen);
    const reply = (frame: Frame | string) =>
      handlers.onText(typeof frame === 'string' ? frame : JSON.stringify(frame));
    open.add(handlers);
    return {
      send: (text) => void sent.push({ frame: JSON.parse(text), reply }),
      close: () => (cancelOpen(), void open.delete(handlers)),
    };
  };
  const link = new BridgeLink({ url: '', dial, clock });
  await clock.advance(10);
  const withOp = (op: string) => sent.filter(({ frame }) => frame.op === op);
  const about = (name: string) => sent.filter(({ frame }) => String(frame.topic).endsWith(name));
  return { clock, link, open, withOp, about };
}

const POSE = { topic: '/pose', type: 'a/msg/B', delivery: 'stream' } as const;

test('a topic comes at a whole throttle with a queue, and is muted when its last user leaves', async () => {
  const { clock, link, about } = await linkToQuietPeer();
  const leave = [link.subscribe({ ...POSE, throttleMs: 33.3 }), link.subscribe(POSE)];
  expect(about('/pose')[0]!.frame).toMatchObject({ throttle_rate: 33, queue_length: 1 });
  expect(about('/pose')[1]!.frame).not.toHaveProperty('throttle_rate');
  leave[0]!();
  leave[0]!();
  expect(about('/pose')).toHaveLength(2);
  leave[1]!();
  await clock.advance(1000);
  expect(about('/pose').slice(2)).toMatchObject([
    { frame: { op: 'subscribe', throttle_rate: 1e13, queue_length: 0 } },
  ]);
});

test('a silent latched topic is asked for without its slash, and is then delivered once', async () => {
  const { clock, link, about } = await linkToQuietPeer();
  const heard: unknown[] = [];
  link.on('message:/pose', (message) => heard.push(message));
  link.subscribe({ ...POSE, delivery: 'latched' });
  await clock.advance(500);
  const [plain, fallback] = about('pose');
  expect(plain!.frame).not.toHaveProperty('qos');
  expect(fallback!.frame).toMatchObject({ topic: 'pose', qos: { durability: 'transient_local' } });
  for (const topic of ['pose', '/pose']) plain!.reply({ op: 'publish', topic, msg: 1 });
  await clock.advance(60_000);
  expect([heard, about('pose').length]).toEqual([[1], 2]);
});

test('a bad frame is named, and a listener that throws costs the others nothing', async () => {
  const { link, about } = await linkToQuietPeer();
  const errors = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const heard: unknown[] = [];
  link.on('message:/pose', () => expect.unreachable());
  link.on('message:/pose', (message) => heard.push(message));
  link.on('fault:/pose', (words) => heard.push(words));
  link.subscribe(POSE);
  const { reply } = about('/pose')[0]!;
  reply('{"op":"publish","topic":"\\/pose","msg":[NaN]}');
  reply({ op: 'publish', topic: '/pose', msg: 2 });
  expect(heard).toEqual([expect.stringContaining('/pose was not valid JSON'), 2]);
  expect(errors).toHaveBeenCalledOnce();
  errors.mockRestore();
});

test.each([
  [{ result: true, status: 4 }, 'succeeded'],
  [{ result: true, status: 5 }, 'canceled'],
  [{ result: true, status: 6 }, 'aborted'],
  [{ result: false, status: 6 }, 'aborted'],
  [{ result: true, status: 0 }, 'refused'],
  [{ result: false, status: 0, values: 'No' }, 'refused'],
  [{ result: true }, 'succeeded'],
  [{ result: false }, 'refused'],
  [{}, 'refused'],
])('a result of %j means %s', async (fields, kind) => {
  const { link, withOp } = await linkToQuietPeer();
  const ends: GoalEnd[] = [];
  const handlers = { onFeedback: () => undefined, onEnd: (end: GoalEnd) => ends.push(end) };
  link.sendGoal({ action: '/a', type: 'a/action/B', args: {} }, handlers);
  const { frame, reply } = withOp('send_action_goal')[0]!;
  reply({ op: 'action_result', id: 'another', result: true, status: 4 });
  reply({ op: 'action_result', id: frame.id, ...fields });
  expect(ends).toMatchObject([{ kind }]);
});

test('calls never take the last open socket, so a cancel leaves at once', async () => {
  const { clock, link, open, withOp } = await linkToQuietPeer();
  const socketCount = open.size;
  const call = { service: '/slow', args: {}, timeoutSec: 1 };
  const replies = [1, 2, 3].map(() => link.callService(call));
  void link.callService({ ...call, service: '/cancel', isUrgent: true });
  expect(withOp('call_service').map(({ frame }) => frame.service)).toEqual(['/slow', '/cancel']);
  await clock.advance(1000);
  expect(await replies[2]).toEqual({ kind: 'unanswered', cause: 'timeout' });
  expect(withOp('call_service')[0]!.frame.timeout).toBe(15);
  expect(open.size).toBe(socketCount);
});

test('all consoles share one echo topic, and only a console’s own beats answer it', async () => {
  const [one, other] = [await linkToQuietPeer(), await linkToQuietPeer()];
  const names = [one, other].flatMap(({ withOp }) => withOp('advertise'));
  expect(new Set(names.map(({ frame }) => frame.topic))).toEqual(
    new Set(['/robot_nav_control/echo']),
  );
  const [beat] = one.withOp('publish');
  beat!.reply(other.withOp('publish')[0]!.frame);
  expect(one.link.health.roundTripMs).toBeNull();
  beat!.reply(beat!.frame);
  expect(one.link.health.roundTripMs).not.toBeNull();
});
