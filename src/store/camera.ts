import { create } from 'zustand';

import type { Point } from '@/lib/base/geometry/pose';
import type { TeachSession } from '@/lib/capture/teach';

import { sessionStore, useSession } from './session';

interface CameraChoices {
  isPipShown: boolean;
  /** Where it was last dropped, within the safe area. */
  pipCorner: Point | null;
  /** Null is the profile's. */
  topic: string | null;
  /** The mission that "Add waypoint here" adds to. */
  teachSession: TeachSession | null;
}

export const useCameraChoices = create<CameraChoices>(() => ({
  isPipShown: false,
  pipCorner: null,
  topic: null,
  teachSession: null,
}));

sessionStore.subscribe(() => useCameraChoices.setState({ topic: null, teachSession: null }));

/** The next waypoint would otherwise bring a deleted mission back. */
export function forgetTeachSessionOf(missionId: string): void {
  const { teachSession } = useCameraChoices.getState();
  if (teachSession?.mission.id === missionId) useCameraChoices.setState({ teachSession: null });
}

export function togglePip(): void {
  useCameraChoices.setState(({ isPipShown }) => ({ isPipShown: !isPipShown }));
}

export function useCameraTopic(): string {
  const { profile } = useSession();
  return useCameraChoices(({ topic }) => topic) ?? profile.imageTopic;
}
