/* Makes the session on the robot's computer the runner that phones can join. */
import { controlMethods } from './controlMethods';
import { stateOf } from './stateOf';
import { logError } from '../../base/diagnostics';
import type { Clock, Unsubscribe } from '../../base/time/clock';
import { readChangeNumber } from '../../merge/readChanges';
import { type Methods, serveCalls } from '../../onboard/callServer';
import type { RunnerState } from '../../onboard/runnerState';
import { openTopicLine, type TopicLine } from '../../onboard/topicLine';
import { type Lane, LANES, STATE_TOPIC } from '../../onboard/topics';
import { createViewLog } from '../../onboard/viewLog';
import type { Device } from '../device';
import type { Session } from '../session';
import type { Sessions } from '../sessions';

const ID_KEY = 'runner id';
const STATE_EVERY_MS = 1000;
/** A phone's bridge passes on no more than ten a second. */
const STATE_GAP_MS = 110;

/** Runs the action soon after each call, and each second anyway. */
function heartbeat(clock: Clock, action: () => void): { soon(): void; stop: Unsubscribe } {
  let [lastMs, dueMs] = [-Infinity, Infinity];
  let cancel: Unsubscribe | undefined;
  function at(nextMs: number): void {
    if (nextMs >= dueMs) return;
    cancel?.();
    dueMs = nextMs;
    cancel = clock.after(nextMs - clock.uptimeMs(), () => {
      [lastMs, dueMs] = [clock.uptimeMs(), Infinity];
      at(lastMs + STATE_EVERY_MS);
      action();
    });
  }
  return {
    soon: () => at(Math.max(clock.uptimeMs(), lastMs + STATE_GAP_MS)),
    stop: () => cancel?.(),
  };
}

/** `sessions` has the robot open, and may open it anew with other settings but the same address. */
export async function serveOnboard(
  sessions: Sessions,
  { dial }: Pick<Device, 'dial'>,
  bulkMethods: Methods,
): Promise<{ close(): void }> {
  const { storage, keyValues } = sessions;
  const { clock } = storage;
  const runner = (await keyValues.getItem(ID_KEY)) ?? storage.newId();
  await keyValues.setItem(ID_KEY, runner);
  const boot = storage.newId();
  const viewLog = createViewLog();
  let session = sessions.current.getState()!;
  let [changeNumber, takenOverMs] = [await readChangeNumber(storage.db), -Infinity];

  function openLane(lane: Lane, methods: Methods, outputs: string[]): TopicLine {
    const publish = (json: unknown): void => void line.publish(lane.down, json);
    const line = openTopicLine({
      profile: session.profile,
      dial,
      clock,
      advertises: [lane.up, ...outputs],
      holds: outputs,
      hears: lane.up,
      onJson: serveCalls({ runner, boot, lane, clock, methods, publish }),
    });
    return line;
  }

  const methods = controlMethods({
    session: () => session,
    viewLog,
    takenOverMs: () => takenOverMs,
  });
  const control = openLane(LANES.control, methods, [LANES.control.down, STATE_TOPIC]);
  const lines = [control, openLane(LANES.bulk, bulkMethods, [LANES.bulk.down])];
  const beat = heartbeat(clock, () => {
    const view = viewLog.recent();
    const state: RunnerState = { ...stateOf(session), runner, boot, changeNumber, view };
    control.publish(STATE_TOPIC, state);
  });

  function follow({ robot, runs }: Session): Unsubscribe[] {
    const { status } = robot.connection;
    // A session that makes way for the next is `disconnected`, and no topic may be let go for that.
    const followLink = (): void => {
      if (status.getState() === 'disconnected') return;
      for (const line of lines) line.setLinkUp(status.getState() === 'connected');
    };
    const followView = (): void => {
      const view = runs.view.getState();
      if (view) viewLog.note(view);
      beat.soon();
    };
    followLink();
    followView();
    return [
      robot.connection.keepTrying(),
      status.subscribe(followLink),
      runs.view.subscribe(followView),
      runs.schedules.subscribe(beat.soon),
      runs.countdown.subscribe(beat.soon),
      robot.motion.onTakeover((_takeover, _by, ageMs) => {
        takenOverMs = Math.max(takenOverMs, clock.uptimeMs() - ageMs);
        beat.soon();
      }),
    ];
  }

  /** A run's trail changes all the time, and is no news to a phone. */
  function followRecords(): void {
    readChangeNumber(storage.db).then(
      (latest) => {
        if (latest > changeNumber) beat.soon();
        changeNumber = latest;
      },
      (error: unknown) => logError('storage', 'note the changes', error),
    );
  }

  let following = follow(session);
  const subscriptions = [
    storage.db.onChange((kinds) => void (kinds.length > 0 && followRecords())),
    sessions.current.subscribe((next) => {
      following.forEach((stop) => stop());
      session = next ?? session;
      following = next ? follow(next) : [];
    }),
  ];
  return {
    close() {
      for (const stop of [...subscriptions, ...following, beat.stop]) stop();
      for (const line of lines) line.close();
    },
  };
}
