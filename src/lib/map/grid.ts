import type { Pose2D } from '../base/geometry/pose';

export interface GridInfo {
  width: number;
  height: number;
  /** Metres per cell. */
  resolution: number;
  /** The outer corner of cell 0. Its yaw is kept for export and, as in Nav2, not drawn. */
  origin: Pose2D;
}

export interface Grid extends GridInfo {
  /** Row by row from the bottom: -1 is unknown, 0 free, 100 occupied. */
  cells: Int8Array;
}
