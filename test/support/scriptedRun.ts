import type { Database } from '@/lib/db/database';
import { readRunHistory } from '@/lib/db/runLogs';
import type { RunScope } from '@/lib/mission/plan';
import { createRunner } from '@/lib/mission/runner/createRunner';
import type { Runner } from '@/lib/mission/runner/runner';
import type { Mission, MissionStep } from '@/lib/model/mission';
import type { Outcome } from '@/lib/robot/outcome';
import type { Clock } from '@/lib/time/clock';

import { aMission } from './builders';
import { ManualClock } from './manualClock';
import { ScriptedRobot } from './scriptedRobot';
import { testStorage } from './storage';

type TestStorage = Awaited<ReturnType<typeof testStorage>>;

/** What one process of the app sees of the clock and the database. After `kill`, nothing. */
export function mortal(storage: TestStorage, beforeWrite: () => void = () => {}) {
  let isDead = false;
  const timers = new Set<() => void>();
  const never = new Promise<never>(() => {});
  const track = (start: () => () => void) => {
    if (isDead) return () => {};
    const stop = start();
    const cancel = () => (timers.delete(cancel), stop());
    timers.add(cancel);
    return cancel;
  };
  const clock: Clock = {
    now: storage.clock.now,
    uptimeMs: storage.clock.uptimeMs,
    after(delayMs, action) {
      const cancel = track(() => storage.clock.after(delayMs, () => (cancel(), action())));
      return cancel;
    },
    every: (periodMs, action) => track(() => storage.clock.every(periodMs, action)),
  };
  const db: Database = {
    ...storage.db,
    async write(changes, work) {
      if (!isDead) beforeWrite();
      if (isDead) return never;
      const result = await storage.db.write(changes, work);
      return isDead ? never : result;
    },
  };
  const kill = () => {
    isDead = true;
    for (const cancel of [...timers]) cancel();
  };
  return { storage: { ...storage, clock, db }, kill };
}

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

  static async create() {
    return new ScriptedRun(await testStorage(new ManualClock()));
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
    const { robot, photographer } = this.script;
    this.runner = createRunner({ robot, photographer, storage: life.storage });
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

  async history() {
    return (await readRunHistory(this.storage.db, this.run.plan.id))!;
  }
}
