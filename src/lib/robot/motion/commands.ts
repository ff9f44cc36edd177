/* A mission's service calls, publishes and action goals, and what counts as their success. */
import type { Command } from './motion';
import type { Slot } from './slot';
import type { TrackedGoal } from './trackedGoal';
import { formatDuration } from '../../base/text';
import { firstValue } from '../../base/time/waiting';
import { inNamespace } from '../../model/profile';
import type { Discovery } from '../discovery/discovery';
import { CANCELED, NOT_CONNECTED, type Outcome, outcomeOfServiceReply } from '../outcome';
import type { PartContext } from '../partContext';

export const SENT: Outcome = { kind: 'succeeded', message: 'Sent' };

function timedOut(what: string, { timeoutSec }: Command): Outcome {
  const message = `Timed out: no ${what} within ${formatDuration(timeoutSec * 1000)}`;
  return { kind: 'failed', code: 'timeout', message };
}

export function wrongType(topic: string, actual: string, { type }: Command): Outcome {
  return { kind: 'failed', code: 'wrongType', message: `${topic} takes ${actual}, not ${type}` };
}

export async function callService(context: PartContext, command: Command): Promise<Outcome> {
  const { target, type, payload: args, timeoutSec, signal } = command;
  const service = inNamespace(context.profile, target);
  const reply = await context.link.callService({ service, type, args, timeoutSec }, signal);
  switch (reply.kind) {
    case 'answered':
      return outcomeOfServiceReply(type, reply.values);
    case 'refused':
      return { kind: 'failed', code: 'refused', message: reply.message, reply: reply.message };
    case 'notSent':
      return signal?.aborted ? CANCELED : NOT_CONNECTED;
    case 'unanswered': {
      if (reply.cause === 'timeout') return timedOut(`reply from ${service}`, command);
      const cause = reply.cause === 'linkLost' ? 'The link dropped' : 'The step was ended';
      return { kind: 'unknown', message: `${cause} before ${service} replied. It may have run` };
    }
  }
}

/** The bridge drops a message of the wrong type without a word, so the type is checked first. */
export async function publish(
  { profile, link }: PartContext,
  discovery: Pick<Discovery, 'topicType' | 'catalog'>,
  command: Command,
  isInterrupted: () => boolean,
): Promise<Outcome> {
  const topic = inNamespace(profile, command.target);
  const { topics } = discovery.catalog.getState();
  const isKnownGood = topics === null || topics.get(topic) === command.type;
  const actual = isKnownGood ? null : await discovery.topicType(command.target);
  if (command.signal?.aborted || isInterrupted()) return CANCELED;
  if (actual !== null && actual !== command.type) return wrongType(topic, actual, command);
  if (!link.health.isResponsive) return NOT_CONNECTED;
  if (await link.publish(topic, command.type, command.payload, command.signal)) return SENT;
  return command.signal?.aborted ? CANCELED : NOT_CONNECTED;
}

/** The goal is followed beyond this outcome, so that Stop can still reach it. */
export async function awaitAction(
  { link, clock }: PartContext,
  slot: Slot,
  goal: TrackedGoal,
  command: Command,
): Promise<Outcome> {
  const limits = { timeoutMs: command.timeoutSec * 1000 };
  const outcome = await firstValue<Outcome>(clock, limits, (report) => {
    const message = `The link dropped while ${slot.client.fullName} was running`;
    const onStatus = (): void => void (goal.sent?.hasLeft && report({ kind: 'unknown', message }));
    void goal.outcome.then(report);
    if (!command.outlastsOutage) link.on('status', onStatus);
    return () => link.off('status', onStatus);
  });
  if (outcome) return outcome;
  slot.cancel(goal, 'caller');
  return timedOut(`result from ${slot.client.fullName}`, command);
}
