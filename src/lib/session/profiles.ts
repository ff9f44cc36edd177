/* Connecting to another robot, or saving or deleting the one in use, leaves that one. */
import { isOurDoing } from './busy';
import { type Checked, type Question, ready } from './checked';
import { deleteProfile } from './deleteProfile';
import { runnerKey } from './onboard/runnerLink';
import { cursorsKey } from './onboard/sync/cursors';
import { isSameRobot, pendingMotionWriter } from './pendingMotion';
import { echoKey, isSameBridge } from './prepareLink';
import type { Session } from './session';
import type { Sessions } from './sessions';
import { unfinishedRun } from './startRun';
import { scheduleKey } from './unattended/scheduleStore';
import { nextScheduled } from './unattended/scheduler';
import { stampedKey } from './velocityKind';
import { logError } from '../base/diagnostics';
import { firstValue } from '../base/time/waiting';
import { markProfileUsed, saveProfile } from '../db/profiles';
import type { RobotProfile } from '../model/profile';

const MAP_REQUEST_MS = 150;

function sessionOf({ current }: Sessions, { id }: RobotProfile): Session | null {
  const session = current.getState();
  return session?.profile.id === id ? session : null;
}

function leavingQuestion(session: Session | null, confirmLabel: string): Question | null {
  const busy = session?.busy.getState() ?? null;
  if (!session) return null;
  const { name } = session.profile;
  if (!isOurDoing(busy)) {
    const question = {
      title: `${name} has a schedule`,
      message: 'This switches its schedule off.',
      confirmLabel,
    };
    return nextScheduled(session.scheduler.entries.getState()) && question;
  }
  const words =
    busy === 'notSeenToStop'
      ? {
          title: `${name} may still be moving`,
          message:
            'It has not been seen to stop, and the app gives up trying while it is not connected to this address.',
        }
      : {
          title: `${name} is busy`,
          message: 'This cancels the goal that the app sent it, and interrupts its mission.',
        };
  return { ...words, confirmLabel, isDestructive: true };
}

export function checkConnect(sessions: Sessions, profile: RobotProfile): Checked {
  const { db, clock } = sessions.storage;
  const left = sessionOf(sessions, profile) ? null : sessions.current.getState();
  return ready([leavingQuestion(left, 'Switch robot')], async () => {
    const inUse = sessionOf(sessions, profile);
    if (inUse) inUse.robot.connection.retry();
    else await sessions.switchTo(profile);
    // On a full disk the robot must still open.
    await markProfileUsed(db, profile.id, clock.now()).catch((error: unknown) =>
      logError('storage', 'note the time of use', error),
    );
  });
}

/** Drawing Control holds the thread, so the request for the map leaves first, where the link is quick. */
export async function untilMapIsAsked({ current, storage }: Sessions): Promise<void> {
  const isAsked = current.getState()?.robot.map.isAsked;
  if (!isAsked || isAsked.getState()) return;
  await firstValue(storage.clock, { timeoutMs: MAP_REQUEST_MS }, isAsked.subscribe);
}

/** The robot in use starts afresh with its new settings, on the same link unless its address changed. */
export function checkSaveProfile(sessions: Sessions, profile: RobotProfile): Checked {
  const inUse = sessionOf(sessions, profile);
  // A pending Stop has ended all else, and is handed on, so mending a setting gives nothing up.
  const hasPendingStop = inUse?.robot.motion.pending.getState()?.stopPressedAt != null;
  const left = inUse && hasPendingStop && isSameRobot(inUse.profile, profile) ? null : inUse;
  return ready([leavingQuestion(left, 'Save and reconnect')], async () => {
    const saved = await saveProfile(sessions.storage.db, profile);
    if (sessionOf(sessions, saved)) await sessions.switchTo(saved);
  });
}

export function checkDeleteProfile(sessions: Sessions, profile: RobotProfile): Checked {
  const inUse = sessionOf(sessions, profile);
  const run = inUse && unfinishedRun(inUse);
  const running = run && `${run.plan.mission.name} is ${run.state.status} on it now.`;
  const warning = leavingQuestion(inUse, 'Delete')?.message;
  const loss =
    'Its maps, bookmarks, missions, runs and photos are deleted with it. This cannot be undone.';
  const question = {
    title: `Delete ${profile.name}?`,
    message: [running, warning, loss].filter(Boolean).join(' '),
    confirmLabel: 'Delete',
    isDestructive: true,
  };
  return ready([question], async () => {
    if (sessionOf(sessions, profile)) await sessions.switchTo(null);
    await deleteProfile(sessions.storage, profile.id);
    for (const keyOf of [scheduleKey, runnerKey, cursorsKey, stampedKey])
      await sessions.keyValues.removeItem(keyOf(profile.id));
    const other = sessions.current.getState()?.profile;
    if (!other || !isSameBridge(other, profile))
      await sessions.keyValues.removeItem(echoKey(profile));
    if (other && isSameRobot(other, profile)) return;
    await pendingMotionWriter(sessions.keyValues, profile)(null);
  });
}
