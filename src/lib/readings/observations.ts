/* A photo with all that is needed to judge it. Every screen and export reads photos as these. */
import { type PhotoMark, photoMarks, type PhotoSubject } from '../capture/photoMarks';
import { photoProblem } from '../capture/photoProblem';
import { createCaptureFinder } from '../db/captures';
import type { SqlReader } from '../db/database';
import { listEarlierReadings } from '../db/readings';
import type { Capture } from '../model/capture';
import type { PhotoProblem } from '../model/finding';
import { type CapturedImage, VERDICT_WORDS } from '../model/photo';
import {
  type Alert,
  ALERT_LABELS,
  alertFor,
  changeBetween,
  isInUnit,
  isNumeric,
  type Reading,
  readingOf,
  readingWords,
  type ReadPhoto,
} from '../model/reading';
import { hasScale, NO_SCALE, type Scale, scaleOf } from '../model/scale';

/** Enough for a sparkline. */
export const EARLIER_COUNT = 11;

export interface Observation<Photo extends ReadPhoto = CapturedImage> {
  photo: Photo;
  /** As it is now, for its name and for a reading that is yet to be made. */
  capture: Capture | null;
  /** Its capture's last readings before it, in any unit, oldest first. */
  earlier: readonly Reading[];
}

const PHOTOS_PER_QUERY = 20;

/** With `pace`, many photos are read with pauses between them. */
export async function observe(
  sql: SqlReader,
  photos: readonly CapturedImage[],
  pace?: () => Promise<void>,
): Promise<Observation[]> {
  const findCapture = createCaptureFinder(sql);
  const observations: Observation[] = [];
  for (let start = 0; start < photos.length; start += PHOTOS_PER_QUERY) {
    await pace?.();
    const some = photos.slice(start, start + PHOTOS_PER_QUERY);
    const ids = some.map(({ id }) => id);
    const earlier = await listEarlierReadings(sql, ids, EARLIER_COUNT);
    for (const photo of some) {
      const capture = await findCapture(photo);
      observations.push({ photo, capture, earlier: earlier.get(photo.id) ?? [] });
    }
  }
  return observations;
}

/** For a reading that is entered now. A correction keeps the unit and limits that it had, if any. */
export function scaleFor({ photo, capture }: Observation<ReadPhoto>): Scale {
  const own = photo.reading === null ? photo.answer?.scale : photo.readingScale;
  return own && hasScale(own) ? own : scaleOf(capture ?? NO_SCALE);
}

export interface Assessment {
  reading: Reading | null;
  scale: Scale;
  /** The last earlier reading in that unit. */
  last: Reading | null;
  /** The numbers in that unit, its own last. */
  trend: Reading<number>[];
  /** "4.2 bar" or "Open". Empty without a reading. */
  words: string;
  change: number | null;
  alert: Alert | null;
}

export function assess(observation: Observation<ReadPhoto>): Assessment {
  const reading = readingOf(observation.photo);
  const scale = reading ? scaleOf(reading) : scaleFor(observation);
  const before = observation.earlier.filter((each) => isInUnit(each, scale));
  const last = before.at(-1) ?? null;
  const trend = before.filter(isNumeric);
  if (!reading) return { reading, scale, last, trend, words: '', change: null, alert: null };
  const values = trend.map(({ value }) => value);
  const alert = alertFor(reading.value, values, scale);
  const facts = { reading, scale, last, alert, words: readingWords(reading) };
  if (!isNumeric(reading)) return { ...facts, trend, change: null };
  const change = last && isNumeric(last) ? changeBetween(last.value, reading.value) : null;
  return { ...facts, trend: [...trend, reading], change };
}

const UNSURE_LABELS: Partial<Record<PhotoProblem['code'], string>> = {
  notRead: 'Not read',
  possiblyOut: 'Possibly out of limits',
};

/** Where the app could not tell, and no person has yet. */
export function unsureLabel({ photo }: Observation): string | undefined {
  const problem = photoProblem(photo);
  return problem ? UNSURE_LABELS[problem.code] : undefined;
}

/** What its reviewer and its reading say against it, then the photo's own marks. */
export function marksOf(observation: Observation, shownAs?: PhotoSubject | null): PhotoMark[] {
  const { verdict } = observation.photo;
  const { alert } = assess(observation);
  const warnings = [
    verdict !== null && verdict !== 'ok' && VERDICT_WORDS[verdict],
    alert && ALERT_LABELS[alert.kind],
    unsureLabel(observation),
  ];
  return [
    ...warnings.flatMap((words) => (words ? { words, isWarning: true } : [])),
    ...photoMarks(observation.photo, shownAs),
  ];
}

/** It has a finding, or what a person typed is unusual and may be a slip. */
export function isFlagged(observation: Observation): boolean {
  const { reading, alert } = assess(observation);
  return (
    photoProblem(observation.photo) !== null || (reading?.reader === 'person' && alert !== null)
  );
}
