import { create } from 'zustand';

import type { Lesson } from '@/lib/capture/teach';
import type { Point } from '@/lib/geometry/pose';

import { sessionStore, useSession } from './session';

interface CameraChoices {
  isPipShown: boolean;
  /** Where it was last dropped, within the safe area. */
  pipCorner: Point | null;
  /** Null is the profile's. */
  topic: string | null;
  /** The mission that "Add waypoint here" adds to. */
  lesson: Lesson | null;
}

export const useCameraChoices = create<CameraChoices>(() => ({
  isPipShown: false,
  pipCorner: null,
  topic: null,
  lesson: null,
}));

sessionStore.subscribe(() => useCameraChoices.setState({ topic: null, lesson: null }));

/** The next waypoint would otherwise bring a deleted mission back. */
export function forgetLessonOf(missionId: string): void {
  const { lesson } = useCameraChoices.getState();
  if (lesson?.mission.id === missionId) useCameraChoices.setState({ lesson: null });
}

export function togglePip(): void {
  useCameraChoices.setState(({ isPipShown }) => ({ isPipShown: !isPipShown }));
}

export function useCameraTopic(): string {
  const { profile } = useSession();
  return useCameraChoices(({ topic }) => topic) ?? profile.imageTopic;
}
