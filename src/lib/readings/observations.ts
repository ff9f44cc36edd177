/* A photo with all that is needed to judge it. Every screen and export reads photos as these. */
import { type PhotoMark, photoMarks, type PhotoSubject } from '../capture/photoMarks';
import { createCaptureFinder } from '../db/captures';
import type { SqlReader } from '../db/database';
import { listEarlierReadings } from '../db/readings';
import type { Capture, Scale } from '../model/capture';
import type { CapturedImage, PhotoReview } from '../model/photo';
import {
  type Alert,
  ALERT_LABELS,
  alertFor,
  changeBetween,
  isInUnit,
  quantityWords,
  type Reading,
} from '../model/reading';

/** Enough for a sparkline. */
export const EARLIER_COUNT = 11;

export const VERDICT_WORDS = { ok: 'OK', flagged: 'Flagged', retake: 'To retake' } as const;

export interface Observation<Photo extends PhotoReview = CapturedImage> {
  photo: Photo;
  /** As it is now, so that limits set today hold for last night too. */
  capture: Capture | null;
  /** Its capture's last readings before it, in any unit, oldest first. */
  earlier: readonly Reading[];
}

export async function observe(
  sql: SqlReader,
  photos: readonly CapturedImage[],
): Promise<Observation[]> {
  const findCapture = createCaptureFinder(sql);
  const ids = photos.map(({ id }) => id);
  const earlier = await listEarlierReadings(sql, ids, EARLIER_COUNT);
  const observations: Observation[] = [];
  for (const photo of photos) {
    const capture = await findCapture(photo);
    observations.push({ photo, capture, earlier: earlier.get(photo.id) ?? [] });
  }
  return observations;
}

/** For a reading that was entered in this unit. The capture's limits hold in its own unit alone. */
export function scaleOf(capture: Scale | null, unit: string): Scale {
  if (!capture || !isInUnit({ unit }, capture)) return { unit, low: null, high: null };
  return { unit: capture.unit || unit, low: capture.low, high: capture.high };
}

export interface Assessment {
  scale: Scale;
  /** The last earlier reading in that unit. */
  last: Reading | null;
  /** Those in that unit, then its own. */
  values: number[];
  /** "4.2 bar". Empty without a reading. */
  words: string;
  change: number | null;
  alert: Alert | null;
}

export function assess({ photo, capture, earlier }: Observation<PhotoReview>): Assessment {
  const { reading, readingUnit } = photo;
  const scale = scaleOf(capture, reading === null ? '' : readingUnit);
  const before = earlier.filter((each) => isInUnit(each, scale));
  const last = before.at(-1) ?? null;
  const values = before.map(({ value }) => value);
  if (reading === null) return { scale, last, values, words: '', change: null, alert: null };
  return {
    scale,
    last,
    values: [...values, reading],
    words: quantityWords(reading, scale.unit),
    change: last && changeBetween(last.value, reading),
    alert: alertFor(reading, values, scale),
  };
}

/** What its reviewer and its reading say against it, then the photo's own marks. */
export function marksOf(observation: Observation, shownAs?: PhotoSubject | null): PhotoMark[] {
  const { verdict } = observation.photo;
  const { alert } = assess(observation);
  const warnings = [
    verdict !== null && verdict !== 'ok' && VERDICT_WORDS[verdict],
    alert && ALERT_LABELS[alert.kind],
  ];
  return [
    ...warnings.flatMap((words) => (words ? { words, isWarning: true } : [])),
    ...photoMarks(observation.photo, shownAs),
  ];
}

/** By its reviewer, by its reading, or by any doubt about the photo. */
export function isFlagged(observation: Observation): boolean {
  return marksOf(observation).some(({ isWarning }) => isWarning);
}
