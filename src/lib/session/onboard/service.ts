/* The runner from the computer's boot to its shutdown. */
import { type RobotEvent, watchEvents } from './events';
import { watchIdleBattery } from './idleBattery';
import { openRunner } from './openRunner';
import type { OwnAddress } from './sync/ownAddress';
import { logError } from '../../base/diagnostics';
import { formatBytes } from '../../base/text';
import { createSerialQueue } from '../../base/time/serialQueue';
import { waitUntil } from '../../base/time/waiting';
import { isPersonsPause } from '../../mission/resumePolicy';
import { bridgeUrl } from '../../model/address';
import { STOCK_NAV2_SETTINGS } from '../../model/profile';
import { openNav2Gate, type WaitingFor } from '../../robot/discovery/nav2Gate';
import { isOurDoing } from '../busy';
import type { Device } from '../device';
import type { Session } from '../session';
import type { Sessions } from '../sessions';
import { unfinishedRun } from '../startRun';

/** For the robot to be seen to stand. */
const PARTING_MS = 5000;

export interface ServiceOptions {
  address: OwnAddress;
  mostPhotoBytes: number;
  tell(event: RobotEvent): void;
  /** For the log alone. */
  say(words: string): void;
}

export interface RunnerService {
  sessions: Sessions;
  /** Ends the run that is under way, with this as its cause. Schedules stay armed. */
  close(cause: string): Promise<void>;
}

/** A person's pause outlasts the program, or the next schedule would move the robot. */
function endUnlessHeld(session: Session, cause: 'killed' | 'signal', detail?: string): void {
  const run = unfinishedRun(session);
  if (run && !isPersonsPause(run.state.pause)) session.runner.abort(cause, detail);
}

function logSession({ robot, runner }: Session, say: ServiceOptions['say']): void {
  robot.connection.status.subscribe((status) => {
    if (status === 'connected') say('Ready. Phones that connect to this robot can join');
  });
  robot.connection.fault.subscribe((fault) => {
    if (fault === 'unresponsive') say('rosbridge has stopped answering. Restart it');
  });
  runner.run.subscribe((run, before) => {
    const status = run?.state.status;
    if (!run || status === before?.state.status) return;
    if (status === 'running' || status === 'paused') say(`${run.plan.mission.name}: ${status}`);
  });
}

export async function startService(
  device: Device,
  { address, mostPhotoBytes, tell, say }: ServiceOptions,
): Promise<RunnerService> {
  const { clock } = device.storage;
  const inTurn = createSerialQueue();
  let profile = { ...STOCK_NAV2_SETTINGS, ...address };
  let allTold = async (): Promise<void> => undefined;
  const gate = openNav2Gate({ dial: device.dial, clock, profile: () => profile });

  async function makeRoom(): Promise<void> {
    if (await (await opening).prune(mostPhotoBytes)) return;
    const text = `Photos take more than ${formatBytes(mostPhotoBytes)}, and none can be removed. Open the robot on a phone to store them there, and review the open findings.`;
    tell({ event: 'storageFull', robot: profile.name, text });
  }

  function onEvent(event: RobotEvent): void {
    tell(event);
    if (event.event !== 'ended') return;
    inTurn(makeRoom).catch((error: unknown) => logError('storage', 'remove old photos', error));
  }

  const opening = openRunner({ ...device, dial: gate.dial }, address, (sessions) => {
    allTold = watchEvents(sessions, onEvent);
    sessions.current.subscribe((opened) => {
      if (!opened) return;
      profile = opened.profile;
      logSession(opened, say);
      watchIdleBattery(opened, tell);
    });
  });
  const runner = await opening;
  const session = (): Session => runner.sessions.current.getState()!;

  function followGate(waitingFor: WaitingFor): void {
    if (waitingFor === 'nothing') return session().robot.connection.retry();
    say(`Waiting for ${waitingFor === 'nav2' ? 'Nav2' : `rosbridge at ${bridgeUrl(address)}`}`);
  }
  gate.waitingFor.subscribe(followGate);
  followGate(gate.waitingFor.getState());
  await session().runner.stored();
  endUnlessHeld(session(), 'killed');

  return {
    sessions: runner.sessions,
    async close(cause) {
      const { busy } = session();
      endUnlessHeld(session(), 'signal', cause);
      await waitUntil(clock, { timeoutMs: PARTING_MS }, () => !isOurDoing(busy.getState()));
      if (isOurDoing(busy.getState()))
        say('The robot was not seen to stop. It may still be moving');
      gate.close();
      await runner.close();
      await allTold();
      await inTurn(async () => undefined);
    },
  };
}
