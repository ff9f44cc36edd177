import type { Photographer } from '../../capture/photographer';
import type { Storage } from '../../db/storage';
import type { MapWatch } from '../../model/knownMap';
import type { Robot } from '../../robot/robot';
import type { StepTimes } from '../progress/stepTimes';
import type { Run } from '../state';

export interface LiveRun extends Run {
  /** From earlier runs of the mission. */
  earlierTimes: StepTimes;
  /** The same, with what this run has measured so far. */
  times: StepTimes;
  /** The most of the battery that the mission's latest rounds took. 0 where none says. */
  usualUsedPercent: number;
}

export interface RunnerParts {
  robot: Robot;
  storage: Storage;
  photographer: Photographer;
  maps: MapWatch;
}
