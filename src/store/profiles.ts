import type { UseQueryResult } from '@tanstack/react-query';

import { RECORD_KINDS } from '@/lib/db/database';
import { findProfile, listProfiles } from '@/lib/db/profiles';
import { type Conflict, listConflicts } from '@/lib/merge/conflicts';
import type { RobotProfile } from '@/lib/model/profile';

import { useStored } from './stored';

export function useStoredRobots(): UseQueryResult<RobotProfile[]> {
  return useStored(['profiles'], ['profiles'], listProfiles);
}

export function useProfileToEdit(id: string | undefined): UseQueryResult<RobotProfile | null> {
  return useStored(['profiles'], ['profile', id], async (db) => (id ? findProfile(db, id) : null));
}

/** Of every robot. Undefined until they have been read. */
export function useConflicts(): Conflict[] | undefined {
  return useStored(RECORD_KINDS, ['conflicts'], listConflicts).data;
}
