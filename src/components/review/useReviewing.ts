import { useState } from 'react';

import type { PhotoReview } from '@/lib/model/photo';
import { parseReading } from '@/lib/model/reading';
import { type Typing, typingOver } from '@/lib/readings/keys';
import { type Observation, scaleFor } from '@/lib/readings/observations';
import { changeReview } from '@/store/photoReviews';

import { leaveReview } from './openReview';
import { suggestTeaching } from './suggestTeaching';
import type { ReviewPage, ReviewRoute } from './useReviewRoute';
import { useUnsavedGuard } from '../ui/form/useUnsavedGuard';

export interface Reviewing {
  /** With the reading as it is typed. */
  shown: Observation;
  typing: Typing;
  /** The stored reading is on show, and the first key replaces it. */
  isUntouched: boolean;
  error: string | null;
  isLast: boolean;
  type(typing: Typing): void;
  /** These three save what is typed. Where that is no number they stay, and `save` gives false. */
  save(changes?: Partial<PhotoReview>): boolean;
  goTo(page: ReviewPage): void;
  goOn(changes?: Partial<PhotoReview>): void;
}

export function useReviewing(stored: Observation, { next, show }: ReviewRoute): Reviewing {
  const [typed, setTyped] = useState<Typing | null>(null);
  const [error, setError] = useState<string | null>(null);
  const leave = useUnsavedGuard(typed !== null && typed.text !== '');

  const { reading, answer } = stored.photo;
  const proposed = answer?.outcome.kind === 'read' ? answer.outcome.value : '';
  const readingScale = scaleFor(stored);
  const parsed = typed && parseReading(typed.text, readingScale.unit);
  const entry = parsed && { reading: 'value' in parsed ? parsed.value : null, readingScale };
  const shown = { ...stored, photo: { ...stored.photo, ...entry } };

  function save(changes?: Partial<PhotoReview>): boolean {
    if (parsed && 'error' in parsed) {
      setError(parsed.error);
      return false;
    }
    const scale = changes?.reading === undefined ? null : { readingScale };
    if (entry || changes) changeReview(shown.photo.id, { ...shown.photo, ...changes, ...scale });
    if (entry) void suggestTeaching(shown.photo);
    setTyped(null);
    return true;
  }

  return {
    shown,
    typing: typed ?? typingOver(String(reading ?? proposed)),
    isUntouched: typed === null,
    error,
    isLast: next === null,
    type(typing) {
      setTyped(typing);
      setError(null);
    },
    save,
    goTo: (page) => save() && show(page),
    goOn(changes) {
      if (!save(changes)) return;
      if (next) show(next);
      else leave(() => leaveReview(stored.photo));
    },
  };
}
