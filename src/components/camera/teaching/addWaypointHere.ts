import { markTaughtPose, type Taught, teachWaypoint } from '@/lib/capture/teach';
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
  endTeachSession: () => unknown,
): Promise<void> {
  const parts = { ...session, storage: storage() };
  const spot = markTaughtPose(parts, topic);
  if (!spot) {
    const text = 'Not localized, so there is no pose to teach. Set the pose in Mapping.';
    return showToast({ text, tone: 'warning' });
  }
  const teachSession =
    useCameraChoices.getState().teachSession ?? (await chooseMission(session.profile.id));
  if (!teachSession) return;
  useCameraChoices.setState({ teachSession });
  const isSaved = await askName({
    title: teachSession.waypoint
      ? 'Move this waypoint here'
      : `Add waypoint here, to “${teachSession.mission.name}”`,
    hint: teachSession.waypoint ? 'Its steps and earlier photos stay with it.' : undefined,
    initial: teachSession.waypoint?.label,
    async save(label) {
      const taught = await teachWaypoint(parts, teachSession, label, spot);
      void announce(taught, teachSession.waypoint ? 'moved' : 'added');
    },
  });
  if (isSaved && teachSession.waypoint) endTeachSession();
}
