import { expect } from '@playwright/test';
import initSqlJs from 'sql.js';

import { putMission } from '@/lib/db/missions';
import { listProfiles } from '@/lib/db/profiles';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';
import type { Mission } from '@/lib/model/mission';

import type { Operator } from './operator';
import { leaveApp, readDatabaseFile, replaceDatabaseFile } from './storedData';

/** Gives the first robot a mission too long to type in. Ends on Missions, connected. */
export async function plantMission(app: Operator, mission: Mission) {
  await leaveApp(app.page);
  const SQL = await initSqlJs();
  const sqlite = new SQL.Database(await readDatabaseFile(app.page));
  const sql = sqlJsDriver(sqlite);
  const [profile] = await listProfiles(sql);
  await putMission(sql, { ...mission, profileId: profile!.id });
  await replaceDatabaseFile(app.page, sqlite.export());
  await app.page.goto('/missions');
  await app.expectLink('Connected');
}

/** From Missions to the run screen, through the preflight if it has something to say. */
export async function startRun(app: Operator, row = app.get('mission-row').first()) {
  await app.tap(row.getByTestId('mission-run'));
  await passPreflight(app);
}

export async function passPreflight(app: Operator) {
  await app.get('run-start').or(app.get('run-state')).waitFor();
  if (await app.get('run-start').isVisible()) await app.tap('run-start');
  await app.get('run-state').waitFor();
}

export const expectRun = (app: Operator, word: string, timeout?: number) =>
  expect(app.get('run-state')).toHaveText(word, { timeout });

export const expectStep = (app: Operator, index: number, state: string) =>
  expect(app.get('run-step').nth(index).getByTestId(`step-state-${state}`)).toBeAttached();
