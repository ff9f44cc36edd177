import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { type AlbumListing, listRunAlbums, LOOSE_ALBUM_TITLES } from '@/lib/db/galleryAlbums';
import {
  findOldRuns,
  type OldRuns,
  type PhotoUsage,
  readPhotoUsage,
} from '@/lib/db/galleryCleanUp';
import {
  countAlbumPhotos,
  findNewestPhoto,
  listAlbumIds,
  listAlbumPhotos,
  type ProfileAlbum,
} from '@/lib/db/galleryPhotos';
import { findRunSummary } from '@/lib/db/runs';
import type { CapturedImage } from '@/lib/model/photo';
import type { RunSummary } from '@/lib/model/runSummary';
import { listCaptureAlbums } from '@/lib/readings/captureAlbums';
import { type Observation, observe } from '@/lib/readings/observations';

import { useSession } from './session';
import { useStored } from './stored';
import { type Paged, usePaged } from './usePaged';

export { type AlbumListing, LOOSE_ALBUM_TITLES, type OldRuns, type PhotoUsage, type ProfileAlbum };

const ALBUM_READERS = { runs: listRunAlbums, waypoints: listCaptureAlbums };

export function useAlbums(kind: keyof typeof ALBUM_READERS): Paged<AlbumListing> {
  const { id } = useSession().profile;
  return usePaged(['photos', 'missions'], [kind, id], (db, limit) =>
    ALBUM_READERS[kind](db, id, limit),
  );
}

export function useAlbumPhotos(album: ProfileAlbum): Paged<Observation> {
  return usePaged(['photos', 'missions'], ['album', album], async (db, limit) =>
    observe(db, await listAlbumPhotos(db, album, limit)),
  );
}

export function useAlbumIds(album: ProfileAlbum): UseQueryResult<string[]> {
  return useStored(['photos'], ['albumIds', album], (db) => listAlbumIds(db, album));
}

export function useAlbumFacts(
  album: ProfileAlbum,
): UseQueryResult<{ photoCount: number; run: RunSummary | null }> {
  return useStored(['photos', 'runs'], ['albumFacts', album], async (db) => ({
    photoCount: await countAlbumPhotos(db, album),
    run: album.kind === 'run' ? await findRunSummary(db, album.id) : null,
  }));
}

export function useNewestPhoto(): UseQueryResult<CapturedImage | null> {
  const { id } = useSession().profile;
  return useStored(['photos'], ['newest', id], (db) => findNewestPhoto(db, id));
}

export function useStorageUse(): UseQueryResult<PhotoUsage & { freeBytes: number | null }> {
  const { profile, storage } = useSession();
  return useStored(['photos'], ['usage', profile.id], async (db) => ({
    ...(await readPhotoUsage(db, profile.id)),
    freeBytes: await storage.files.freeBytes(),
  }));
}

export function useOldRuns(ageDays: number): UseQueryResult<OldRuns> {
  const { profile, storage } = useSession();
  return useStored(['photos', 'runs'], ['oldRuns', profile.id, ageDays], (db) =>
    findOldRuns(db, profile.id, dayjs(storage.clock.now()).subtract(ageDays, 'day').valueOf()),
  );
}
