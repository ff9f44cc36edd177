import type { z } from 'zod';

import { firstValue } from '../../base/time/waiting';
import type { Payload } from '../../model/payload';
import { whileConnected } from '../listening';
import type { PartContext } from '../partContext';

const PATIENCE_MS = 1000;
/** Longer than our patience: on Humble, a call that expires freezes every socket for a second. */
const CALL_TIMEOUT_SEC = 8;
const LEAVE_ALONE_MS = 30_000;

export interface Question<Answer> {
  service: string;
  type: string;
  args?: Payload;
  answer: z.ZodType<Answer>;
}

export interface Questions {
  /** Null where no answer comes, which may take several seconds to know. */
  ask<Answer>(question: Question<Answer>): Promise<Answer | null>;
  /** Null where no answer comes within a second. */
  askBriefly<Answer>(question: Question<Answer>): Promise<Answer | null>;
}

/** The value, or null where it takes more than a second. */
export function briefly<T>({ clock, closed }: PartContext, work: Promise<T>): Promise<T | null> {
  return firstValue<T>(clock, { timeoutMs: PATIENCE_MS, signal: closed }, (report) => {
    void work.then(report);
    return () => undefined;
  });
}

/**
 * Read-only calls to services that a robot may lack. A call holds a socket until it ends, so equal
 * questions share one, and a service that is slow, silent or absent is left alone for a while.
 */
export function createQuestions(context: PartContext): Questions {
  const { link, clock, closed } = context;
  let restingUntilMs = new Map<string, number>();
  let openCalls = new Map<string, Promise<unknown>>();

  whileConnected(context, () => () => {
    restingUntilMs = new Map();
    openCalls = new Map();
  });

  async function call({ service, type, args = {} }: Question<unknown>): Promise<unknown> {
    const resting = restingUntilMs;
    const rest = (): unknown => resting.set(service, clock.uptimeMs() + LEAVE_ALONE_MS);
    const cancelRest = clock.after(PATIENCE_MS, rest);
    const request = { service, type, args, timeoutSec: CALL_TIMEOUT_SEC };
    const reply = await link.callService(request, closed);
    cancelRest();
    if (reply.kind === 'refused') rest();
    if (reply.kind !== 'answered') return null;
    resting.delete(service);
    return reply.values;
  }

  async function ask<Answer>(question: Question<Answer>): Promise<Answer | null> {
    const isResting = (restingUntilMs.get(question.service) ?? -1) > clock.uptimeMs();
    if (link.status !== 'connected' || closed.aborted || isResting) return null;
    const calls = openCalls;
    const key = JSON.stringify([question.service, question.args]);
    const values = calls.get(key) ?? call(question).finally(() => calls.delete(key));
    calls.set(key, values);
    return question.answer.safeParse(await values).data ?? null;
  }

  return { ask, askBriefly: (question) => briefly(context, ask(question)) };
}
