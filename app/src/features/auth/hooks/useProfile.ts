import type { ProfileEdit } from '@family/core/contract';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '@/lib/query-client';

import { authApi } from '../api/auth-api';
import { rememberProfile, useSession } from '../store/session';

const PROFILE = 'profile';

/** Follows a name or an AI choice that was changed on another device. */
export function useProfileRefresh(): void {
  const userId = useSession((session) => session.user?.id);
  useQuery({
    queryKey: [PROFILE, userId],
    enabled: userId !== undefined,
    async queryFn({ signal }) {
      const user = await authApi.profile();
      if (!signal.aborted) await rememberProfile(user);
      return user;
    },
  });
}

export function refreshProfile(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [PROFILE] });
}

export function useProfileEdit(): UseMutationResult<void, Error, ProfileEdit> {
  return useMutation({
    async mutationFn(edit) {
      const user = await authApi.editProfile(edit);
      // A slow refresh would bring the old profile back.
      await queryClient.cancelQueries({ queryKey: [PROFILE] });
      await rememberProfile(user);
    },
  });
}
