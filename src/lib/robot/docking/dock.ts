import { stagingPose } from './dockActions';
import { comesTrue, type DockingJob, failure, sendDock } from './dockingJob';
import { undock } from './undock';
import { sleep } from '../../base/time/waiting';
import { dockStatusSchema } from '../../ros/sensorMessages';
import { CANCELED, GOAL_REJECTED, type Outcome } from '../outcome';

const TRIES = 3;
const RETRY_AFTER_MS = 1000;
/** Nav2's FAILED_TO_CHARGE. It has tried again by itself, and would answer a retry with "already docked". */
const NO_CHARGE_CODE = 906;
/** A charger takes some seconds to start, and a poor contact shows within some more. */
const CHARGE = { startsWithinMs: 20_000, holdsForMs: 15_000 };
const ALREADY_THERE: Outcome = {
  kind: 'succeeded',
  message: 'Already there',
};
const NOT_CHARGING = failure('The robot docked, but it is not charging');

const DOCKED: Record<'charging' | 'unknown', Outcome> = {
  charging: { kind: 'succeeded', message: 'It is charging' },
  unknown: { kind: 'succeeded', message: 'Nothing shows whether it charges' },
};

/** A TurtleBot 4 may end its goal well either way, and rejects it where it is docked or sees no dock. */
async function approachByBase(job: DockingJob): Promise<Outcome> {
  const { dock, motion, signal, power } = job;
  const label = `Go home to ${dock.label}`;
  const staged = await motion.navigate({
    owner: 'mission',
    pose: stagingPose(dock),
    label,
    signal,
  });
  if (staged.kind !== 'succeeded') return staged;
  const outcome = await sendDock(job);
  if (outcome.kind !== 'succeeded' && outcome.kind !== 'failed') return outcome;
  if (dockStatusSchema.safeParse(outcome.reply).data === false)
    return failure('The robot did not dock');
  if (outcome.reply !== GOAL_REJECTED) return outcome;
  return power.state.getState().isDocked
    ? DOCKED.unknown
    : failure('The robot does not see its dock');
}

const isNoCharge = (outcome: Outcome): boolean =>
  outcome.kind === 'failed' && outcome.errorCode === NO_CHARGE_CODE;

async function approach(job: DockingJob): Promise<Outcome> {
  job.onPhase?.('docking');
  for (let count = 1; ; count++) {
    const outcome = await (job.dock.dock === 'nav2' ? sendDock(job) : approachByBase(job));
    const isFinal = outcome.kind !== 'failed' || outcome.code === 'timeout' || isNoCharge(outcome);
    if (isFinal || count === TRIES) return outcome;
    if (!(await sleep(job.clock, RETRY_AFTER_MS, job.signal))) return CANCELED;
  }
}

async function checkCharge(job: DockingJob): Promise<'charging' | 'notCharging' | 'unknown'> {
  const { power, dock } = job;
  const { charge, volts, supply, isDocked } = power.state.getState();
  const isHeard =
    charge.kind === 'known' || volts !== null || supply !== 'unknown' || isDocked !== null;
  const is = (contact: string) => (): boolean => power.contact(dock) === contact;
  job.onPhase?.('checkingCharge');
  if (await comesTrue(job, isHeard ? CHARGE.startsWithinMs : 0, is('charging'))) {
    await comesTrue(job, CHARGE.holdsForMs, is('notCharging'));
  }
  const contact = power.contact(dock);
  return contact === 'charging' || contact === 'notCharging' ? contact : 'unknown';
}

/** Nav2 answers "already docked" from the contacts, power or not, so it leaves them first. */
async function dockOnce(job: DockingJob): Promise<Outcome> {
  const left = await undock(job);
  if (left.kind !== 'succeeded') return left;
  const outcome = await approach(job);
  if (outcome.kind !== 'succeeded' && !isNoCharge(outcome)) return outcome;
  job.power.setDockedByUs(true);
  const verdict = await checkCharge(job);
  if (isNoCharge(outcome) && verdict !== 'charging') {
    // Without evidence of discharge, our docking would pass for a good one from now on.
    job.power.setDockedByUs(verdict === 'notCharging');
    return outcome;
  }
  return verdict === 'notCharging' ? NOT_CHARGING : DOCKED[verdict];
}

export async function dock(job: DockingJob): Promise<Outcome> {
  const { isDocked, isDockedByUs } = job.power.state.getState();
  const contact = job.power.contact(job.dock);
  if (contact === 'charging' || (contact === 'docked' && (isDocked || isDockedByUs)))
    return ALREADY_THERE;
  const first = await dockOnce(job);
  const mayDockAgain = first === NOT_CHARGING && contact !== 'notCharging';
  const outcome = mayDockAgain ? await dockOnce(job) : first;
  return job.signal.aborted ? CANCELED : outcome;
}
