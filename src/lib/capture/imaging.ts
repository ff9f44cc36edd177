import type { Crop } from './crop';
import type { Pixels } from './pixels';
import type { Grey } from './subject/grey';
import type { WholeFrame } from './wholeFrame';

export type PhotoSource = { filePath: string } | Pick<WholeFrame, 'format' | 'bytes'>;

/** The work on whole photos that each platform does in its own way. */
export interface Imaging {
  /** A stored photo as a JPEG that is no larger than this. */
  makeThumbnail(filePath: string, longerSidePx: number): Promise<Uint8Array>;
  /** At least this wide, unless the photo is narrower. */
  readGrey(source: PhotoSource, widthPx: number): Promise<Grey>;
  /** Cut from the photo at its full size, along whole pixels, and then shrunk to this width. */
  readCrop(source: PhotoSource, crop: Crop, widthPx: number): Promise<Pixels>;
}
