import { createPhotographer } from '@/lib/capture/createPhotographer';
import { listRunPhotos } from '@/lib/db/photos';
import { readRun } from '@/lib/db/runRecords';
import { summaryOf } from '@/lib/mission/history/totals';
import { createRunner } from '@/lib/mission/runner/runner';
import type { Mission, MissionStep } from '@/lib/model/mission';
import { tallyWords } from '@/lib/model/runSummary';
import { createRobot } from '@/lib/robot/createRobot';
import { readRedo } from '@/lib/session/runAgain';

import { aMission, aProfile } from './builders';
import { noMaps } from './grids';
import { testImaging } from './imaging';
import { ManualClock } from './manualClock';
import { mortalApp } from './mortal';
import type { RigOptions } from './robotRig';
import { testSimulator } from './simulator';
import { testStorage } from './storage';

/** The whole app below its screens, connected to the simulator. It can be killed and opened again. */
export async function missionRig(options: Omit<RigOptions, 'profile' | 'clock'> = {}) {
  const clock = new ManualClock();
  const simulator = testSimulator(clock, options);
  const stored = await testStorage(clock);

  function open() {
    const { storage, dial, kill } = mortalApp(stored, simulator);
    const robot = createRobot({
      profile: aProfile(),
      dial,
      clock: storage.clock,
    });
    const photographer = createPhotographer({
      robot,
      storage,
      imaging: testImaging(storage),
    });
    const runner = createRunner({ robot, storage, photographer, maps: noMaps });
    return {
      robot,
      runner,
      photographer,
      appClock: storage.clock,
      kill,
    };
  }

  const isConnected = () => rig.robot.connection.status.getState() === 'connected';
  const rig = {
    clock,
    simulator,
    storage: stored,
    ...open(),
    run: () => rig.runner.run.getState()!,
    state: () => rig.run().state,
    stepStates: () => rig.state().results.map((result) => result?.state),
    tally: () => tallyWords(summaryOf(rig.run())),
    photos: () => listRunPhotos(stored.db, rig.run().plan.id),
    history: async () => (await readRun(stored.db, rig.run().plan.id))!,
    untilConnected: () => clock.advanceUntil(isConnected),
    untilHeld: (limitMs?: number) =>
      clock.advanceUntil(() => rig.state().status !== 'running', limitMs),
    async start(steps: MissionStep[], changes: Partial<Mission> = {}) {
      const mission = aMission(steps, changes);
      await rig.runner.start({ missionId: mission.id, mission, scope: { kind: 'whole' } });
    },
    async redo() {
      const choice = { runId: rig.run().plan.id, lap: 1, repeatsCommands: false };
      await rig.runner.start((await readRedo(stored, choice)).request!);
    },
    async outage(durationMs: number) {
      simulator.refuseDials();
      simulator.dropSockets();
      await clock.advance(durationMs);
      simulator.refuseDials(false);
      await rig.untilConnected();
    },
    async restart(closedMs: number) {
      rig.kill();
      await clock.advance(closedMs);
      Object.assign(rig, open());
      await rig.untilConnected();
    },
  };
  await rig.untilConnected();
  await clock.advance(1200);
  return rig;
}
