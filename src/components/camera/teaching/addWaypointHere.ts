import { markSpot, type Taught, teachWaypoint } from '@/lib/capture/teach';
import { useCameraChoices } from '@/store/camera';
import type { Session } from '@/store/session';
import { storage } from '@/store/stored';
import { showToast } from '@/store/toasts';

import { chooseMission } from './chooseMission';
import { askName } from '../../ui/overlays/askName';

async function announce({ waypoint, photoProblem }: Taught, verb: string): Promise<void> {
  const done = `Waypoint ${waypoint.number} ${verb}`;
  showToast({ text: `${done}: ${waypoint.label}`, tone: 'success' });
  const problem = await photoProblem;
  if (problem !== null)
    showToast({ text: `${done}, with no reference photo. ${problem}`, tone: 'warning' });
}

/** Marks the spot at once, then asks for the mission, the first time, and for the name. */
export async function addWaypointHere(
  session: Session,
  topic: string,
  endLesson: () => unknown,
): Promise<void> {
  const parts = { ...session, storage: storage() };
  const spot = markSpot(parts, topic);
  if (!spot) {
    const text = 'Not localized, so there is no pose to teach. Set the pose in Mapping.';
    return showToast({ text, tone: 'warning' });
  }
  const lesson = useCameraChoices.getState().lesson ?? (await chooseMission(session.profile.id));
  if (!lesson) return;
  useCameraChoices.setState({ lesson });
  const isSaved = await askName({
    title: lesson.waypoint
      ? 'Move this waypoint here'
      : `Add waypoint here, to “${lesson.mission.name}”`,
    hint: lesson.waypoint ? 'Its steps and earlier photos stay with it.' : undefined,
    initial: lesson.waypoint?.label,
    async save(label) {
      const taught = await teachWaypoint(parts, lesson, label, spot);
      void announce(taught, lesson.waypoint ? 'moved' : 'added');
    },
  });
  if (isSaved && lesson.waypoint) endLesson();
}
