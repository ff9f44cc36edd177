import { useState } from 'react';

import type { Observation } from '@/lib/readings/observations';
import { isSure, nextToReview, reviewOrder } from '@/lib/readings/reviewOrder';

/** A photo goes by its id, since a run that is under way adds photos. */
export type ReviewPage = { photoId: string } | 'sheet';

export interface ReviewRoute {
  ordered: Observation[];
  /** The sure readings that are still to be accepted. */
  sure: Observation[];
  page: ReviewPage;
  /** Null at the end. */
  next: ReviewPage | null;
  show(page: ReviewPage): void;
}

const pageOf = (observation: Observation | undefined): ReviewPage | null =>
  observation ? { photoId: observation.photo.id } : null;

/** The order is fixed as Review opens, so that no photo moves when its finding is settled. */
export function useReviewRoute(observations: readonly Observation[]): ReviewRoute {
  const [order] = useState(() => reviewOrder(observations.map(({ photo }) => photo)));
  const byId = new Map(observations.map((each) => [each.photo.id, each]));
  const known = new Set([...order.singly, ...order.onSheet]);
  const singly = [
    ...order.singly.flatMap((id) => byId.get(id) ?? []),
    ...observations.filter(({ photo }) => !known.has(photo.id)),
  ];
  const onSheet = order.onSheet.flatMap((id) => byId.get(id) ?? []);
  const sure = onSheet.filter(({ photo }) => isSure(photo));

  function after(photoId: string | null): ReviewPage | null {
    const photos = singly.map(({ photo }) => photo);
    const from = photos.findIndex(({ id }) => id === photoId);
    const next = from < 0 && photoId !== null ? null : nextToReview(photos, from);
    if (next !== null) return pageOf(singly[next]);
    // One sure reading by itself is shown as any other.
    if (observations.length === 1) return photoId === null ? pageOf(observations[0]) : null;
    return sure.some(({ photo }) => photo.id !== photoId) ? 'sheet' : null;
  }

  const [page, show] = useState(after(null) ?? pageOf(singly[0]) ?? 'sheet');
  const next = page === 'sheet' ? null : after(page.photoId);
  return { ordered: [...singly, ...onSheet], sure, page, next, show };
}
