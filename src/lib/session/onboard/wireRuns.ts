import { chooseHost } from './chooseHost';
import { createRemoteHost } from './remoteHost';
import { createRemoteSource } from './remoteSource';
import { linkToRunner } from './runnerLink';
import { borrowStaticFrames } from './staticFrames';
import { type Reopen, startSync } from './sync/sync';
import { isLeg } from '../../mission/progress/activity';
import { createLocalSource } from '../../mission/view/localSource';
import type { RunHost } from '../runHost';
import type { Device, Session } from '../session';
import { checkRun } from '../startRun';
import { checkArm } from '../unattended/scheduler';

type Parts = Pick<Session, 'robot' | 'runner' | 'routes' | 'scheduler' | 'busy'> & {
  reopen: Reopen;
};

/** This device's runs and the robot's, behind one host. `session` is read only once it is whole. */
export function wireRuns(
  device: Device,
  { robot, runner, routes, scheduler, busy, reopen }: Parts,
  session: () => Session,
): Pick<Session, 'runs' | 'runnerLink' | 'sync'> & { close(): void } {
  const { clock } = device.storage;
  const own = createLocalSource({ runner, travel: routes.travel, goal: robot.motion.goal, clock });
  const local: RunHost = {
    ...own,
    schedules: scheduler.entries,
    countdown: runner.countdown.shown,
    checkRun: (read) => checkRun(session(), read),
    checkArm: (missionId, schedule) => checkArm(session(), missionId, schedule),
    disarm: scheduler.disarm,
  };
  const link = linkToRunner(robot, device);
  borrowStaticFrames(link, robot);
  const source = createRemoteSource(link, robot, clock);
  source.view.subscribe((view) => {
    if (isLeg(view?.progress.activity ?? null)) robot.motion.disownOrphans();
  });
  const sync = startSync({ device, profile: robot.profile, link, busy, reopen });
  const remote = createRemoteHost({ link, source, clock, handOver: sync.handOver });
  return {
    runs: chooseHost({ local, remote, link, robot, clock }),
    runnerLink: link,
    sync,
    close: () => [own, source, sync, link].forEach((part) => part.close()),
  };
}
