import { markTaughtPose, offerName, type Taught, teachWaypoint } from '@/lib/capture/teach';
import { onRobotsMap } from '@/lib/session/poses';
import { useCameraChoices } from '@/store/camera';
import type { Session } from '@/store/session';
import { showToast } from '@/store/toasts';

import { chooseMission } from './chooseMission';
import { markSubject } from '../../photos/markSubject';
import { askName } from '../../ui/overlays/askName';

async function announce({ waypoint, references }: Taught, verb: string): Promise<void> {
  const done = `Waypoint ${waypoint.number} ${verb}`;
  const text = `${done}: ${waypoint.label}`;
  showToast({ text, tone: 'success' });
  const { photos, problem } = await references;
  const unmarked = photos.find(({ stepId, subjectBox }) => stepId !== null && !subjectBox);
  if (problem !== null) {
    showToast({ text: `${done}, with no reference photo. ${problem}`, tone: 'warning' });
  } else if (unmarked) {
    const link = { label: 'Mark subject', onPress: () => void markSubject(unmarked) };
    showToast({ text, tone: 'success', link });
  }
}

/** Marks the spot at once, then asks for the mission, the first time, and for the name. */
export async function addWaypointHere(
  session: Session,
  topic: string,
  endTeachSession: () => unknown,
): Promise<void> {
  const begun = useCameraChoices.getState().teachSession;
  const marked = markTaughtPose(session, topic, begun?.captures);
  const spot = marked && { ...marked, pose: onRobotsMap(session, marked.pose) };
  if (!spot) {
    const text = 'Not localized, so there is no pose to teach. Set the pose in Mapping.';
    return showToast({ text, tone: 'warning' });
  }
  const teachSession = begun ?? (await chooseMission(session));
  if (!teachSession) return;
  useCameraChoices.setState({ teachSession });
  const isSaved = await askName({
    title: teachSession.waypoint
      ? 'Move this waypoint here'
      : `Add waypoint here, to “${teachSession.mission.name}”`,
    hint: teachSession.waypoint ? 'Its steps and earlier photos stay with it.' : undefined,
    initial: await offerName(session, teachSession),
    async save(label) {
      const taught = await teachWaypoint(session, teachSession, label, spot);
      void announce(taught, teachSession.waypoint ? 'moved' : 'added');
    },
  });
  if (isSaved && teachSession.waypoint) endTeachSession();
}
