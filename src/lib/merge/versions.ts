/*
 * A version's history has one stamp for each change that led to it. One that holds all of
 * another's stamps came from it and replaces it; where neither does, both stay. A stamp is a
 * checksum of the change, so no device needs an id or a clock, and a cloned phone does no harm.
 */
import { strToU8 } from 'fflate';

import { type RecordTable, RULES, type RunPartTable } from './recordTables';
import { crc32 } from '../base/bytes/crc32';
import type { StoredRow } from '../db/database';

export type RunParts = Partial<Record<RunPartTable, StoredRow[]>>;

export interface Version {
  /** Sorted. */
  history: readonly string[];
  /** Null for a deletion. */
  row: StoredRow | null;
  parts?: RunParts;
}

/** All versions of one record that its sender holds. */
export interface RecordChange {
  table: RecordTable;
  id: string;
  versions: Version[];
}

export const DELETED = '-';
const BLANK = '';

export const checksum = (text: string): string => crc32(strToU8(text)).toString(36);

function inKeyOrder(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The same for two rows that differ in nothing that a person did. */
export function digestOf(table: RecordTable, row: StoredRow | null): string {
  if (!row) return DELETED;
  const authored = RULES[table].authored(row);
  return authored ? checksum(JSON.stringify(authored, inKeyOrder)) : BLANK;
}

/** The history of a change that replaces all of these. */
export function historyAfter(
  replaced: readonly Pick<Version, 'history'>[],
  digest: string,
): string[] {
  const stamps = [...new Set(replaced.flatMap(({ history }) => history))].sort();
  return [...stamps, checksum(`${stamps.join()} ${digest}`)].sort();
}

export function descendsFrom(later: Version, earlier: Version): boolean {
  const stamps = new Set(later.history);
  return earlier.history.every((stamp) => stamps.has(stamp));
}

/** Of two copies of an unfinished run. */
function isFurther(one: Version, other: Version): boolean {
  return Number(one.row?.duration_ms) > Number(other.row?.duration_ms);
}

/** Those that no other replaces. Of two that are the same, the one that is held stays. */
export function joinVersions(held: readonly Version[], incoming: readonly Version[]): Version[] {
  let kept = [...held];
  for (const version of incoming) {
    const isNew = kept.every(
      (other) =>
        !descendsFrom(other, version) ||
        (descendsFrom(version, other) && isFurther(version, other)),
    );
    if (isNew) kept = [...kept.filter((other) => !descendsFrom(version, other)), version];
  }
  return kept;
}

/** The one that every device shows: a deletion, else the one that was changed most often. */
export function leadingVersion(versions: readonly Version[]): Version {
  return versions.reduce((best, version) => {
    const lead =
      Number(!version.row) - Number(!best.row) ||
      version.history.length - best.history.length ||
      Number(version.history.join() > best.history.join());
    return lead > 0 ? version : best;
  });
}
