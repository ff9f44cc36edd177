import { escapeUTF8 } from 'entities/escape';
import { strFromU8, strToU8 } from 'fflate';

import { layOutPage } from './pageLayout';
import { isStray, photoTitle } from './photoWords';
import { piecesOf } from './pieces';
import { readRunReport, reportFileName, reportPhotos } from './runReport';
import type { FileStore, OutgoingFile } from '../base/files';
import { PHOTO_FORMATS } from '../capture/photoPaths';
import type { Storage } from '../db/storage';
import type { CapturedImage } from '../model/photo';

/** A page with more than this is slow to open anywhere, so it holds the thumbnails instead. */
const MOST_ORIGINAL_BYTES = 150 * 1024 ** 2;
const MOST_PENDING_CHARACTERS = 64 * 1024;

async function writeImage(
  files: FileStore,
  photo: CapturedImage,
  isReduced: boolean,
  write: (html: string) => Promise<void>,
): Promise<void> {
  const thumbnailPath = isReduced ? photo.thumbnailPath : null;
  const bytes = await files.read(thumbnailPath ?? photo.filePath).catch(() => null);
  if (!bytes) return write('<p class="absent">This photo’s file is missing</p>');
  const { mimeType } = PHOTO_FORMATS[thumbnailPath === null ? photo.format : 'jpeg'];
  const description = escapeUTF8(isStray(photo) ? 'Taken elsewhere' : photoTitle(photo));
  await write(`<img alt="${description}" src="data:${mimeType};base64,`);
  // Without a JIT, the engine's own encoder is six times as fast as a library's.
  for (const piece of piecesOf(bytes)) await write(btoa(strFromU8(piece, true)));
  await write('">');
}

/** One self-contained HTML page. It holds one photo in memory at a time. */
export async function runPage({ db, files }: Storage, runId: string): Promise<OutgoingFile> {
  const report = await readRunReport(db, runId);
  const byteCount = reportPhotos(report).reduce((sum, photo) => sum + photo.byteCount, 0);
  const isReduced = byteCount > MOST_ORIGINAL_BYTES;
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
      for (const part of layOutPage(report, isReduced)) {
        if ('html' in part) await write(part.html);
        else await writeImage(files, part.photo, isReduced, write);
      }
      await append(strToU8(pending));
    },
  };
}
