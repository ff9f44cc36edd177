import type { Database as SqlJsDatabase } from 'sql.js';
import { expect } from 'vitest';

import { openDatabase } from '@/lib/db/openDatabase';
import { readRun } from '@/lib/db/runRecords';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';
import { summaryOf } from '@/lib/mission/history/totals';
import { createRunner, type Runner } from '@/lib/mission/runner/runner';
import type { Mission, MissionStep } from '@/lib/model/mission';
import type { RunScope } from '@/lib/model/run';
import type { Outcome } from '@/lib/robot/outcome';

import { aMission } from './builders';
import { mortal, type TestStorage } from './mortal';
import { ScriptedRobot } from './scriptedRobot';
import { testStorage } from './storage';

/** A runner on real SQLite and a scripted robot, which can be killed and opened again. */
export class ScriptedRun {
  script!: ScriptedRobot;
  runner!: Runner;
  kill!: () => void;
  isDiskFull = false;
  beforeWrite = () => {};

  private constructor(readonly storage: TestStorage) {
    this.open();
  }

  /** On a fresh database, or on one that earlier runs have left. */
  static async create(sqlite?: SqlJsDatabase) {
    const storage = await testStorage();
    if (!sqlite) return new ScriptedRun(storage);
    const db = await openDatabase(sqlJsDriver(sqlite));
    return new ScriptedRun({ ...storage, sqlite, db, newId: () => `later-${storage.newId()}` });
  }

  static async started(steps: MissionStep[], changes: Partial<Mission> = {}, scope?: RunScope) {
    const scene = await ScriptedRun.create();
    await scene.start(aMission(steps, changes), scope);
    return scene;
  }

  get clock() {
    return this.storage.clock;
  }

  get run() {
    return this.runner.run.getState()!;
  }

  get state() {
    return this.run.state;
  }

  get summary() {
    return summaryOf(this.run);
  }

  get stepStates() {
    return this.state.results.map((result) => result?.state);
  }

  open() {
    const life = mortal(this.storage, () => {
      this.beforeWrite();
      if (this.isDiskFull) throw new Error('database or disk is full');
    });
    this.kill = life.kill;
    this.script = new ScriptedRobot();
    const { robot, photographer, maps } = this.script;
    this.runner = createRunner({ robot, photographer, storage: life.storage, maps });
  }

  async start(mission: Mission, scope: RunScope = { kind: 'whole' }) {
    const result = await this.runner.start({ missionId: mission.id, mission, scope });
    await this.tick();
    return result;
  }

  async restart(closedMs = 1000) {
    this.kill();
    await this.clock.advance(closedMs);
    this.open();
    await this.tick();
  }

  /** Long enough for the next step to be stored and sent. */
  tick() {
    return this.clock.advance(20);
  }

  async answer(outcome: Outcome) {
    this.script.last.answer(outcome);
    await this.tick();
  }

  async act(action: (runner: Runner) => void) {
    action(this.runner);
    await this.tick();
  }

  async setLink(isUp: boolean) {
    this.script.status.set(isUp ? 'connected' : 'connecting');
    await this.tick();
  }

  /** After an outage a run listens for a second before it sends anything. */
  listen() {
    return this.clock.advance(1000);
  }

  /** Long enough for a run that carries on to listen, count down and send. */
  carryOn() {
    return this.clock.advance(12_100);
  }

  /** What is stored says the same as the runner. */
  async expectStored() {
    const { summary, laps } = await this.history();
    expect([summary, laps.at(-1)]).toEqual([this.summary, this.state.results]);
  }

  async history() {
    return (await readRun(this.storage.db, this.run.plan.id))!;
  }
}
