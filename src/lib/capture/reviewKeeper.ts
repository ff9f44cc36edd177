import { createLive, type Live } from '../base/live';
import { NO_REVIEW, type PhotoReview } from '../model/photo';

export interface ReviewDraft extends PhotoReview {
  /** Its last save failed, so it exists only here. */
  isUnsaved: boolean;
}

export interface ReviewKeeper {
  /** By photo id: each review as it was last typed, which can be ahead of the stored one. */
  drafts: Live<Readonly<Record<string, ReviewDraft>>>;
  change(photoId: string, review: PhotoReview): void;
  /** For when stored reviews have been changed from elsewhere, which the drafts would hide. */
  forgetSaved(): void;
}

/**
 * Stores each change as it is typed, so that there is no Save to forget and nothing waits on a
 * screen that may be gone. What is typed during a write goes in the next one. A review that could
 * not be stored is kept, and tried again with the next change to any photo.
 */
export function createReviewKeeper(
  save: (photoId: string, review: PhotoReview) => Promise<void>,
  onFailure: (error: unknown) => void,
): ReviewKeeper {
  const drafts = createLive<Record<string, ReviewDraft>>({});
  const owedIds = new Set<string>();
  let isWriting = false;

  function update(photoId: string, changes: Partial<ReviewDraft>): void {
    const blank = { ...NO_REVIEW, isUnsaved: false };
    const draft = { ...blank, ...drafts.getState()[photoId], ...changes };
    drafts.set({ ...drafts.getState(), [photoId]: draft });
  }

  async function writeOwed(): Promise<void> {
    isWriting = true;
    // A set's iterator also visits what is added meanwhile.
    for (const photoId of owedIds) {
      owedIds.delete(photoId);
      const draft = drafts.getState()[photoId];
      try {
        if (draft) await save(photoId, draft);
        if (draft?.isUnsaved) update(photoId, { isUnsaved: false });
      } catch (error) {
        update(photoId, { isUnsaved: true });
        onFailure(error);
      }
    }
    isWriting = false;
  }

  return {
    drafts,
    change(photoId, { verdict, reading, readingUnit, note }) {
      update(photoId, { verdict, reading, readingUnit, note });
      owedIds.add(photoId);
      for (const [id, { isUnsaved }] of Object.entries(drafts.getState())) {
        if (isUnsaved) owedIds.add(id);
      }
      if (!isWriting) void writeOwed();
    },
    forgetSaved() {
      const all = Object.entries(drafts.getState());
      drafts.set(
        Object.fromEntries(all.filter(([id, { isUnsaved }]) => isUnsaved || owedIds.has(id))),
      );
    },
  };
}
