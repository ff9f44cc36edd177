import type { Live } from '../../live/live';
import type { Grid } from '../../map/grid';

export interface MapFeed {
  /** The latest grid from the robot. Changes twice a second at most, and not for a repeat. */
  grid: Live<Grid | null>;
  /** Why the latest message could not be used. */
  fault: Live<string | null>;
}
