import { requireRest } from './atRest';
import { type Checked, ready, refused } from './checked';
import { isJoined } from './onboard/runnerLink';
import type { Session } from './session';
import type { OutgoingFile } from '../base/files';
import { countOf, firstFew, formatBytes, formatDateTime } from '../base/text';
import { deletePhotos, deleteRuns } from '../capture/photoStore';
import { type PhotoUsage, readRunUsage } from '../db/galleryCleanUp';
import { listPhotosById, listReferencesInUse } from '../db/galleryPhotos';
import { listCountingPhotos } from '../db/readings';
import { findRunSummary } from '../db/runs';
import { photoTitle } from '../model/photoTitle';
import { assess, observe } from '../readings/observations';
import { photosFile } from '../report/archive';

/** Deleting more at once can hold the thread that Stop runs on. */
const FEW_PHOTOS = 20;
const DELETE = { confirmLabel: 'Delete', isDestructive: true };

const hasJoined = ({ runnerLink }: Session): boolean => isJoined(runnerLink.standing.getState());

/** Someone who makes room on one phone may not expect a deletion to spread. */
const finalWords = (session: Session): string =>
  `${hasJoined(session) ? 'They go from the robot and other phones too. ' : ''}This cannot be undone.`;

export async function fileOfPhotos(
  { storage }: Session,
  ids: readonly string[],
): Promise<OutgoingFile> {
  return photosFile(storage, await listPhotosById(storage.db, ids));
}

export async function pathsOfPhotos(
  { storage }: Session,
  ids: readonly string[],
): Promise<string[]> {
  return (await listPhotosById(storage.db, ids)).map(({ filePath }) => filePath);
}

export async function checkDeletePhotos(
  session: Session,
  ids: readonly string[],
): Promise<Checked> {
  const title = `Delete ${countOf(ids.length, 'photo')}?`;
  const references = await listReferencesInUse(session.storage.db, ids);
  const uses = references.some(({ dial }) => dial)
    ? 'cropped, checked or read'
    : 'cropped or checked';
  const message = [
    references.length > 0 &&
      `This takes the reference of ${firstFew(references.map(photoTitle))}, whose new photos will no longer be ${uses} by it.`,
    `Their readings and notes are deleted too. ${finalWords(session)}`,
  ]
    .filter(Boolean)
    .join(' ');
  return ready([{ ...DELETE, title, message }], async () => {
    if (ids.length > FEW_PHOTOS) await requireRest(session);
    await deletePhotos(session.storage, ids);
  });
}

/** "12 photos (3.1 MB), 12 readings, 1 flagged by hand". */
export function usageWords(usage: PhotoUsage): string {
  const { photoCount, byteCount, readingCount, flaggedCount } = usage;
  return [
    `${countOf(photoCount, 'photo')} (${formatBytes(byteCount)})`,
    readingCount > 0 && countOf(readingCount, 'reading'),
    flaggedCount > 0 && `${flaggedCount} flagged by hand`,
  ]
    .filter(Boolean)
    .join(', ');
}

export async function checkDeleteRuns(
  session: Session,
  runIds: readonly string[],
): Promise<Checked> {
  const { db } = session.storage;
  const [onlyId] = runIds.length === 1 ? runIds : [];
  const run = onlyId === undefined ? null : await findRunSummary(db, onlyId);
  if (run?.endCode === 'underWay' && hasJoined(session))
    return refused('This run is going on at the robot. Delete it once it has ended.');
  const name = run && `${run.missionName} of ${formatDateTime(run.startedAt)}`;
  const observations = run ? await observe(db, await listCountingPhotos(db, run.id)) : [];
  const alertCount = observations.filter((each) => assess(each).alert).length;
  const alerts = alertCount > 0 ? `, ${alertCount} out of limits or unusual` : '';
  const contents = usageWords(await readRunUsage(db, runIds)) + alerts;
  const title = `Delete ${name ?? countOf(runIds.length, 'run')}?`;
  const message = `This deletes the results and ${contents}. ${finalWords(session)}`;
  return ready([{ ...DELETE, title, message }], async () => {
    if (runIds.length > 1) await requireRest(session);
    await deleteRuns(session.storage, runIds);
  });
}
