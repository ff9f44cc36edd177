import { createLive, type Live } from '../base/live';
import type { PhotoReview } from '../model/photo';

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
  let writingId: string | null = null;

  function put(photoId: string, draft: ReviewDraft): void {
    drafts.set({ ...drafts.getState(), [photoId]: draft });
  }

  function markUnsaved(photoId: string, isUnsaved: boolean): void {
    const draft = drafts.getState()[photoId]!;
    if (draft.isUnsaved !== isUnsaved) put(photoId, { ...draft, isUnsaved });
  }

  async function writeOwed(): Promise<void> {
    // A set's iterator also visits what is added meanwhile.
    for (const photoId of owedIds) {
      owedIds.delete(photoId);
      writingId = photoId;
      try {
        await save(photoId, drafts.getState()[photoId]!);
        markUnsaved(photoId, false);
      } catch (error) {
        markUnsaved(photoId, true);
        onFailure(error);
      }
    }
    writingId = null;
  }

  return {
    drafts,
    change(photoId, { verdict, reading, readingScale, note }) {
      const isUnsaved = drafts.getState()[photoId]?.isUnsaved ?? false;
      put(photoId, { verdict, reading, readingScale, note, isUnsaved });
      owedIds.add(photoId);
      for (const [id, { isUnsaved }] of Object.entries(drafts.getState())) {
        if (isUnsaved) owedIds.add(id);
      }
      if (writingId === null) void writeOwed();
    },
    forgetSaved() {
      const onlyHere = Object.entries(drafts.getState()).filter(
        ([id, { isUnsaved }]) => isUnsaved || owedIds.has(id) || id === writingId,
      );
      drafts.set(Object.fromEntries(onlyHere));
    },
  };
}
