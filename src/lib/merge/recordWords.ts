/* How a record, and what two versions of it differ in, reads to the user. */
import { z } from 'zod';

import { omit, type RecordTable, RULES } from './recordTables';
import { firstFew, formatDateTime, formatPose } from '../base/text';
import type { StoredRow } from '../db/database';
import { jsonColumn } from '../db/parseStored';
import { measuredPoseSchema } from '../model/fields';
import { type MissionStep, stepSchema } from '../model/mission';
import { isRecord } from '../model/payload';
import { stepTitle } from '../model/stepTitle';

const anyJson = jsonColumn(z.union([z.looseObject({}), z.array(z.unknown())]));

export function recordTitle(table: RecordTable, row: StoredRow): string {
  if (table === 'runs') return `${row.mission_name}, ${formatDateTime(Number(row.started_at))}`;
  if (table === 'photos') {
    const names = [...new Set([row.waypoint_label, row.step_label])].filter(Boolean);
    return `${names.join(' · ') || 'Photo'}, ${formatDateTime(Number(row.taken_at))}`;
  }
  const settings = anyJson.safeParse(row.settings).data;
  return String(isRecord(settings) ? settings.name : (row.name ?? row.label));
}

/** "timeoutSec" and "step_label" read "timeout sec" and "step label". */
const spaced = (name: string): string => name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();

const MOST_VALUE_CHARACTERS = 200;
/** SQLite keeps them as 0 and 1. */
const SWITCHES = ['loop', 'uses home', 'carry on after link loss'];
const UNSAID = ['id', 'step_count', 'bookmarkId'];

type Facts = Map<string, string>;

function valueWords(name: string, value: unknown): string {
  if (value === null || value === '') return 'none';
  if (typeof value === 'boolean' || SWITCHES.includes(name)) return value ? 'on' : 'off';
  if (name.endsWith(' at')) return formatDateTime(Number(value));
  return String(value).slice(0, MOST_VALUE_CHARACTERS);
}

function addFacts(facts: Facts, name: string, stored: unknown): void {
  const value = anyJson.safeParse(stored).data ?? stored;
  const pose = measuredPoseSchema.safeParse(value).data;
  if (pose) facts.set(name, formatPose(pose)).set(`${name} is on map`, pose.mapId ?? 'unknown');
  else if (Array.isArray(value)) facts.set(name, valueWords(name, JSON.stringify(value)));
  else if (!isRecord(value)) facts.set(name, valueWords(name, value));
  else {
    for (const [key, inner] of Object.entries(value))
      if (!UNSAID.includes(key)) addFacts(facts, `${name} ${spaced(key)}`.trim(), inner);
  }
}

const stepsColumn = jsonColumn(z.array(stepSchema));

/** "12, with Pump, Dial": their count, and those between what all versions begin and end with. */
function listWords(steps: readonly MissionStep[], all: readonly MissionStep[][]): string {
  const isShared = (at: number): boolean => all.every((one) => one.at(at)?.id === steps.at(at)?.id);
  const start = steps.findIndex((_, at) => !isShared(at));
  const end = steps.findLastIndex((_, at) => !isShared(at - steps.length));
  const own = start < 0 ? '' : firstFew(steps.slice(start, end + 1).map(stepTitle));
  return `${steps.length}${own && `, with ${own}`}`;
}

/** By step id, so that a step which only moved does not differ in every field. */
function stepFacts(rows: readonly StoredRow[]): Facts[] {
  const lists = rows.map((row) => stepsColumn.safeParse(row.steps).data ?? []);
  const titles = new Map<string, string>();
  return lists.map((steps) => {
    const facts: Facts = new Map([['steps', listWords(steps, lists)]]);
    for (const [index, step] of steps.entries()) {
      if (!titles.has(step.id)) titles.set(step.id, `step ${index + 1} “${stepTitle(step)}”`);
      addFacts(facts, titles.get(step.id)!, step);
    }
    return facts;
  });
}

/** For each version, "name: value" of all that is not the same in the others. */
export function differenceWords(
  table: RecordTable,
  rows: readonly (StoredRow | null)[],
): string[][] {
  const alive = rows.filter((row) => row !== null);
  const all = stepFacts(alive).map((facts, index) => {
    const authored = (RULES[table].authored(alive[index]!) ?? {}) as StoredRow;
    for (const part of [authored.settings ?? {}, omit(authored, ['settings', 'steps'])])
      addFacts(facts, '', part);
    return facts;
  });
  const differs = ([name, value]: [string, string]): boolean =>
    all.some((facts) => (facts.get(name) ?? (name.startsWith('step ') ? value : '')) !== value);
  const isTyped = ([name, value]: [string, string]): boolean =>
    name !== 'steps' && value !== 'none';
  return rows.map((row) => {
    if (!row) return ['Deleted'];
    const facts = [...all[alive.indexOf(row)]!];
    const isReview = alive.length === 1 && table === 'photos' && row.kind !== 'reference';
    const lines = facts
      .filter(isReview ? isTyped : differs)
      .map(([name, value]) => `${name[0]?.toUpperCase()}${name.slice(1)}: ${value}`);
    return lines.length > 0 ? lines : [alive.length > 1 ? 'Differs in a detail' : 'Kept'];
  });
}
