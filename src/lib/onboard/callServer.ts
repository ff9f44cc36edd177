/* The runner's end of a lane. A call is carried out once, however often its parts arrive. */
import { z } from 'zod';

import {
  addressSchema,
  type Answer,
  callSchema,
  partsOf,
  type UpFrame,
  upFrameSchema,
} from './callFrames';
import { type Lane, parseJson, PARTS } from './topics';
import { createTurns } from './turns';
import { errorWords } from '../base/text';
import type { Clock } from '../base/time/clock';

/** What it throws is told to the phone. */
export type Method = (args: unknown, heardMs: number) => Promise<unknown>;
export type Methods = Readonly<Record<string, Method>>;

export function method<Args>(
  schema: z.ZodType<Args>,
  answer: (args: Args, heardMs: number) => unknown,
): Method {
  return async (args, heardMs) => {
    const parsed = schema.safeParse(args);
    if (!parsed.success) throw new Error(NOT_UNDERSTOOD);
    return answer(parsed.data, heardMs);
  };
}

export const NO_ARGS = z.undefined();

const NOT_UNDERSTOOD = 'The robot’s runner did not understand that. Is it of another version?';
const MOST = { calls: 64, characters: 32 * 2 ** 20, framesPerSec: 200, refusalsPerSec: 10 };
/** Past this, a bridge spends a core on the photos. */
const CHARACTERS_PER_MS = 1000;
const REPLY_KEPT_MS = 20_000;

type Call = { seenMs: number } & (
  | { state: 'arriving'; texts: Map<number, string> }
  | { state: 'working' }
  | { state: 'done'; texts: string[] }
  | { state: 'failed'; message: string }
);

interface Parts {
  runner: string;
  boot: string;
  lane: Lane;
  clock: Clock;
  methods: Methods;
  publish(json: unknown): void;
}

function limitPerSecond(clock: Clock, most: number): () => boolean {
  let [second, count] = [0, 0];
  return () => {
    const now = Math.floor(clock.uptimeMs() / 1000);
    [second, count] = [now, now === second ? count + 1 : 1];
    return count <= most;
  };
}

const sizeOf = (call: Call): number =>
  'texts' in call ? [...call.texts.values()].reduce((sum, text) => sum + text.length, 0) : 0;

/** Gives the function that takes each message of the lane. */
export function serveCalls(parts: Parts): (json: unknown) => void {
  const { runner, boot, lane, clock, methods } = parts;
  /** The least recently asked about comes first. */
  const calls = new Map<string, Call>();
  const mayHear = limitPerSecond(clock, MOST.framesPerSec);
  const mayRefuse = limitPerSecond(clock, MOST.refusalsPerSec);
  const isTurnOf = lane.isTakenInTurns ? createTurns(clock) : () => true;
  let freeAtMs = 0;

  const keyOf = ({ phone, call }: UpFrame): string => `${phone} ${call}`;

  function answer({ phone, call }: Pick<UpFrame, 'phone' | 'call'>, what: Answer): void {
    const send = (): void => parts.publish({ runner, phone, call, ...what });
    const waitMs = freeAtMs - clock.uptimeMs();
    if (what.kind !== 'reply' || !lane.isTakenInTurns) return send();
    // The phone asks again, and a flood builds no queue.
    if (waitMs > lane.askAgainMs) return;
    freeAtMs = Math.max(freeAtMs, clock.uptimeMs()) + what.text.length / CHARACTERS_PER_MS;
    if (waitMs > 0) clock.after(waitMs, send);
    else send();
  }

  function refuse(to: Pick<UpFrame, 'phone' | 'call'>, message: string): void {
    if (mayRefuse()) answer(to, { kind: 'refused', message });
  }

  function keep(frame: UpFrame, call: Call): void {
    calls.delete(keyOf(frame));
    calls.set(keyOf(frame), call);
  }

  /** An order that was done is kept for as long as it could still be repeated. */
  function makeRoom(): boolean {
    let characters = [...calls.values()].reduce((sum, call) => sum + sizeOf(call), 0);
    const hasRoom = (): boolean => calls.size < MOST.calls && characters < MOST.characters;
    for (const [key, call] of calls) {
      const isSpare = (lane.isTakenInTurns || call.state !== 'done') && !hasRoom();
      const isOld = clock.uptimeMs() - call.seenMs > REPLY_KEPT_MS;
      if (call.state === 'working' || !(isOld || isSpare)) continue;
      calls.delete(key);
      characters -= sizeOf(call);
    }
    return hasRoom();
  }

  async function carryOut(text: string): Promise<string> {
    const call = callSchema.safeParse(parseJson(text)).data;
    if (!call || !Object.hasOwn(methods, call.method)) throw new Error(NOT_UNDERSTOOD);
    return JSON.stringify((await methods[call.method]!(call.args, call.heardMs)) ?? null);
  }

  function tellOf(frame: UpFrame, call: Call): void {
    keep(frame, { ...call, seenMs: clock.uptimeMs() });
    if (call.state === 'arriving') return answer(frame, { kind: 'got', part: frame.part });
    if (call.state === 'working') return answer(frame, { kind: 'working' });
    if (call.state === 'failed') return answer(frame, { kind: 'refused', message: call.message });
    const part = frame.kind === 'fetch' ? frame.part : 0;
    answer(frame, { kind: 'reply', part, parts: call.texts.length, text: call.texts[part] ?? '' });
  }

  function takePart(frame: UpFrame & { kind: 'send' }, texts: Map<number, string>): void {
    const seenMs = clock.uptimeMs();
    texts.set(frame.part, frame.text);
    if (texts.size < frame.parts) return tellOf(frame, { state: 'arriving', texts, seenMs });
    keep(frame, { state: 'working', seenMs });
    carryOut(Array.from({ length: frame.parts }, (_, part) => texts.get(part)).join('')).then(
      (text) =>
        tellOf(frame, { state: 'done', texts: partsOf(text, PARTS.downCharacters), seenMs }),
      (error: unknown) => tellOf(frame, { state: 'failed', message: errorWords(error), seenMs }),
    );
  }

  function take(frame: UpFrame): void {
    const known = calls.get(keyOf(frame));
    if (frame.boot !== boot) return refuse(frame, 'The robot’s runner has restarted.');
    if (!isTurnOf(frame.phone)) return answer(frame, { kind: 'busy' });
    if (known && known.state !== 'arriving') return tellOf(frame, known);
    if (frame.kind === 'fetch') return refuse(frame, 'The robot’s runner has dropped that call.');
    if (frame.part >= frame.parts || frame.parts * PARTS.upCharacters > lane.mostCharacters)
      return refuse(frame, 'That is too large for the robot’s runner.');
    if (!makeRoom()) return refuse(frame, 'The robot’s runner has too many calls.');
    takePart(frame, known?.texts ?? new Map<number, string>());
  }

  return (json) => {
    const address = addressSchema.safeParse(json).data;
    if (address?.runner !== runner || !mayHear()) return;
    const frame = upFrameSchema.safeParse(json).data;
    if (frame) take(frame);
    else refuse(address, NOT_UNDERSTOOD);
  };
}
