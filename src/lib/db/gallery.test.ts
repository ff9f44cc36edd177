import { describe, expect, it } from 'vitest';

import { aPose, aProfile } from '@test/support/builders';
import { aPhoto, recordRun } from '@test/support/photos';
import { testStorage } from '@test/support/storage';

import type { SqlReader, SqlValue } from './database';
import { listCaptureCovers, listRunAlbums } from './galleryAlbums';
import { deleteEndedRuns, findOldRuns, readPhotoUsage } from './galleryCleanUp';
import {
  findEarlierPhoto,
  findNewestPhoto,
  findPlaceInAlbum,
  listAlbumIds,
  listAlbumPhotos,
} from './galleryPhotos';
import { findPhoto } from './photos';
import { saveProfile } from './profiles';
import { removeDiscardedPhotoFiles, storePhoto } from '../capture/photoStore';
import type { Album } from '../model/album';
import type { CapturedImage } from '../model/photo';

const profileId = 'profile';
const waypoint = (id: string, number: number, label = id) => ({
  waypoint: { id, number, label, taughtPose: aPose() },
  stepId: `capture-${id}`,
});
const inRun = (runId: string) => ({ runId, lap: 1, kind: 'step' as const });

/** Two nights at a pump and a valve. On the second, the valve was missed and the pump renamed. */
async function twoNights(...more: Partial<CapturedImage>[]) {
  const storage = await testStorage();
  await saveProfile(storage.db, aProfile({ id: 'other' }));
  for (const id of ['monday', 'tuesday', 'photoless']) await recordRun(storage.db, id);
  const photos: Partial<CapturedImage>[] = [
    { id: 'taught', kind: 'reference', ...waypoint('pump', 1) },
    { id: 'pump-1', ...inRun('monday'), ...waypoint('pump', 1), verdict: 'flagged' },
    { id: 'valve-1', ...inRun('monday'), ...waypoint('valve', 2) },
    { id: 'by-hand' },
    { id: 'pump-2', ...inRun('tuesday'), ...waypoint('pump', 1, 'Main pump') },
    { id: 'cart', ...inRun('tuesday'), ...waypoint('valve', 2), kind: 'failure' },
    { id: 'corridor', ...inRun('tuesday'), ...waypoint('valve', 2), kind: 'notAtWaypoint' },
    { id: 'not-ours', profileId: 'other', ...waypoint('pump', 1) },
    ...more,
  ];
  for (const [takenAt, photo] of photos.entries()) {
    await storePhoto(storage, aPhoto({ takenAt, ...photo }), new Uint8Array(1));
  }
  return storage;
}

