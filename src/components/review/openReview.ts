import { router } from 'expo-router';

/** With a photo, it opens on that one alone and then comes back. */
export function openReview(runId: string, lap: number, photoId?: string): void {
  router.push({ pathname: '/review', params: { runId, lap, ...(photoId && { photoId }) } });
}
