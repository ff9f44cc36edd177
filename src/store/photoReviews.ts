import { useStore } from 'zustand';

import { errorWords } from '@/lib/base/text';
import { createReviewKeeper, type ReviewDraft } from '@/lib/capture/reviewKeeper';
import { acceptAnswers } from '@/lib/db/answers';
import { savePhotoReview } from '@/lib/db/photos';
import type { CapturedImage } from '@/lib/model/photo';
import type { Observation } from '@/lib/readings/observations';

import { currentSession, type Session, sessionStore } from './session';
import { storage } from './stored';
import { showToast } from './toasts';

const keeper = createReviewKeeper(
  (photoId, review) => savePhotoReview(storage().db, photoId, review),
  (error) => showToast({ text: `Could not save the review. ${errorWords(error)}`, tone: 'danger' }),
);

export const changeReview = keeper.change;
export const forgetSavedReviews = keeper.forgetSaved;

/** What was typed here earlier would hide another phone's correction, and then be saved over it. */
function followSync(session: Session | null): void {
  session?.sync.photoChangeCount.subscribe(keeper.forgetSaved);
}
followSync(currentSession());
sessionStore.subscribe(({ session }) => followSync(session));

export async function acceptReadings(photoIds: readonly string[]): Promise<void> {
  await acceptAnswers(storage().db, photoIds);
  keeper.forgetSaved();
}

type Drafts = Readonly<Record<string, ReviewDraft>>;

export function useReviewDrafts(): Drafts {
  return useStore(keeper.drafts);
}

/** With its review as it was last entered, which can be ahead of the stored one. */
export function withDraft(observation: Observation, drafts: Drafts): Observation {
  const draft = drafts[observation.photo.id];
  return draft ? { ...observation, photo: { ...observation.photo, ...draft } } : observation;
}

export function useReview(photo: CapturedImage): ReviewDraft {
  return useStore(keeper.drafts, (drafts) => drafts[photo.id]) ?? { ...photo, isUnsaved: false };
}
