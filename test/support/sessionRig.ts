import type { Checked } from '@/lib/session/checked';
import type { KeyValues } from '@/lib/session/device';
import { openSessions } from '@/lib/session/sessions';
import type { SimulatorOptions } from '@/lib/sim/simulator';

import { aProfile } from './builders';
import { testImaging } from './imaging';
import { ManualClock } from './manualClock';
import { mortalApp } from './mortal';
import { testSimulator } from './simulator';
import { testStorage } from './storage';

/** The app as `lib/session` opens it, on the simulator. It can be killed and opened again. */
export async function sessionRig(options: Partial<Omit<SimulatorOptions, 'clock'>> = {}) {
  const clock = new ManualClock();
  const simulator = testSimulator(clock, options);
  const stored = await testStorage(clock);
  const values = new Map<string, string>();

  async function open() {
    const { storage, dial, kill, isDead } = mortalApp(stored, simulator);
    const keyValues: KeyValues = {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void (isDead() || values.set(key, value)),
      removeItem: async (key) => void (isDead() || values.delete(key)),
    };
    const device = { storage, keyValues, dial, imaging: testImaging(storage) };
    const sessions = await clock.advanceThrough(openSessions(device, aProfile().id));
    return { sessions, kill };
  }

  const rig = {
    clock,
    simulator,
    values,
    ...(await open()),
    session: () => rig.sessions.current.getState()!,
    motion: () => rig.session().robot.motion,
    async untilConnected() {
      const { status } = rig.session().robot.connection;
      await clock.advanceUntil(() => status.getState() === 'connected');
      await clock.advance(2000);
    },
    async restart(closedMs: number) {
      rig.kill();
      await clock.advance(closedMs);
      Object.assign(rig, await open());
    },
  };
  await rig.untilConnected();
  return rig;
}

/** Answers every question with yes. */
export function agree<Result>(checked: Checked<Result, unknown>): Promise<Result> {
  if (checked.kind === 'refused') throw new Error(checked.message);
  return checked.proceed();
}
