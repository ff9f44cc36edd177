import { logError } from '../../base/diagnostics';
import { type Checked, ready } from '../checked';
import type { Session } from '../session';
import type { ScheduleEntry } from '../unattended/scheduleStore';

/** A warning that the robot has of it has not been agreed to there, so the schedule stays off. */
async function armOnRobot(
  { runs }: Session,
  { missionId, schedule }: ScheduleEntry,
): Promise<boolean> {
  try {
    const checked = await runs.checkArm(missionId, schedule);
    if (checked.kind === 'refused' || checked.questions.length > 0) return false;
    await checked.proceed();
    return true;
  } catch (error) {
    logError('run', 'move a schedule to the robot', error);
    return false;
  }
}

/** A schedule is armed in one place only. Gives how many of this device's could not be moved. */
export async function joinRunner(session: Session): Promise<number> {
  const { scheduler, runnerLink } = session;
  const armed = scheduler.entries.getState().filter(({ nextAt }) => nextAt !== null);
  for (const { missionId } of armed) await scheduler.disarm(missionId);
  await runnerLink.join();
  let leftOff = 0;
  for (const entry of armed) if (!(await armOnRobot(session, entry))) leftOff += 1;
  return leftOff;
}

export function checkLeaveRunner({ runnerLink }: Session): Checked {
  const question = {
    title: 'Leave the robot’s runner?',
    message:
      'This device then runs missions itself. The robot keeps its own schedules, and a run that it has begun goes on.',
    confirmLabel: 'Leave',
  };
  return ready([question], runnerLink.decline);
}
