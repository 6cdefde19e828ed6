import type { Campfire } from '@family/core/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listQuery } from '../api/queries';

/** Its data is null once the list is known not to hold it. */
export function useCampfire(id: string): UseQueryResult<Campfire | null> {
  return useQuery({
    queryKey: listQuery.queryKey,
    queryFn: listQuery.queryFn,
    select: ({ campfires }) => campfires.find((campfire) => campfire.id === id) ?? null,
  });
}
