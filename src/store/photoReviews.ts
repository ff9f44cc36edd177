import { useStore } from 'zustand';

import { errorWords } from '@/lib/base/text';
import { createReviewKeeper, type ReviewDraft } from '@/lib/capture/reviewKeeper';
import { savePhotoReview } from '@/lib/db/photos';
import type { CapturedImage } from '@/lib/model/photo';

import { storage } from './stored';
import { showToast } from './toasts';

const keeper = createReviewKeeper(
  (photoId, review) => savePhotoReview(storage().db, photoId, review),
  (error) => showToast({ text: `Could not save the review. ${errorWords(error)}`, tone: 'danger' }),
);

export const changeReview = keeper.change;

export function useReview(photo: CapturedImage): ReviewDraft {
  return useStore(keeper.drafts, (drafts) => drafts[photo.id]) ?? { ...photo, isUnsaved: false };
}
