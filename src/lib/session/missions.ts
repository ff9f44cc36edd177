import { type Checked, ready } from './checked';
import type { LocalSession } from './localSession';
import { unfinishedRun } from './startRun';
import {
  deleteMission,
  findMission,
  listDraftRows,
  type MissionSummary,
  writeDraft,
} from '../db/missions';
import { listSchedules } from '../db/schedules';
import type { KeptDraft } from '../mission/editing/draftKeeper';
import type { RunRequest } from '../mission/plan';

/** Null where it has been deleted. */
export async function wholeRun(
  { storage }: LocalSession,
  missionId: string,
): Promise<RunRequest | null> {
  const mission = await findMission(storage.db, missionId);
  return mission && { missionId, mission, scope: { kind: 'whole' } };
}

export async function checkDeleteMission(
  session: LocalSession,
  { id, name }: Pick<MissionSummary, 'id' | 'name'>,
): Promise<Checked> {
  const { db } = session.storage;
  const hasDraft = (await listDraftRows(db, session.profile.id)).some((row) => row.id === id);
  const hasSchedule = (await listSchedules(db, session.profile.id)).has(id);
  const run = unfinishedRun(session);
  const message = [
    run?.plan.missionId === id &&
      `It is ${run.state.status} now. Deleting it does not stop the robot or end that run.`,
    hasDraft && 'Its unsaved draft is deleted too.',
    hasSchedule && 'Its schedule is deleted too, so it will not start again.',
    'Its past runs and their photos are kept in the Gallery.',
  ]
    .filter(Boolean)
    .join(' ');
  const question = {
    title: `Delete ${name}?`,
    message,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
  return ready([question], () => deleteMission(session.storage.db, id));
}

export function checkDiscardDraft(
  { storage, profile }: LocalSession,
  { id, base }: KeptDraft,
): Checked {
  const question = {
    title: 'Discard this draft?',
    message: base.name ? `${base.name} stays as it was last saved.` : 'It has never been saved.',
    confirmLabel: 'Discard',
    isDestructive: true,
  };
  return ready([question], () => writeDraft(storage.db, { id, profileId: profile.id }, null));
}
