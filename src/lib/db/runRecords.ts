/* Reading what a run has stored. A damaged result or entry is reported, and the rest still shows. */
import { z } from 'zod';

import type { SqlReader, SqlValue } from './database';
import { jsonColumn, parseRows } from './parseStored';
import { findRunSummary } from './runs';
import type { Point } from '../base/geometry/pose';
import {
  joinPasses,
  type LapResults,
  type RunPlan,
  runPlanSchema,
  type StepResult,
  stepResultSchema,
  type StepTime,
  stepTimeSchema,
  type TimelineEntry,
  timelineEntrySchema,
} from '../model/run';
import type { RunSummary } from '../model/runSummary';

const RUNS_THAT_SET_THE_USUAL = 10;
const RUNS_THAT_SET_THE_CHARGE = 3;

/** A run as it stands, ended or not. */
export interface RunRecord {
  plan: RunPlan;
  summary: RunSummary;
  /** Lap n is entry n - 1, with its passes joined. The last may be unfinished. */
  laps: LapResults[];
  /** In the order that they began. */
  timeline: TimelineEntry[];
}

/** The query names a run's id `id`, and a JSON column `value`. */
async function readValues<Value>(
  sql: SqlReader,
  schema: z.ZodType<Value>,
  query: string,
  params: readonly SqlValue[],
): Promise<Value[]> {
  const rowSchema = z.object({ value: jsonColumn(schema) });
  return parseRows('run', rowSchema, await sql.all(query, params)).map(({ value }) => value);
}

export async function findRunPlan(sql: SqlReader, runId: string): Promise<RunPlan | null> {
  const query = 'SELECT run_id AS id, plan AS value FROM run_plans WHERE run_id = ?';
  return (await readValues(sql, runPlanSchema, query, [runId]))[0] ?? null;
}

const resultRowSchema = z.object({
  lap: z.number(),
  pass: z.number(),
  step: z.number(),
  result: jsonColumn(stepResultSchema),
});

/** By lap, each lap's passes in order. */
export async function readPasses(
  sql: SqlReader,
  plan: RunPlan,
  laps: { first: number; last: number },
): Promise<LapResults[][]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT run_id AS id, lap, pass, step, result FROM run_results
     WHERE run_id = ? AND lap BETWEEN ? AND ? ORDER BY lap, pass`,
    [plan.id, laps.first, laps.last],
  );
  const byLap = Array.from(
    { length: laps.last - laps.first + 1 },
    () => new Map<number, (StepResult | null)[]>(),
  );
  for (const { lap, pass, step, result } of parseRows('run', resultRowSchema, rows)) {
    const passes = byLap[lap - laps.first];
    const results = passes?.get(pass) ?? plan.mission.steps.map((): StepResult | null => null);
    if (step < results.length) results[step] = result;
    passes?.set(pass, results);
  }
  return byLap.map((passes) => [...passes.values()]);
}

/** Each with its passes joined. */
export async function readLaps(
  sql: SqlReader,
  plan: RunPlan,
  laps: { first: number; last: number },
): Promise<LapResults[]> {
  const passes = await readPasses(sql, plan, laps);
  return passes.map(([first = [], ...redos]) => redos.reduce(joinPasses, first));
}

/** Null where it has been deleted, or its plan is damaged. */
export async function readRun(sql: SqlReader, runId: string): Promise<RunRecord | null> {
  const summary = await findRunSummary(sql, runId);
  const plan = summary && (await findRunPlan(sql, runId));
  if (!summary || !plan) return null;
  const laps = await readLaps(sql, plan, { first: 1, last: summary.lap });
  const query = `SELECT run_id AS id, entry AS value FROM run_timeline WHERE run_id = ? ORDER BY position`;
  const timeline = await readValues(sql, timelineEntrySchema, query, [runId]);
  return { plan, summary, laps, timeline: timeline.sort((a, b) => a.startedAt - b.startedAt) };
}

const trailSchema = z.array(z.tuple([z.number(), z.number()]));

/** Where the robot was seen to drive in that lap. */
export async function readTrail(sql: SqlReader, runId: string, lap: number): Promise<Point[]> {
  const query = `SELECT run_id AS id, '[' || points || ']' AS value FROM run_trails WHERE run_id = ? AND lap = ?`;
  const [points = []] = await readValues(sql, trailSchema, query, [runId, lap]);
  return points.map(([x, y]) => ({ x, y }));
}

/** From the runs of the same mission that came before this one, the oldest first. */
export function readEarlierTimes(sql: SqlReader, plan: RunPlan): Promise<StepTime[]> {
  return readValues(
    sql,
    stepTimeSchema,
    `SELECT id, time AS value FROM run_step_times JOIN (
       SELECT id, started_at FROM runs
       WHERE mission_id = ? AND started_at <= ? AND id <> ? AND scope <> 'oneStep'
         AND end_code IS NOT 'notStarted'
       ORDER BY started_at DESC LIMIT ?
     ) ON id = run_id ORDER BY started_at`,
    [plan.missionId, plan.startedAt, plan.id, RUNS_THAT_SET_THE_USUAL],
  );
}

/** How much of the battery the mission's latest whole rounds took. */
export async function readUsedPercents(
  sql: SqlReader,
  missionId: string | null,
): Promise<number[]> {
  const entries = await readValues(
    sql,
    timelineEntrySchema,
    `SELECT id, (SELECT entry FROM run_timeline WHERE run_id = id ORDER BY position DESC LIMIT 1) AS value
     FROM runs WHERE mission_id = ? AND scope = 'whole' AND status = 'succeeded' AND lap = 1
       AND passes = 1 AND value IS NOT NULL
     ORDER BY started_at DESC LIMIT ?`,
    [missionId, RUNS_THAT_SET_THE_CHARGE],
  );
  return entries.flatMap((entry) => (entry.kind === 'battery' ? [entry.usedPercent] : []));
}

/** When the app was last seen at work on a run: by the run's own clock, and by the phone's. */
export interface LastSeen {
  at: number;
  wallAt: number;
}

/** What an unfinished run goes on from. Its shape is the runner's. */
export async function findCheckpoint<State>(
  sql: SqlReader,
  runId: string,
  stateSchema: z.ZodType<State>,
): Promise<(LastSeen & { state: State }) | null> {
  const rows = await sql.all<{ id: string }>(
    `SELECT run_id AS id, state, seen_at AS at, seen_wall_at AS wallAt
     FROM run_checkpoints WHERE run_id = ?`,
    [runId],
  );
  const rowSchema = z.object({
    state: jsonColumn(stateSchema),
    at: z.number(),
    wallAt: z.number(),
  });
  return parseRows('run', rowSchema, rows)[0] ?? null;
}
