import type { Grey } from './subject/grey';
import type { WholeFrame } from './wholeFrame';

export type GreySource = { filePath: string } | Pick<WholeFrame, 'format' | 'bytes'>;

/** The work on whole photos that each platform does in its own way. */
export interface Imaging {
  /** A stored photo as a JPEG that is no larger than this. */
  makeThumbnail(filePath: string, longerSidePx: number): Promise<Uint8Array>;
  /** At least this wide, unless the photo is narrower. */
  readGrey(source: GreySource, widthPx: number): Promise<Grey>;
}
