/** A browser has no photos to add to. There, sharing a photo downloads it. */
export const photoLibrary = null;
