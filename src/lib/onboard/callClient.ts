/* A phone's end of a lane. */
import EventEmitter from 'eventemitter3';
import type { z } from 'zod';

import { addressSchema, type Answer, answerSchema, partsOf } from './callFrames';
import { type LineOptions, openTopicLine } from './topicLine';
import { type Lane, parseJson, PARTS } from './topics';
import { createSerialQueue } from '../base/time/serialQueue';
import { firstValue, sleep } from '../base/time/waiting';

const NO_ANSWER = 'The robot’s runner did not answer.';
const WAIT_FOR_TURN_MS = 1500;
const REDIAL_LOOK_MS = 100;
/** Calls follow each other, and each change of the throttle is a line in the robot's log. */
const MUTE_AFTER_MS = 1000;

/** The runner that a call is for, as last heard. */
export interface Callee {
  runner: string;
  boot: string;
  uptimeMs: number;
}

export interface CallClient {
  /** Rejects with the runner's refusal, or where it does not answer. Then it may have been done. */
  call<Reply>(method: string, args: unknown, reply: z.ZodType<Reply>): Promise<Reply>;
  setLinkUp(isLinkUp: boolean): void;
  close(): void;
}

interface Options extends Pick<LineOptions, 'profile' | 'dial' | 'clock'> {
  lane: Lane;
  newId(): string;
  /** Null while the runner is silent. */
  callee(): Callee | null;
}

type Ask =
  { kind: 'send'; part: number; parts: number; text: string } | { kind: 'fetch'; part: number };
type Reply = Extract<Answer, { kind: 'reply' }>;

export function openCallClient(options: Options): CallClient {
  const { lane, clock, newId, callee } = options;
  const phone = newId();
  const answers = new EventEmitter<Record<string, [Answer]>>();
  const closed = new AbortController();
  const { signal } = closed;
  const windows = Array.from({ length: PARTS.atOnce }, createSerialQueue);
  let [askCount, openCalls] = [0, 0];

  const line = openTopicLine({
    ...options,
    advertises: [lane.up],
    holds: [],
    hears: lane.down,
    onJson(json) {
      const address = addressSchema.safeParse(json).data;
      const answer = address?.phone === phone && answerSchema.safeParse(json).data;
      if (answer) answers.emit(address.call, answer);
    },
  });
  line.setMuted(lane.isTakenInTurns);

  /** The last part of the arguments is answered by the first of the reply. */
  function isAnswerTo(ask: Ask, answer: Answer): boolean {
    if (answer.kind === 'got') return ask.kind === 'send' && answer.part === ask.part;
    return answer.kind !== 'reply' || answer.part === (ask.kind === 'send' ? 0 : ask.part);
  }

  async function exchange({ runner, boot }: Callee, call: string, ask: Ask): Promise<Answer> {
    let heardMs = clock.uptimeMs();
    while (!signal.aborted && clock.uptimeMs() - heardMs < lane.giveUpMs) {
      line.setMuted(false);
      const isSent = line.publish(lane.up, { runner, boot, phone, call, ...ask });
      const timeoutMs = isSent ? lane.askAgainMs : REDIAL_LOOK_MS;
      const answer = await firstValue<Answer>(clock, { timeoutMs, signal }, (report) => {
        const listener = (heard: Answer): void => {
          heardMs = clock.uptimeMs();
          if (heard.kind !== 'working' && isAnswerTo(ask, heard)) report(heard);
        };
        answers.on(call, listener);
        return () => answers.off(call, listener);
      });
      if (answer?.kind === 'refused') throw new Error(answer.message);
      if (answer && answer.kind !== 'busy') return answer;
      if (!answer) continue;
      line.setMuted(true);
      await sleep(clock, WAIT_FOR_TURN_MS, signal);
    }
    throw new Error(NO_ANSWER);
  }

  /** Few parts are under way at once. After one has failed, the rest are not asked for. */
  function askAll(to: Callee, call: string, asks: readonly Ask[]): Promise<Answer[]> {
    let failure: Error | null = null;
    const askOne = (ask: Ask): Promise<Answer> =>
      failure
        ? Promise.reject(failure)
        : exchange(to, call, ask).catch((error: Error) => Promise.reject((failure = error)));
    return Promise.all(asks.map((ask) => windows[askCount++ % windows.length]!(() => askOne(ask))));
  }

  async function sendAndFetch(to: Callee, body: string): Promise<string> {
    const call = newId();
    const texts = partsOf(body, PARTS.upCharacters);
    const sends = texts.map((text, part): Ask => ({
      kind: 'send',
      part,
      parts: texts.length,
      text,
    }));
    await askAll(to, call, sends.slice(0, -1));
    // An order is one part, and waits behind nothing.
    const first = lane.isTakenInTurns
      ? (await askAll(to, call, sends.slice(-1)))[0]
      : await exchange(to, call, sends.at(-1)!);
    if (first?.kind !== 'reply') throw new Error(NO_ANSWER);
    const fetches = Array.from({ length: first.parts - 1 }, (_, at): Ask => ({
      kind: 'fetch',
      part: at + 1,
    }));
    const rest = (await askAll(to, call, fetches)) as Reply[];
    return [first, ...rest].map(({ text }) => text).join('');
  }

  function muteWhenIdle(): void {
    const asked = askCount;
    void sleep(clock, MUTE_AFTER_MS, signal).then(() => {
      if (openCalls === 0 && asked === askCount) line.setMuted(true);
    });
  }

  return {
    async call(method, args, replySchema) {
      const to = callee();
      if (!to) throw new Error('The robot’s runner is silent.');
      openCalls += 1;
      try {
        const text = await sendAndFetch(to, JSON.stringify({ method, args, heardMs: to.uptimeMs }));
        const reply = replySchema.safeParse(parseJson(text));
        if (reply.success) return reply.data;
        throw new Error('The robot’s runner gave an answer that this version cannot read.');
      } finally {
        openCalls -= 1;
        if (lane.isTakenInTurns) muteWhenIdle();
      }
    },
    setLinkUp: line.setLinkUp,
    close() {
      closed.abort();
      line.close();
    },
  };
}
