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

/** Long enough that a word typed is one write. */
const WRITE_DELAY_MS = 200;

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
}

export function createDraftKeeper(
  { db, clock }: Storage,
  key: MissionKey,
  read: () => Edits,
  wasKept: boolean,
): DraftKeeper {
  const isFailing = createLive(false);
  const enqueue = createSerialQueue();
  let isKept = wasKept;
  let cancelDelay: Unsubscribe | null = null;

  async function write(): Promise<void> {
    const { draft, base } = read();
    const isChanged = hasChanges(draft, base);
    try {
      if (isChanged || isKept) await writeDraft(db, key, isChanged ? { draft, base } : null);
      isKept = isChanged;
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
      cancelDelay ??= clock.after(WRITE_DELAY_MS, () => void keepNow());
    },
  };
}
