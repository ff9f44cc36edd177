import type { UseQueryResult } from '@tanstack/react-query';

import { findMission, listMissionSummaries, type MissionSummary } from '@/lib/db/missions';
import { type KeptDraft, listDrafts } from '@/lib/mission/editing/draftKeeper';
import { type Editor, openEditor } from '@/lib/mission/editing/editor';
import type { Mission } from '@/lib/model/mission';

import { currentSession, useSession } from './session';
import { useStored } from './stored';

export type { MissionSummary };

export function useMissionSummaries(): UseQueryResult<MissionSummary[]> {
  const { id } = useSession().profile;
  return useStored(['missions'], ['missions', id], (db) => listMissionSummaries(db, id));
}

export function useMission(id: string): UseQueryResult<Mission | null> {
  return useStored(['missions'], ['mission', id], (db) => findMission(db, id));
}

export function useDrafts(): UseQueryResult<KeptDraft[]> {
  const { id } = useSession().profile;
  return useStored(['drafts'], ['drafts', id], (db) => listDrafts(db, id));
}

/** Screens that are open on the same mission share one editor, and so one draft. */
export function useOpenedEditor(id: string): UseQueryResult<Editor> {
  const session = useSession();
  const key = { id, profileId: session.profile.id };
  return useStored([], ['editor', key], () =>
    openEditor(session.storage, key, () => (currentSession() ?? session).robot.discovery),
  );
}
