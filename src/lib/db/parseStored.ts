import { z } from 'zod';

import { logError } from '../base/diagnostics';
import { createLive, type Live } from '../base/live';

export interface DamagedRecord {
  /** In the user's word: "mission", "photo". */
  kind: string;
  id: string;
}

const damaged = createLive<readonly DamagedRecord[]>([]);

/** Those met since the app started, each once. */
export const damagedRecords: Live<readonly DamagedRecord[]> = damaged;

/** A column that holds JSON. */
export function jsonColumn<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z.preprocess((text: string, context) => {
    try {
      return JSON.parse(text) as unknown;
    } catch {
      context.addIssue('Not JSON');
      return z.NEVER;
    }
  }, schema);
}

export const flagColumn = z.number().transform(Boolean);

/**
 * A damaged row is reported and left out, and stays in the database as it is. So whatever deletes
 * the files that no record names must ask SQL for those names, and not a list read through this.
 */
export function parseRows<Value>(
  kind: string,
  schema: z.ZodType<Value>,
  rows: readonly { id: string }[],
): Value[] {
  return rows.flatMap((row) => {
    const parsed = schema.safeParse(row);
    if (parsed.success) return [parsed.data];
    const known = damaged.getState();
    if (!known.some((record) => record.kind === kind && record.id === row.id)) {
      logError('storage', `read the ${kind} ${row.id}`, z.prettifyError(parsed.error));
      damaged.set([...known, { kind, id: row.id }]);
    }
    return [];
  });
}
