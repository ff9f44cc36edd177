import { createCaptureFinder } from '../db/captures';
import type { SqlReader } from '../db/database';
import { type AlbumListing, listCaptureCovers } from '../db/galleryAlbums';
import { listReadings } from '../db/readings';
import { numberedTitle } from '../model/photoTitle';
import { alertFor, isInUnit, isNumeric, readingWords, RECENT_COUNT } from '../model/reading';

/** In the order of their missions, each as it is named and numbered now, with its last reading. */
export async function listCaptureAlbums(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<AlbumListing[]> {
  const covers = await listCaptureCovers(sql, profileId);
  const missions = [...new Set(covers.map(({ photo }) => photo.missionId))];
  const findCapture = createCaptureFinder(sql);
  const listed: { listing: AlbumListing; mission: number; index: number }[] = [];
  for (const { photo, missionName } of covers) {
    const [capture, stepId] = [await findCapture(photo), photo.stepId ?? ''];
    const recent = await listReadings(sql, profileId, stepId, RECENT_COUNT + 1);
    const latest = recent.pop();
    const earlier = recent.filter(isNumeric).filter((each) => latest && isInUnit(each, latest));
    const values = earlier.map(({ value }) => value);
    const listing: AlbumListing = {
      album: { kind: 'capture', id: stepId },
      title: numberedTitle(capture ?? photo),
      detail: [latest && readingWords(latest), missionName].filter(Boolean).join(' · '),
      cover: photo,
      alert: latest ? alertFor(latest.value, values, latest) : null,
    };
    listed.push({
      listing,
      mission: missions.indexOf(photo.missionId),
      index: capture?.index ?? 0,
    });
  }
  return listed
    .sort((a, b) => a.mission - b.mission || a.index - b.index)
    .slice(0, limit)
    .map(({ listing }) => listing);
}
