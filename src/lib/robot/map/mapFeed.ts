import type { MapSaver } from './mapSaver';
import type { Live } from '../../base/live';
import type { Grid } from '../../map/grid';
import type { Outcome } from '../outcome';

export interface MapFeed {
  /** The latest grid from the robot. Changes twice a second at most, and not for a repeat. */
  grid: Live<Grid | null>;
  /** Whether the robot has sent `grid` since the link last came up. It may have restarted. */
  isConfirmed: Live<boolean>;
  /** Whether the robot has been asked for its map yet. */
  isAsked: Live<boolean>;
  /** Why the latest message could not be used. */
  fault: Live<string | null>;
  /** A shell may read `fileName`. */
  saveOnRobot(saver: MapSaver, fileName: string): Promise<Outcome>;
}
