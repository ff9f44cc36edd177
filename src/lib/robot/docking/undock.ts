import { comesTrue, type DockingJob, failure, sendDock, sendUndock } from './dockingJob';
import { distanceM, type Pose2D } from '../../base/geometry/pose';
import { dockStatusSchema } from '../../ros/sensorMessages';
import { poseOf } from '../localization/localization';
import { CANCELED, type Outcome } from '../outcome';
import { lastKnownPose } from '../power/power';
import { isOnDock, isPluggedIn, ON_CONTACTS_M } from '../power/powerState';

/** For the battery or the base to report what has just happened. */
const REPORT_MS = 6000;
/** For a lidar that was off on the dock to spin up, and the localizer to follow. */
const POSE_MS = 30_000;
const NOT_ON_DOCK: Outcome = {
  kind: 'succeeded',
  message: 'It was not on the dock',
};
const UNDOCKED: Outcome = { kind: 'succeeded', message: 'Succeeded' };
const STILL_DOCKED = failure('The robot is still on the dock');

/** `declined`: the server holds that the robot is not docked. `idle`: it says yes, and nothing shows that. */
type Try = 'left' | 'declined' | 'idle' | Outcome;

/** By odometry and on the map, since either may be unheard at the start or at the end. */
function posesOf({ localization }: DockingJob): (Pose2D | null)[] {
  const odometry = localization.odometry.getState();
  return [
    odometry.kind === 'unheard' ? null : odometry.pose,
    poseOf(localization.estimate.getState()),
  ];
}

const hasMoved = (from: Pose2D | null, to: Pose2D | null): boolean =>
  from !== null && to?.frame === from.frame && distanceM(from, to) > ON_CONTACTS_M;

function isHeld({ power }: DockingJob): boolean {
  const { isDocked, supply } = power.state.getState();
  return isDocked ?? isPluggedIn(supply);
}

/** Off the dock, Jazzy's Nav2 aborts without a code, the newest succeeds, and a TurtleBot 4 rejects. */
async function tryUndock(job: DockingJob): Promise<Try> {
  const [from, wasHeld] = [posesOf(job), isHeld(job)];
  const outcome = await sendUndock(job);
  if (outcome.kind !== 'succeeded' && outcome.kind !== 'failed') return outcome;
  const saysDocked = dockStatusSchema.safeParse(outcome.reply).data;
  if (saysDocked) return STILL_DOCKED;
  if (outcome.kind === 'failed') {
    const isDeclined =
      outcome.errorCode === undefined && ['aborted', 'rejected'].includes(outcome.code);
    return isDeclined ? 'declined' : outcome;
  }
  const hasLeft = (): boolean =>
    posesOf(job).some((pose, index) => hasMoved(from[index] ?? null, pose)) ||
    (wasHeld && !isHeld(job));
  return saysDocked === false || (await comesTrue(job, wasHeld ? REPORT_MS : 0, hasLeft))
    ? 'left'
    : 'idle';
}

/** Docking in place can creep forward, so it needs a robot that is surely on the contacts. */
function mayDockInPlace({ dock, power, localization }: DockingJob): boolean {
  const pose = lastKnownPose(localization.estimate.getState());
  const isOnContacts = pose !== null && distanceM(pose, dock.pose) <= ON_CONTACTS_M;
  return dock.dock === 'nav2' && (power.contact(dock) === 'charging' || isOnContacts);
}

/** Nav2 knows only of its own last docking, so it declines a robot that was put on the dock by hand. */
async function undockOrRemind(job: DockingJob): Promise<Try> {
  const first = await tryUndock(job);
  if ((first !== 'declined' && first !== 'idle') || !mayDockInPlace(job)) return first;
  const reminder = await sendDock(job, { navigate_to_staging_pose: false });
  if (reminder.kind !== 'succeeded' && reminder.kind !== 'failed') return reminder;
  // Also after a failure: a docking that found no charge has still made contact.
  const second = await tryUndock(job);
  if (second === 'declined') return reminder.kind === 'failed' ? reminder : STILL_DOCKED;
  return second;
}

async function awaitLivePose(job: DockingJob, onDock: Pose2D | null): Promise<Outcome> {
  const { estimate, odometry } = job.localization;
  const isLive = (): boolean => {
    const now = estimate.getState();
    return (
      now.kind === 'localized' && (now.source === 'tf' || !onDock || hasMoved(onDock, now.pose))
    );
  };
  const couldTell = onDock !== null || odometry.getState().kind !== 'unheard';
  await comesTrue(job, couldTell ? POSE_MS : 0, isLive);
  if (job.signal.aborted) return CANCELED;
  const isLost = onDock !== null && estimate.getState().kind === 'notLocalized';
  return isLost ? failure('The robot left the dock, but its position did not come back') : UNDOCKED;
}

export async function undock(job: DockingJob): Promise<Outcome> {
  const { dock, power, localization } = job;
  if (['away', 'cable'].includes(power.contact(dock))) return NOT_ON_DOCK;
  job.onPhase?.('undocking');
  const onDock = lastKnownPose(localization.estimate.getState());
  const result = await undockOrRemind(job);
  if (typeof result !== 'string') return result;
  if (job.signal.aborted) return CANCELED;
  if (result !== 'left') {
    if (isHeld(job)) return STILL_DOCKED;
    // A base whose own flag is false has the last word, whoever docked it.
    const isDoubted = result === 'declined' && power.state.getState().isDocked === null;
    if (isDoubted && isOnDock(power.contact(dock))) return STILL_DOCKED;
    power.setDockedByUs(false);
    return NOT_ON_DOCK;
  }
  power.noteUndocked();
  await comesTrue(job, REPORT_MS, () => !isHeld(job));
  return awaitLivePose(job, onDock);
}
