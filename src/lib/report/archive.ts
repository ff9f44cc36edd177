/* Photos on their way out: the originals in a ZIP with a CSV, or one by itself. */
import { strToU8 } from 'fflate';

import { fileStamp, isStray, photoFileName } from './photoWords';
import { piecesOf } from './pieces';
import { readRunReport, reportFileName } from './runReport';
import { type TableRow, writeTable } from './table';
import { type OutgoingFile, wholeFile } from '../base/files';
import { formatBytes } from '../base/text';
import { writeZip } from '../base/zip/writeZip';
import { PHOTO_FORMATS } from '../capture/photoPaths';
import { readPhotoFile } from '../capture/readPhotoFile';
import type { Storage } from '../db/storage';
import type { CapturedImage } from '../model/photo';
import { observe } from '../readings/observations';

/** What every ZIP reader takes, with room for the CSV and the headers. */
const MOST_PHOTOS = 65_000;
const MOST_BYTES = 3.9 * 1024 ** 3;

function refuseOversize(photos: readonly CapturedImage[]): void {
  const byteCount = photos.reduce((sum, photo) => sum + photo.byteCount, 0);
  if (photos.length <= MOST_PHOTOS && byteCount <= MOST_BYTES) return;
  throw new Error(
    `A ZIP holds 65,000 photos and 3.9 GB at most, and this is ${photos.length} and ` +
      `${formatBytes(byteCount)}. Select fewer in the Gallery, and share those.`,
  );
}

/** Gives each photo a path of its own, also where the file system ignores case and accents' form. */
function createNamer(hasLapFolders: boolean): (photo: CapturedImage) => string {
  const copyCounts = new Map<string, number>();
  return (photo) => {
    const lapFolder = hasLapFolders ? `Lap ${photo.lap}/` : '';
    const folder = isStray(photo) ? 'Taken elsewhere/' : lapFolder;
    const key = (folder + photoFileName(photo)).normalize().toLowerCase();
    const copy = (copyCounts.get(key) ?? 0) + 1;
    copyCounts.set(key, copy);
    return folder + photoFileName(photo, copy);
  };
}

function archive(
  { files, clock }: Storage,
  name: string,
  rows: readonly TableRow[],
  hasLapFolders: boolean,
): OutgoingFile {
  const photos = rows.flatMap(({ observation }) => observation?.photo ?? []);
  refuseOversize(photos);
  return {
    name,
    mimeType: 'application/zip',
    async writeTo(append) {
      const zip = writeZip(async (bytes) => {
        for (const piece of piecesOf(bytes)) await append(piece);
      });
      const pathOf = createNamer(hasLapFolders);
      const paths = new Map<string, string>();
      for (const photo of photos) {
        const bytes = await readPhotoFile(files, photo.filePath);
        if (!bytes) continue;
        const path = pathOf(photo);
        paths.set(photo.id, path);
        await zip.add(path, bytes, { at: photo.takenAt });
      }
      await zip.add('photos.csv', strToU8(writeTable(rows, paths)), { at: clock.now() });
      await zip.end();
    },
  };
}

export async function runArchive(storage: Storage, runId: string): Promise<OutgoingFile> {
  const report = await readRunReport(storage, runId);
  const rows = report.entries.flatMap((entry): TableRow[] => {
    const photos = [...entry.photos, ...entry.strays];
    return photos.length > 0 ? photos.map((observation) => ({ entry, observation })) : [{ entry }];
  });
  return archive(storage, reportFileName(report, 'zip'), rows, report.heading.lap > 1);
}

/** One photo goes as itself, and several as an archive. */
export async function photosFile(
  storage: Storage,
  photos: readonly CapturedImage[],
): Promise<OutgoingFile> {
  const [first] = photos;
  if (!first || photos.length > 1) {
    refuseOversize(photos);
    const rows = (await observe(storage.db, photos)).map((observation) => ({ observation }));
    return archive(storage, `Photos ${fileStamp(storage.clock.now())}.zip`, rows, false);
  }
  const bytes = await storage.files.read(first.filePath);
  return wholeFile(photoFileName(first), PHOTO_FORMATS[first.format].mimeType, bytes);
}
