/* Service calls and action goals, each matched to its replies by id. */
import type { RequestSockets } from './requestSockets';
import type {
  ActionGoal,
  GoalEnd,
  GoalHandlers,
  SentGoal,
  ServiceCall,
  ServiceReply,
} from './robotLink';
import type { Bridge } from './wire';
import type { Unsubscribe } from '../base/time/clock';
import { goalEnding } from '../ros/actions';
import type { IncomingFrame } from '../ros/frames';

/** When a bridge's own timeout expires it can freeze every socket for a second, so ours is first. */
const SHORTEST_BRIDGE_TIMEOUT_SEC = 15;

export interface RequestContext {
  bridge: Bridge;
  sockets: RequestSockets;
  onLinkLoss(listener: () => void): Unsubscribe;
}

function refusal(values: unknown): { kind: 'refused'; message: string } {
  const hasWords = typeof values === 'string' && values !== '';
  return { kind: 'refused', message: hasWords ? values : 'The bridge refused the request' };
}

function serviceReply(frame: IncomingFrame, id: string): ServiceReply | null {
  if (frame.op === 'publish' || frame.id !== id) return null;
  if (frame.op === 'status') return frame.level === 'error' ? refusal(frame.msg) : null;
  if (frame.op !== 'service_response') return null;
  if (frame.result !== false) return { kind: 'answered', values: frame.values ?? {} };
  // The service carries on after the bridge has given up on it.
  const hasTimedOut = typeof frame.values === 'string' && frame.values.startsWith('Timeout exceed');
  return hasTimedOut ? { kind: 'unanswered', cause: 'timeout' } : refusal(frame.values);
}

function goalEnd(frame: IncomingFrame): GoalEnd | null {
  if (frame.op === 'status') return frame.level === 'error' ? refusal(frame.msg) : null;
  if (frame.op !== 'action_result') return null;
  const { status, result, values } = frame;
  // `result` is true for an aborted goal too, so it decides only where there is no status.
  const kind = typeof status === 'number' ? goalEnding(status) : result && 'succeeded';
  return kind ? { kind, values } : refusal(values);
}

export function callService(
  { bridge, sockets, onLinkLoss }: RequestContext,
  { service, type, args, timeoutSec, isUrgent = false }: ServiceCall,
  signal?: AbortSignal,
): Promise<ServiceReply> {
  return new Promise((resolve) => {
    const id = bridge.nextId();
    const timeout = Math.max(Math.ceil(timeoutSec), SHORTEST_BRIDGE_TIMEOUT_SEC);
    const settle = (reply: ServiceReply, how: 'answered' | 'abandoned'): void => {
      cancelDeadline();
      stopWatchingLink();
      signal?.removeEventListener('abort', onAbort);
      request.finish(how);
      resolve(reply);
    };
    const giveUp = (cause: 'timeout' | 'linkLost' | 'aborted'): void =>
      settle(request.hasLeft ? { kind: 'unanswered', cause } : { kind: 'notSent' }, 'abandoned');
    const onAbort = (): void => giveUp('aborted');

    const frame = { op: 'call_service', id, service, type, args, timeout };
    const request = sockets.begin(frame, isUrgent, {
      onFrame: (incoming) => {
        const reply = serviceReply(incoming, id);
        if (reply) settle(reply, 'answered');
      },
      onClose: () => giveUp('linkLost'),
    });
    const cancelDeadline = bridge.clock.after(timeoutSec * 1000, () => giveUp('timeout'));
    const stopWatchingLink = onLinkLoss(() => giveUp('linkLost'));
    signal?.addEventListener('abort', onAbort);
  });
}

export function sendGoal(
  { bridge, sockets, onLinkLoss }: RequestContext,
  { action, type, args, wantsFeedback: feedback }: ActionGoal,
  handlers: GoalHandlers,
): SentGoal {
  const id = bridge.nextId();
  const release = (how: 'answered' | 'abandoned'): void => {
    stopWatchingLink();
    request.finish(how);
  };
  const end = (goalEnded: GoalEnd, how: 'answered' | 'abandoned'): void => {
    release(how);
    handlers.onEnd(goalEnded);
  };

  const frame = { op: 'send_action_goal', id, action, action_type: type, args, feedback };
  const request = sockets.begin(frame, false, {
    onFrame: (incoming) => {
      if (incoming.op === 'publish' || incoming.id !== id) return;
      if (incoming.op === 'action_feedback') return handlers.onFeedback(incoming.values);
      const ended = goalEnd(incoming);
      if (ended) end(ended, 'answered');
    },
    onClose: () => end({ kind: request.hasLeft ? 'socketLost' : 'notSent' }, 'abandoned'),
  });
  const stopWatchingLink = onLinkLoss(() => {
    if (!request.hasLeft) end({ kind: 'notSent' }, 'abandoned');
  });

  return {
    get hasLeft() {
      return request.hasLeft;
    },
    cancel() {
      if (!request.hasLeft) return end({ kind: 'notSent' }, 'abandoned');
      const cancel = { op: 'cancel_action_goal', id, action };
      // Old releases know a goal's id on any socket.
      if (!request.send(cancel)) sockets.tell(cancel);
    },
    forget: () => release('abandoned'),
  };
}
