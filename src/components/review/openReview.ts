import { router } from 'expo-router';

import type { CapturedImage } from '@/lib/model/photo';

export function reviewLap(runId: string, lap: number): void {
  router.push({ pathname: '/review', params: { runId, lap } });
}

/** Going on from it comes back. */
export function reviewPhoto(photoId: string): void {
  router.push({ pathname: '/review', params: { photoId } });
}

/** After a reload there is no screen behind. */
export function leaveReview({ id, runId }: CapturedImage): void {
  if (router.canDismiss()) router.back();
  else
    router.replace({ pathname: runId === null ? '/photo' : '/run', params: { id: runId ?? id } });
}
