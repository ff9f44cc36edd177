/* How far a phone and the runner that it has joined have exchanged their records. */
import { z } from 'zod';

import { parseJson } from '../../../onboard/topics';
import type { KeyValues } from '../../device';

const perShareSchema = z.object({ setup: z.number(), results: z.number() });

/** `pulled` counts in the runner's change numbers, and `pushed` in this device's. */
const cursorsSchema = z.object({
  runner: z.string(),
  pulled: perShareSchema,
  pushed: perShareSchema,
});

export type Cursors = z.output<typeof cursorsSchema>;

export const cursorsKey = (profileId: string): string => `synced ${profileId}`;

export function firstCursors(runner: string): Cursors {
  return { runner, pulled: { setup: 0, results: 0 }, pushed: { setup: 0, results: 0 } };
}

export async function readCursors(
  keyValues: KeyValues,
  profileId: string,
): Promise<Cursors | null> {
  const text = await keyValues.getItem(cursorsKey(profileId));
  return cursorsSchema.safeParse(parseJson(text ?? '')).data ?? null;
}

/** What the other side has just sent need not go back, where nothing older was still to go. */
export function skipEcho(
  cursors: Cursors['pulled'],
  { before, after }: { before: number; after: number },
): Cursors['pulled'] {
  const skip = (cursor: number): number => (cursor === before && cursor > 0 ? after : cursor);
  return { setup: skip(cursors.setup), results: skip(cursors.results) };
}
