import { escapeUTF8 } from 'entities/escape';
import { strFromU8, strToU8 } from 'fflate';

import type { PhotoPart } from './markup';
import { layOutPage } from './pageLayout';
import { CROP_WIDTH_PX } from './pageStyle';
import { isStray } from './photoWords';
import { piecesOf } from './pieces';
import { readRunReport, reportFileName, type RunReport } from './runReport';
import type { FileStore, OutgoingFile } from '../base/files';
import { createPacer, runSliced, type Sliced } from '../base/time/slices';
import { PHOTO_FORMATS } from '../capture/photoPaths';
import { readPhotoFile } from '../capture/readPhotoFile';
import { THUMBNAIL_SIDE_PX } from '../capture/thumbnails';
import type { Storage } from '../db/storage';
import { photoTitle } from '../model/photoTitle';

/** A page with more than this is slow to open anywhere, so it holds the thumbnails instead. */
const MOST_ORIGINAL_BYTES = 150 * 1024 ** 2;
const MOST_PENDING_CHARACTERS = 64 * 1024;

/** A crop comes from the thumbnail where that has enough pixels of it. */
function needsOriginal({ photo, crop }: PhotoPart): boolean {
  const shrink = THUMBNAIL_SIDE_PX / Math.max(photo.width, photo.height);
  return !crop || crop.width * shrink < CROP_WIDTH_PX;
}

/** What stands before and after its data. */
function tagsOf({ photo, crop }: PhotoPart): [string, string] {
  const description = escapeUTF8(isStray(photo) ? 'Taken elsewhere' : photoTitle(photo));
  if (!crop) return [`<img alt="${description}" src="`, '">'];
  const viewBox = [crop.x, crop.y, crop.width, crop.height].map(Math.round).join(' ');
  const image = `<image width="${photo.width}" height="${photo.height}" href="`;
  return [`<svg class="crop" viewBox="${viewBox}">${image}`, '"/></svg>'];
}

async function writeImage(
  files: FileStore,
  part: PhotoPart,
  isReduced: boolean,
  write: (html: string) => Promise<void>,
): Promise<void> {
  const { photo, crop } = part;
  const thumbnailPath = isReduced || !needsOriginal(part) ? photo.thumbnailPath : null;
  const bytes = await readPhotoFile(files, thumbnailPath ?? photo.filePath);
  if (!bytes) return write(crop ? 'No file' : '<p class="absent">This photo’s file is missing</p>');
  const { mimeType } = PHOTO_FORMATS[thumbnailPath === null ? photo.format : 'jpeg'];
  const [before, after] = tagsOf(part);
  await write(`${before}data:${mimeType};base64,`);
  // Without a JIT, the engine's own encoder is six times as fast as a library's.
  for (const piece of piecesOf(bytes)) await write(btoa(strFromU8(piece, true)));
  await write(after);
}

function* originalByteCount(report: RunReport): Sliced<number> {
  let byteCount = 0;
  for (const piece of layOutPage(report, false)) {
    for (const part of piece)
      if ('photo' in part && needsOriginal(part)) byteCount += part.photo.byteCount;
    yield;
  }
  return byteCount;
}

/** One self-contained HTML page. It holds one photo in memory at a time. */
export async function runPage(storage: Storage, runId: string): Promise<OutgoingFile> {
  const { files, clock } = storage;
  const report = await readRunReport(storage, runId);
  const isReduced = (await runSliced(clock, originalByteCount(report))) > MOST_ORIGINAL_BYTES;
  return {
    name: reportFileName(report, 'html'),
    mimeType: 'text/html',
    async writeTo(append) {
      let pending = '';
      const write = async (html: string): Promise<void> => {
        pending += html;
        if (pending.length < MOST_PENDING_CHARACTERS) return;
        await append(strToU8(pending));
        pending = '';
      };
      const pace = createPacer(clock);
      for (const piece of layOutPage(report, isReduced)) {
        for (const part of piece) {
          if ('html' in part) pending += part.html;
          else await writeImage(files, part, isReduced, write);
        }
        await write('');
        await pace();
      }
      await append(strToU8(pending));
    },
  };
}
