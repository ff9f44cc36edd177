import type { UseQueryResult } from '@tanstack/react-query';

import { findProfile, listProfiles } from '@/lib/db/profiles';
import type { RobotProfile } from '@/lib/model/profile';

import { useStored } from './stored';

export function useProfiles(): UseQueryResult<RobotProfile[]> {
  return useStored(['profiles'], ['profiles'], listProfiles);
}

/** Read once, so that a form is not replaced while it is being filled in. */
export function useProfileToEdit(id: string | undefined): UseQueryResult<RobotProfile | null> {
  return useStored([], ['profile', id], async (db) => (id ? findProfile(db, id) : null));
}