describe('albums', () => {
  it('lists the photos outside runs, then the runs that have any, newest first', async () => {
    const { db } = await twoNights();
    expect(await listRunAlbums(db, profileId, 10)).toMatchObject([
      { album: { kind: 'manual' }, detail: '1 photo' },
      { album: { kind: 'references' }, detail: '1 photo' },
      { album: { id: 'tuesday' }, cover: { id: 'pump-2' } },
      { album: { id: 'monday' }, cover: { id: 'pump-1' } },
    ]);
    expect((await findNewestPhoto(db, profileId))?.id).toBe('corridor');
  });

  it('knows a capture across runs by its id, and never by a photo taken elsewhere', async () => {
    const { db } = await twoNights();
    expect(await listCaptureCovers(db, profileId)).toMatchObject([
      { missionName: 'Patrol', photo: { id: 'pump-2' } },
      { missionName: 'Patrol', photo: { id: 'valve-1' } },
    ]);
  });

  it.each<[Album, string[]]>([
    [{ kind: 'run', id: 'tuesday' }, ['twin', 'pump-2', 'cart', 'corridor']],
    [{ kind: 'capture', id: 'capture-pump' }, ['pump-2', 'twin', 'pump-1', 'taught']],
    [{ kind: 'capture', id: 'capture-valve' }, ['valve-1']],
    [{ kind: 'manual' }, ['by-hand-too', 'by-hand']],
  ])('steps through %o in the order of its grid', async (which, ids) => {
    const { db } = await twoNights(
      { id: 'twin', ...inRun('tuesday'), ...waypoint('pump', 1), takenAt: 3 },
      { id: 'by-hand-too', takenAt: 3 },
    );
    const album = { ...which, profileId };
    expect((await listAlbumPhotos(db, album, 10)).map(({ id }) => id)).toEqual(ids);
    expect(new Set(await listAlbumIds(db, album))).toEqual(new Set(ids));
    for (const [index, id] of ids.entries()) {
      expect(await findPlaceInAlbum(db, album, id)).toEqual({
        position: index + 1,
        count: ids.length,
        previousId: ids[index - 1] ?? null,
        nextId: ids[index + 1] ?? null,
      });
    }
  });

  it('compares with the same step on the last visit that has a true photo', async () => {
    const lap2 = { ...inRun('tuesday'), lap: 2 };
    const { db } = await twoNights(
      { id: 'pump-2-side', ...inRun('tuesday'), ...waypoint('pump', 1), stepId: 'side' },
      { id: 'pump-3', ...lap2, ...waypoint('pump', 1) },
      { id: 'valve-3', ...lap2, ...waypoint('valve', 2) },
    );
    const earlier = async (id: string) =>
      (await findEarlierPhoto(db, (await findPhoto(db, id))!))?.id;
    expect(await earlier('pump-3')).toBe('pump-2');
    expect(await earlier('pump-2-side')).toBeUndefined();
    expect(await earlier('valve-3')).toBe('valve-1');
    expect(await earlier('pump-1')).toBeUndefined();
    expect(await earlier('by-hand')).toBeUndefined();
  });

  it('opens every list through an index, without reading all the photos or runs', async () => {
    const { db } = await twoNights();
    const plans: string[] = [];
    const spy: SqlReader = {
      async all<Row>(query: string, params?: readonly SqlValue[]) {
        const plan = await db.all<{ detail: string }>(`EXPLAIN QUERY PLAN ${query}`, params);
        const isPaged = /FROM (photos|runs) WHERE[^]*LIMIT/.test(query) && !query.includes('known');
        plans.push(...plan.map(({ detail }) => (isPaged ? `paged: ${detail}` : detail)));
        return db.all<Row>(query, params);
      },
    };
    await listRunAlbums(spy, profileId, 10);
    await listCaptureCovers(spy, profileId);
    await findEarlierPhoto(spy, (await findPhoto(db, 'pump-2'))!);
    for (const album of [
      { kind: 'run', id: 'monday' },
      { kind: 'capture', id: 'capture-pump' },
      { kind: 'manual' },
    ] as const) {
      await listAlbumPhotos(spy, { ...album, profileId }, 10);
      await findPlaceInAlbum(spy, { ...album, profileId }, 'pump-1');
    }
    expect(
      plans.filter((step) => /photos_by_(run|lap|step|capture)/.test(step)).length,
    ).toBeGreaterThan(20);
    const slowSteps = /SCAN (photos|runs|latest)|photos_by_profile|paged: USE TEMP B-TREE/;
    expect(plans.filter((step) => slowSteps.test(step))).toEqual([]);
  });
});

describe('making room', () => {
  it('counts first, and deletes only ended runs with their files', async () => {
    const storage = await twoNights();
    const { db, files } = storage;
    await db.write(['runs'], (sql) => sql.run(`UPDATE runs SET ended_at = 50 WHERE id = 'monday'`));
    const usage = { photoCount: 7, byteCount: 7000, readingCount: 0, flaggedCount: 1 };
    expect(await readPhotoUsage(db, profileId)).toEqual(usage);
    expect((await findOldRuns(db, profileId, 50)).runIds).toEqual([]);
    expect(await findOldRuns(db, profileId, 51)).toEqual({
      runIds: ['monday'],
      photoCount: 2,
      byteCount: 2000,
      readingCount: 0,
      flaggedCount: 1,
    });
    expect(await readPhotoUsage(db, profileId)).toEqual(usage);

    await deleteEndedRuns(db, ['monday', 'tuesday']);
    await removeDiscardedPhotoFiles(storage);
    expect((await files.list('profiles/profile/photos')).sort()).toEqual(
      ['by-hand', 'cart', 'corridor', 'pump-2', 'taught'].map((id) => `${id}.jpg`),
    );
    expect((await readPhotoUsage(db, profileId)).photoCount).toBe(5);
  });
});
