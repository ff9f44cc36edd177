import type { Checked } from './checked';
import type { CheckedRun, ReadRequest } from './startRun';
import type { ScheduleEntry } from './unattended/scheduleStore';
import type { Live } from '../base/live';
import type { Counting } from '../mission/runner/countdown';
import type { RunSource } from '../mission/view/runSource';
import type { Schedule } from '../model/schedule';

/** Where missions run and schedules are armed: on this device, or on the robot's computer. */
export interface RunHost extends RunSource {
  /** One for each mission that has a schedule, armed or not. */
  schedules: Live<readonly ScheduleEntry[]>;
  countdown: Live<Counting | null>;
  checkRun(read: ReadRequest): Promise<CheckedRun>;
  checkArm(missionId: string, schedule: Schedule): Promise<Checked>;
  disarm(missionId: string): Promise<unknown>;
}
