/* Devices that hold one robot, and the ways in which its records pass between them. */
import { importFile } from '@/lib/backup/importFile';
import type { Extent } from '@/lib/backup/robotRows';
import { archiveFile } from '@/lib/backup/writeArchive';
import { removeDiscardedPhotoFiles, storePhoto } from '@/lib/capture/photoStore';
import { savePhotoReview } from '@/lib/db/photos';
import { listConflicts } from '@/lib/merge/conflicts';
import { mergeChanges } from '@/lib/merge/mergeChanges';
import { changeParser } from '@/lib/merge/parseChanges';
import { readChanges } from '@/lib/merge/readChanges';
import { listMissingFiles, readRecordFile, storeRecordFile } from '@/lib/merge/recordFiles';
import { NO_REVIEW, type PhotoReview } from '@/lib/model/photo';

import { bytesOf, picked } from './exports';
import type { TestStorage } from './mortal';
import { aPhoto, recordRun } from './photos';

export const zipOf = (device: TestStorage, extent: Extent = 'everything') =>
  bytesOf(archiveFile(device, 'robot', { profileId: 'profile', extent }));

export async function takeZip(device: TestStorage, zip: Uint8Array) {
  const report = await importFile(device, picked(zip));
  await removeDiscardedPhotoFiles(device);
  return report;
}

/** As over a link. Gives the next `since`. With `pageCount` the link drops before the end. */
export async function pull(to: TestStorage, from: TestStorage, since = 0, pageCount = Infinity) {
  const parse = await changeParser(to.db, 'profile');
  for (let isLast = false; !isLast && pageCount-- > 0;) {
    const sent = JSON.stringify(await readChanges(from.db, 'profile', since, 3000));
    const page = parse(JSON.parse(sent));
    await mergeChanges(to.db, 'profile', page);
    ({ until: since, isLast } = page);
  }
  await removeDiscardedPhotoFiles(to);
  for (const id of await listMissingFiles(to, 'profile', 'photo', 1000)) {
    const key = { kind: 'photo', id } as const;
    const bytes = await readRecordFile(from, 'profile', key);
    if (bytes) await storeRecordFile(to, 'profile', key, bytes);
  }
  return since;
}

export async function addRound(device: TestStorage, runId: string, photoIds: string[]) {
  await recordRun(device.db, runId);
  device.sqlite.run('UPDATE runs SET ended_at = 5 WHERE id = ?', [runId]);
  device.sqlite.run("INSERT INTO run_trails VALUES (?, 1, '[0,0]')", [runId]);
  for (const id of photoIds) await addPhoto(device, runId, id);
}

export function addPhoto(device: TestStorage, runId: string, id: string) {
  const filing = { kind: 'step', runId, lap: 1, stepId: id, stepLabel: id } as const;
  return storePhoto(device, aPhoto({ id, ...filing, byteCount: id.length }), Buffer.from(id));
}

export const review = (device: TestStorage, id: string, typed: Partial<PhotoReview>) =>
  savePhotoReview(device.db, id, { ...NO_REVIEW, ...typed });

/** All that a user can see of it. */
export async function recordsOn({ db }: TestStorage) {
  const all = (table: string, columns = '*') =>
    db.all<Record<string, string>>(`SELECT ${columns} FROM ${table} ORDER BY 1`);
  return {
    profiles: await all('profiles', 'id, settings'),
    bookmarks: await all('bookmarks'),
    missions: await all('missions'),
    runs: await all('runs'),
    run_trails: await all('run_trails'),
    photos: await all('photos'),
    conflicts: await listConflicts(db),
  };
}
