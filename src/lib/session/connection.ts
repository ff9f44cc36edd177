/* What a user can ask for from the connection check, and a command from the link. */
import { type Checked, ready, refused } from './checked';
import type { Session } from './session';
import { logEvent, readLog } from '../base/diagnostics';
import { type OutgoingFile, wholeFile } from '../base/files';
import { waitUntil } from '../base/time/waiting';
import { hostAndPort } from '../model/address';
import { SAFE_RELEASES } from '../robot/health/bridgeCheck';
import type { HealthReport } from '../robot/health/health';
import type { Outcome } from '../robot/outcome';

const MANAGE_NODES = {
  target: '/lifecycle_manager_navigation/manage_nodes',
  type: 'nav2_msgs/srv/ManageLifecycleNodes',
  /** The manager answers nothing until a start that is under way has ended, which takes up to 60 s. */
  timeoutSec: 90,
};
const COMMANDS = { start: 0, reset: 3 };

/** Nav2 sends the base no zero when it goes down. */
const RESTART_WHILE_BUSY = 'The robot is under way. Stop it before restarting Nav2.';

export function checkRestartNav2({
  robot,
  busy,
}: Pick<Session, 'robot' | 'busy'>): Checked<Outcome> {
  if (busy.getState()) return refused(RESTART_WHILE_BUSY);
  const question = {
    title: 'Restart Nav2?',
    message: 'Its navigation nodes are reset and started again. The map and the pose are kept.',
    confirmLabel: 'Restart',
  };
  const manage = (command: number): Promise<Outcome> =>
    robot.motion.callService({ ...MANAGE_NODES, payload: { command } });
  return ready([question], async (): Promise<Outcome> => {
    if ((await robot.discovery.navigatorState()) === 'active')
      return { kind: 'succeeded', message: '' };
    if (busy.getState()) return { kind: 'notSent', message: RESTART_WHILE_BUSY };
    // A reset fails on nodes that never came up, and the start is still worth trying.
    const reset = await manage(COMMANDS.reset);
    const outcome = reset.kind === 'notSent' ? reset : await manage(COMMANDS.start);
    logEvent('link', `Restarting Nav2: reset ${reset.kind}, start ${outcome.kind}`);
    return outcome;
  });
}

/** What a command's user accepts, in place of the check's button. */
export const BRIDGE_HAS_CHANGED = 'bridgeChanged';

/** Waits for the link, and rejects with what to do once it has failed. */
export async function requireLink(session: Session, signal: AbortSignal): Promise<void> {
  const { robot, profile, storage } = session;
  const { status, fault } = robot.connection;
  const hasSettled = (): boolean => ['connected', 'error'].includes(status.getState());
  await waitUntil(storage.clock, { signal }, hasSettled);
  if (status.getState() !== 'error') return;
  const address = hostAndPort(profile);
  const cause =
    fault.getState() === 'unresponsive'
      ? `${address} takes connections but has stopped answering. Restart rosbridge. ${SAFE_RELEASES} If another bridge has taken its place, add --accept ${BRIDGE_HAS_CHANGED} once.`
      : `No rosbridge answers at ${address}.`;
  const doubt = robot.motion.mayStillBeMoving.getState() ? ' The robot may still be moving.' : '';
  throw new Error(cause + doubt);
}

/** The check as it stands and the recent events, as text to send with a bug report. */
export function fileOfLog({ profile, storage }: Session, { lines }: HealthReport): OutgoingFile {
  const now = new Date(storage.clock.now()).toISOString();
  const text = [
    `Robot Navigation Control log, ${now}`,
    '',
    ...lines.map(({ title, state, finding }) => `${title}: ${state}. ${finding}`),
    '',
    ...readLog().map(
      ({ at, area, text: words }) => `${new Date(at).toISOString()} ${area} ${words}`,
    ),
    '',
  ].join('\n');
  // A proxy's path can hold a key.
  const shown = profile.path
    ? text.replaceAll(`:${profile.port}${profile.path}`, `:${profile.port}/…`)
    : text;
  return wholeFile(
    `robot-log-${now.slice(0, 10)}.txt`,
    'text/plain',
    new TextEncoder().encode(shown),
  );
}
