import type { UseQueryResult } from '@tanstack/react-query';

import { findProfile, listProfiles } from '@/lib/db/profiles';
import type { RobotProfile } from '@/lib/model/profile';

import { useStored } from './stored';

export function useProfiles(): UseQueryResult<RobotProfile[]> {
  return useStored(['profiles'], ['profiles'], listProfiles);
}

export function useProfileToEdit(id: string | undefined): UseQueryResult<RobotProfile | null> {
  return useStored(['profiles'], ['profile', id], async (db) => (id ? findProfile(db, id) : null));
}
