/* Each line of the fixture is a run as the first release stored it, with what that release showed. */
import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import type { SqlValue } from '@/lib/db/database';
import { MIGRATIONS } from '@/lib/db/migrations/migrations';
import { openDatabase } from '@/lib/db/openDatabase';
import { saveProfile } from '@/lib/db/profiles';
import { readRun, type RunRecord } from '@/lib/db/runRecords';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';
import {
  endWords,
  resultWords,
  timelineDetail,
  timelineTitle,
} from '@/lib/mission/history/stepWords';
import { tallyWords } from '@/lib/model/runSummary';
import { aProfile } from '@test/support/builders';
import { SUCCEEDED } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';
import { SQL } from '@test/support/storage';

interface OldRun {
  row: SqlValue[];
  plan: object;
  events: object[];
  shown: { id: string; status: string; tally: string; index: number; doubt: boolean };
}

const OLD_RUNS = readFileSync('test/fixtures/runs-v1.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as OldRun);

/** Still at version 1. */
async function databaseWith(...runs: OldRun[]) {
  const sqlite = new SQL.Database();
  await openDatabase(sqlJsDriver(sqlite), MIGRATIONS.slice(0, 1));
  sqlite.run('PRAGMA foreign_keys = OFF');
  for (const { row, plan, events } of runs) {
    const id = row[0]!;
    sqlite.run(`INSERT INTO runs VALUES (${row.map(() => '?').join()})`, row);
    sqlite.run('INSERT INTO run_plans VALUES (?, ?)', [id, JSON.stringify(plan)]);
    events.forEach((event, position) =>
      sqlite.run('INSERT INTO run_events VALUES (?, ?, ?)', [id, position, JSON.stringify(event)]),
    );
  }
  return sqlite;
}

function shownNow({ plan, summary, laps, timeline }: RunRecord) {
  return {
    id: summary.id,
    status: summary.status,
    tally: tallyWords(summary),
    end: endWords(summary),
    laps: laps.map((results) =>
      results.map((result, index) => {
        if (!result) return null;
        const { state, startedAt, endedAt, durationMs, reply, photoId, isCutShort } = result;
        const words = resultWords(plan.mission.steps[index]!, result);
        return [state, words, startedAt, endedAt, durationMs, reply, photoId, isCutShort];
      }),
    ),
    timeline: timeline.map((entry) => [
      timelineTitle(plan, entry),
      timelineDetail(entry),
      entry.startedAt,
      entry.endedAt,
      entry.kind === 'attempt' ? entry.ending : null,
    ]),
  };
}

test.each(OLD_RUNS)('old run %# reads as it did', async (run) => {
  const db = await openDatabase(sqlJsDriver(await databaseWith(run)));
  const { index: _index, doubt: _doubt, ...shown } = run.shown;
  expect(shownNow((await readRun(db, shown.id))!)).toEqual(shown);
});

test.each(OLD_RUNS.filter(({ shown }) => shown.status === 'paused'))(
  'old paused run %# goes on from its step',
  async (run) => {
    const sqlite = await databaseWith(run);
    await saveProfile(await openDatabase(sqlJsDriver(sqlite)), aProfile());
    const scene = await ScriptedRun.create(sqlite);
    await scene.tick();
    const { index, doubt, tally } = run.shown;
    expect(scene.state).toMatchObject({ status: 'paused', index });
    expect(scene.state.doubt === 'mayHaveRun').toBe(doubt);
    expect(tallyWords(scene.summary)).toBe(tally);
    scene.script.onAsk = (ask) => ask.answer(SUCCEEDED);
    scene.script.asks[0]?.answer(SUCCEEDED);
    await scene.act((runner) => runner.settleDoubt('markDone'));
    await scene.act((runner) => runner.resume('return'));
    const { lap } = scene.state;
    await scene.clock.advanceUntil(
      () => scene.state.status !== 'running' || scene.state.lap > lap + 1,
    );
    expect(scene.state.status).toBe(scene.run.plan.mission.loop ? 'running' : 'succeeded');
  },
);

test('a damaged log keeps its line in the list, and takes no other run with it', async () => {
  const sound = OLD_RUNS[0]!;
  const plan = { ...sound.plan, id: 'damaged' };
  const damaged = {
    ...sound,
    row: ['damaged', ...sound.row.slice(1)],
    plan,
    events: [{ type: 7 }],
  };
  const db = await openDatabase(sqlJsDriver(await databaseWith(damaged, sound)));
  expect(sound.shown).toMatchObject(shownNow((await readRun(db, sound.shown.id))!));
  expect(tallyWords((await readRun(db, 'damaged'))!.summary)).toBe(sound.shown.tally);
  expect(await db.all('SELECT run_id FROM run_events')).toEqual([{ run_id: 'damaged' }]);
});
