/* Service calls and action goals: the operations that get an answer. */
import type { Bridge } from './bridge';
import type { Call, SendGoal } from './operations';
import type { Unsubscribe } from '../../base/time/clock';
import { shortType } from '../graph/schemas';

/** Sends frames to the client. `finish` frees a blocked socket, with or without a last frame. */
export interface Answering {
  send(frame: object): void;
  finish(frame?: object): void;
}

const SERVER_SEARCH_MS = 1000;

export function callService(bridge: Bridge, request: Call, { finish }: Answering): void {
  const { traits, context } = bridge;
  const { service: name, id } = request;
  const service = bridge.findService(name);
  if (traits.isMinimal && !service?.isBasic) return finish();

  let isAnswered = false;
  let cancelTimeout: Unsubscribe | undefined;
  const answer = (values: object | string): void => {
    if (isAnswered) return;
    isAnswered = true;
    cancelTimeout?.();
    const result = typeof values !== 'string';
    finish({ op: 'service_response', service: name, values, result, id });
  };
  if (!service) return answer(`Service ${name} does not exist`);

  const error = service.call(typeof request.args === 'object' ? request.args : {}, answer);
  if (error !== undefined) return answer(error);
  const timeoutSec =
    (traits.readsCallTimeout ? request.timeout : undefined) ?? traits.defaultCallTimeoutSec;
  if (isAnswered || timeoutSec <= 0 || timeoutSec === Infinity) return;
  cancelTimeout = context.timers.after(timeoutSec * 1000, () =>
    answer('Timeout exceeded while waiting for service response'),
  );
}

/** Returns a way to cancel the goal, if it got as far as its server. */
export function sendGoal(
  bridge: Bridge,
  request: SendGoal,
  answering: Answering,
): Unsubscribe | null {
  const { traits, context } = bridge;
  const { action: name, id } = request;
  const end = (status: number, values: object | string): void => {
    const result = typeof values !== 'string';
    answering.finish({ op: 'action_result', action: name, values, status, result, id });
  };
  const refuse = (reason: string, isSilent = false): void => {
    if (traits.repliesToRefusedGoals && !isSilent) end(0, reason);
    // Where the refusal is lost, a blocking bridge waits for a result for ever.
    else if (!traits.isBlocking) answering.finish();
  };

  const action = context.graph.actions.find(name);
  if (!action || shortType(action.type) !== shortType(request.action_type)) {
    context.timers.after(SERVER_SEARCH_MS, () =>
      refuse('No action server available', traits.isMinimal),
    );
    return null;
  }
  const onFeedback = (values: object): void =>
    answering.send({ op: 'action_feedback', action: name, values, id });
  const sent = action.send(request.args, {
    onFeedback: request.feedback && !traits.isMinimal ? onFeedback : undefined,
    onResult: end,
    onRejected: (isSilent) => refuse('Action goal was rejected', isSilent),
  });
  if (typeof sent !== 'string') return sent;
  end(0, sent);
  return null;
}
