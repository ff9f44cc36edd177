import { router } from 'expo-router';
import { useState } from 'react';

import type { PhotoReview } from '@/lib/model/photo';
import { parseReading } from '@/lib/model/reading';
import { firstToReview, nextToReview } from '@/lib/readings/lapReview';
import { type Observation, scaleFor } from '@/lib/readings/observations';
import { changeReview } from '@/store/photoReviews';

import { useUnsavedGuard } from '../ui/form/useUnsavedGuard';

export interface Reviewing {
  index: number;
  stored: Observation;
  /** With the reading as it is typed. */
  shown: Observation;
  text: string;
  /** The stored reading is on show, and the first key replaces it. */
  isUntouched: boolean;
  error: string | null;
  isLast: boolean;
  type(text: string): void;
  /** These two save what is typed. They stay where that is no number. */
  goTo(index: number, changes?: Partial<PhotoReview>): void;
  goOn(changes?: Partial<PhotoReview>): void;
}

/** With `onlyPhotoId`, going on from that photo leaves. */
export function useReviewing(
  observations: readonly [Observation, ...Observation[]],
  onlyPhotoId: string | undefined,
): Reviewing {
  const photos = observations.map(({ photo }) => photo);
  // By its id, since a run that is under way adds photos.
  const [photoId, setPhotoId] = useState(onlyPhotoId ?? photos[firstToReview(photos)]?.id);
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const leave = useUnsavedGuard(typed !== null && typed !== '');

  const stored = observations.find(({ photo }) => photo.id === photoId) ?? observations[0];
  const index = observations.indexOf(stored);
  const readingScale = scaleFor(stored);
  const parsed = typed === null ? null : parseReading(typed, readingScale.unit);
  const entry = parsed && { reading: 'value' in parsed ? parsed.value : null, readingScale };
  const shown = { ...stored, photo: { ...stored.photo, ...entry } };
  const next = photoId === onlyPhotoId ? null : nextToReview(photos, index);

  function saveAndShow(to: number | null, changes?: Partial<PhotoReview>): void {
    if (parsed && 'error' in parsed) return setError(parsed.error);
    if (entry || changes) changeReview(shown.photo.id, { ...shown.photo, ...changes });
    setTyped(null);
    if (to !== null) return setPhotoId(photos[to]?.id);
    const summary = { pathname: '/run', params: { id: shown.photo.runId } } as const;
    leave(() => (router.canDismiss() ? router.back() : router.replace(summary)));
  }

  return {
    index,
    stored,
    shown,
    text: typed ?? String(stored.photo.reading ?? ''),
    isUntouched: typed === null,
    error,
    isLast: next === null,
    type(text) {
      setTyped(text);
      setError(null);
    },
    goTo: saveAndShow,
    goOn: (changes) => saveAndShow(next, changes),
  };
}
