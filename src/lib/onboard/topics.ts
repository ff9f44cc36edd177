/* The names that a runner and its phones share. Another major version has other names. */
import { z } from 'zod';

const PREFIX = '/robot_nav_control/v1';

export const TEXT_TYPE = 'std_msgs/msg/String';
export const STATE_TOPIC = `${PREFIX}/state`;

/** A pair of topics that carries calls. */
export interface Lane {
  up: string;
  down: string;
  /** One phone at a time has it, and the others mute it. */
  isTakenInTurns: boolean;
  askAgainMs: number;
  giveUpMs: number;
  /** Of one call's arguments. */
  mostCharacters: number;
}

/** Orders have a lane of their own, so that no photo is ever ahead of a Pause. */
export const LANES = {
  control: {
    up: `${PREFIX}/command`,
    down: `${PREFIX}/reply`,
    isTakenInTurns: false,
    askAgainMs: 1000,
    giveUpMs: 5000,
    mostCharacters: 4 * 2 ** 20,
  },
  bulk: {
    up: `${PREFIX}/bulk_up`,
    down: `${PREFIX}/bulk_down`,
    isTakenInTurns: true,
    askAgainMs: 3000,
    giveUpMs: 15_000,
    mostCharacters: 16 * 2 ** 20,
  },
} satisfies Record<string, Lane>;

/** Larger parts, or more at once, delay velocity and Stop on a slow link. */
export const PARTS = { upCharacters: 16 * 1024, downCharacters: 32 * 1024, atOnce: 2 };

/** A part whose every character had to be escaped. */
const MOST_MESSAGE_CHARACTERS = 6 * PARTS.downCharacters + 1024;

const textMessageSchema = z.object({ data: z.string().max(MOST_MESSAGE_CHARACTERS) });

/** Undefined for anything but JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The JSON in a String message, or undefined. */
export function jsonIn(message: unknown): unknown {
  return parseJson(textMessageSchema.safeParse(message).data?.data ?? '');
}
