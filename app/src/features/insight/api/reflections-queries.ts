import type { NewReflection, ReflectionList } from '@family/core/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useLanguage } from '@/lib/i18n';

import { fetchReflections, requestReflection } from './reflections-api';

const queryKey = ['reflections'];

/** Fetched again whenever the screen comes to the front: the day, or the photos, may have changed. */
export function useReflections(isInFront: boolean): UseQueryResult<ReflectionList> {
  return useQuery({ queryKey, queryFn: fetchReflections, enabled: isInFront, staleTime: 0 });
}

export function useGenerate(): UseMutationResult<NewReflection, Error, void> {
  const language = useLanguage();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => requestReflection(language),

    onSuccess: ({ reflection, remaining }) =>
      client.setQueryData<ReflectionList>(queryKey, (list) => ({
        reflections: [reflection, ...(list?.reflections ?? [])],
        remaining,
        localDate: reflection.localDate,
      })),
    // A reply can be lost after the server counted it.
    onSettled: () => void client.invalidateQueries({ queryKey }),
  });
}
