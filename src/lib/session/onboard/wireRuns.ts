import { chooseHost } from './chooseHost';
import { createRemoteHost } from './remoteHost';
import { createRemoteSource } from './remoteSource';
import { linkToRunner, type RunnerLink } from './runnerLink';
import { borrowStaticFrames } from './staticFrames';
import type { Device } from '../device';
import { checkRun } from '../startRun';
import { type Reopen, startSync, type Sync } from './sync/sync';
import { isLeg } from '../../mission/progress/activity';
import { createLocalSource } from '../../mission/view/localSource';
import type { RunHost } from '../runHost';
import { checkArm, type ScheduledSession } from '../unattended/scheduler';

interface Hosts {
  runs: RunHost;
  runnerLink: RunnerLink;
  sync: Sync;
  close(): void;
}

/** This device's runs and the robot's, behind one host. */
export function wireRuns(device: Device, session: ScheduledSession, reopen: Reopen): Hosts {
  const { robot, runner, routes, scheduler, busy } = session;
  const { clock } = device.storage;
  const own = createLocalSource({ runner, travel: routes.travel, goal: robot.motion.goal, clock });
  const local: RunHost = {
    ...own,
    schedules: scheduler.entries,
    countdown: runner.countdown.shown,
    checkRun: (read) => checkRun(session, read),
    checkArm: (missionId, schedule) => checkArm(session, missionId, schedule),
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
