import { assess, observe } from './observations';
import type { SqlReader } from '../db/database';
import { type AlbumListing, listCaptureCovers } from '../db/galleryAlbums';
import { numberedTitle } from '../model/photoTitle';
import { alertFor, quantityWords } from '../model/reading';

/** In the order of their missions, each as it is named and numbered now, with its last reading. */
export async function listCaptureAlbums(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<AlbumListing[]> {
  const covers = await listCaptureCovers(sql, profileId);
  const missions = [...new Set(covers.map(({ photo }) => photo.missionId))];
  const observations = await observe(
    sql,
    covers.map(({ photo }) => photo),
  );
  const listed = observations.map((observation, at) => {
    const { photo, capture } = observation;
    const { values, scale } = assess(observation);
    const latest = values.at(-1);
    const reading = latest !== undefined && quantityWords(latest, scale.unit);
    const listing: AlbumListing = {
      album: { kind: 'capture', id: photo.stepId ?? '' },
      title: numberedTitle(capture ?? photo),
      detail: [reading, covers[at]?.missionName].filter(Boolean).join(' · '),
      cover: photo,
      alert: latest === undefined ? null : alertFor(latest, values.slice(0, -1), scale),
    };
    return { listing, mission: missions.indexOf(photo.missionId), index: capture?.index ?? 0 };
  });
  return listed
    .sort((a, b) => a.mission - b.mission || a.index - b.index)
    .slice(0, limit)
    .map(({ listing }) => listing);
}
