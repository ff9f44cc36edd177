import type { Imaging } from '@/lib/capture/imaging';
import type { Storage } from '@/lib/db/storage';

import { GREY_JPEG } from './cameraBridge';
import { nodeImaging } from '../../cli/imaging';

/** Reads real pixels, and spares the time of making thumbnails. */
export const testImaging = ({ files }: Pick<Storage, 'files'>): Imaging => ({
  ...nodeImaging(files),
  makeThumbnail: async () => GREY_JPEG,
});
