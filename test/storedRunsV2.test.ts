/* Each line of the fixture is a run with a Home as release 0.2 stored it, with what that release showed. */
import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import type { SqlValue } from '@/lib/db/database';
import { MIGRATIONS } from '@/lib/db/migrations/migrations';
import { openDatabase } from '@/lib/db/openDatabase';
import { saveProfile } from '@/lib/db/profiles';
import { readRun } from '@/lib/db/runRecords';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';
import { storedHomeSteps } from '@/lib/mission/history/homeSteps';
import { endWords, timelineTitle } from '@/lib/mission/history/stepWords';
import { aProfile } from '@test/support/builders';
import { SUCCEEDED, UNKNOWN } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';
import { SQL } from '@test/support/storage';

interface OldRun {
  name: string;
  tables: Record<string, SqlValue[][]>;
  shown: { titles: string[]; homeSteps: string[] };
}

const OLD_RUNS = readFileSync('test/fixtures/runs-v2.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as OldRun);

async function upgraded(name: string) {
  const { tables } = OLD_RUNS.find((run) => run.name === name)!;
  const sqlite = new SQL.Database();
  await openDatabase(sqlJsDriver(sqlite), MIGRATIONS.slice(0, 2));
  sqlite.run('PRAGMA foreign_keys = OFF');
  for (const [table, rows] of Object.entries(tables))
    for (const row of rows) sqlite.run(`INSERT INTO ${table} VALUES (${row.map(() => '?')})`, row);
  // The fixture holds no files, and a reserve that has gone would mean that the run has ended.
  sqlite.run(`UPDATE run_checkpoints SET state = json_remove(state, '$.heldReserve')`);
  const db = await openDatabase(sqlJsDriver(sqlite));
  await saveProfile(db, aProfile());
  return { sqlite, record: (await readRun(db, tables.runs![0]![0] as string))! };
}

test.each(OLD_RUNS)('a run that was $name reads as it did', async ({ name, shown }) => {
  const { record } = await upgraded(name);
  expect({
    titles: record.timeline.map((entry) => timelineTitle(record.plan, entry)),
    homeSteps: storedHomeSteps(record, 1).map(
      ({ step, result, beforeIndex }) => `${step.label} ${result.state} ${beforeIndex}`,
    ),
    // A command without a label now reads as words, and no longer as its path.
  }).toEqual({
    ...shown,
    titles: shown.titles.map((title) => title.replace('/slow_7s', 'Slow 7s')),
  });
});

test('a run that did not get home still says why', async () => {
  const { summary } = (await upgraded('ended short of home')).record;
  expect(endWords(summary)).toBe('Not home. Could not charge at the dock (code 906)');
  expect(summary.notHome).not.toBeNull();
});

test.each([
  ['leaving the dock', 'undocking', ['/undock_robot', 'A', '/slow_7s', 'B', '/dock_robot']],
  ['paused on a leg', 'steps', ['A', '/slow_7s', 'B', '/dock_robot']],
  ['in a command', 'steps', ['B', '/dock_robot']],
  ['returning to a waypoint', 'returning', ['A', '/slow_7s', 'B', 'Go home to Dock']],
  ['on the way to charge', 'toCharge', ['/dock_robot', '/undock_robot', 'B', '/dock_robot']],
  ['charging', 'atHome', ['/undock_robot', 'B', '/dock_robot']],
  ['home with a low battery', 'atHome', ['B', 'Go home to Dock']],
  ['on the way home', 'toEnd', ['/dock_robot']],
])('a run that was %s goes on to its end', async (name, phase, sent) => {
  const scene = await ScriptedRun.create((await upgraded(name)).sqlite);
  await scene.tick();
  expect(scene.state).toMatchObject({ status: 'paused', phase: { kind: phase } });
  const { script, runner } = scene;
  script.asks.splice(0).forEach((rejoined) => rejoined.answer(UNKNOWN));
  script.onAsk = (ask) => ask.answer(SUCCEEDED);
  script.power.set({ ...script.power.getState(), charge: { kind: 'known', percent: 90 } });
  script.moveTo({ ...scene.run.plan.home!.pose, x: phase === 'atHome' ? 0 : 3 });
  if (phase === 'toCharge')
    script.onAsk = (ask) => (script.moveTo(scene.run.plan.home!.pose), ask.answer(SUCCEEDED));
  await scene.tick();
  runner.settleDoubt('markDone');
  runner.resume('return');
  await scene.clock.advance(60_000);
  expect([script.asks.map((ask) => ask.name), scene.state.status]).toEqual([sent, 'succeeded']);
});
