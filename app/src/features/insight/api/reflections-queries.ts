import type { NewReflection, ReflectionList } from '@family/core/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshProfile } from '@/features/auth';
import { refreshLibrary, useLibrary } from '@/features/library';
import { useLanguage } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';

import { fetchReflections, requestReflection } from './reflections-api';

const queryKey = ['reflections'];

const refetch = (): void => void queryClient.invalidateQueries({ queryKey });

async function fetchWithPhotos(): Promise<ReflectionList> {
  const list = await fetchReflections();
  // The newest photo may have come from another device.
  const { byId } = useLibrary.getState();
  if (list.reflections.some(({ photoId }) => !byId.has(photoId))) void refreshLibrary();
  return list;
}

/** Fetched again whenever the screen comes to the front: the day, or the photos, may have changed. */
export function useReflections(isInFront: boolean): UseQueryResult<ReflectionList> {
  // A photo's deletion takes its reflections along, once it has been sent.
  useEffect(
    () =>
      useLibrary.subscribe((now, before) => {
        if (now.unsentEditCount === 0 && before.unsentEditCount > 0) refetch();
      }),
    [],
  );
  return useQuery({ queryKey, queryFn: fetchWithPhotos, enabled: isInFront, staleTime: 0 });
}

export function useGenerate(): UseMutationResult<NewReflection, Error, void> {
  const language = useLanguage();
  return useMutation({
    mutationFn: () => requestReflection(language),
    onSuccess: ({ reflection, remaining }) =>
      queryClient.setQueryData<ReflectionList>(queryKey, (list) => ({
        reflections: [reflection, ...(list?.reflections ?? [])],
        remaining,
        localDate: reflection.localDate,
      })),
    // Consent may have been withdrawn on another device.
    onError: () => void refreshProfile(),
    // A reply can be lost after the server counted it.
    onSettled: refetch,
  });
}
