/* Unsaved edits, kept beside the mission so that they outlast the editor and the app. */
import { z } from 'zod';

import { type Edits, hasChanges } from './missionDraft';
import { newStep, type StepDraft } from './stepDraft';
import { logError } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { createSerialQueue } from '../../base/time/serialQueue';
import type { SqlReader } from '../../db/database';
import { listDraftRows, type MissionKey, writeDraft } from '../../db/missions';
import { jsonColumn, parseRows } from '../../db/parseStored';
import type { Storage } from '../../db/storage';
import { measuredPoseSchema } from '../../model/fields';
import { stepSchema } from '../../model/mission';

/** A draft is written whole, so it waits for a pause in the typing, but not for ever. */
const PAUSE_MS = 400;
const MOST_DELAY_MS = 10_000;

/** Its other fields are as they were typed, and are checked as in the form. */
const stepDraftSchema = z
  .looseObject({
    id: z.string(),
    type: z.enum(stepSchema.options.map(({ shape }) => shape.type.value)),
    label: z.string(),
    pose: measuredPoseSchema.nullish(),
  })
  .transform((step) => ({ ...newStep(step.type, step.id), ...step }) as StepDraft);

const settings = {
  name: z.string(),
  loop: z.boolean(),
  carryOnAfterLinkLoss: z.boolean(),
  usesHome: z.boolean().default(true),
};

const rowSchema = z
  .object({
    id: z.string(),
    draft: jsonColumn(
      z.object({
        draft: z.object({ ...settings, steps: z.array(stepDraftSchema) }),
        base: z.object({ ...settings, steps: z.array(stepSchema) }),
      }),
    ),
  })
  .transform(({ id, draft }) => ({ id, ...draft }));

export interface KeptDraft extends Edits {
  /** Its mission's. */
  id: string;
}

export async function listDrafts(sql: SqlReader, profileId: string): Promise<KeptDraft[]> {
  return parseRows('draft', rowSchema, await listDraftRows(sql, profileId));
}

export interface DraftKeeper {
  /** True while the last write has failed. */
  isFailing: Live<boolean>;
  keepSoon(): void;
  /** Never rejects. */
  keepNow(): Promise<void>;
  /**
   * What is kept, where that is not what this keeper last wrote or read. Null where nothing is.
   * Edits that still wait to be written are newer.
   */
  readNews(): Promise<Edits | null | 'unchanged'>;
}

export function createDraftKeeper(
  { db, clock }: Storage,
  key: MissionKey,
  read: () => Edits,
): DraftKeeper {
  const isFailing = createLive(false);
  const enqueue = createSerialQueue();
  /** The draft's JSON as it was last stored. Null where none is stored. */
  let keptText: string | null = null;
  let dueByMs = 0;
  let cancelDelay: Unsubscribe | null = null;

  async function write(): Promise<void> {
    const { draft, base } = read();
    const text = hasChanges(draft, base) ? JSON.stringify({ draft, base }) : null;
    try {
      if (text !== keptText) await writeDraft(db, key, text);
      keptText = text;
      isFailing.set(false);
    } catch (error) {
      logError('storage', 'keep a mission’s draft', error);
      isFailing.set(true);
    }
  }

  function keepNow(): Promise<void> {
    cancelDelay?.();
    cancelDelay = null;
    return enqueue(write);
  }

  return {
    isFailing,
    keepNow,
    keepSoon() {
      if (!cancelDelay) dueByMs = clock.uptimeMs() + MOST_DELAY_MS;
      cancelDelay?.();
      const delayMs = Math.min(PAUSE_MS, Math.max(0, dueByMs - clock.uptimeMs()));
      cancelDelay = clock.after(delayMs, () => void keepNow());
    },
    readNews: () =>
      enqueue(async () => {
        const rows = (await listDraftRows(db, key.profileId)).filter(({ id }) => id === key.id);
        const text = rows[0]?.draft ?? null;
        if (text === keptText || cancelDelay) return 'unchanged';
        keptText = text;
        return parseRows('draft', rowSchema, rows)[0] ?? null;
      }),
  };
}
