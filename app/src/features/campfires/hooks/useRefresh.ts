import { useMutation } from '@tanstack/react-query';

import { refreshCampfires } from '../api/queries';

/** A list's pull-to-refresh props. Fetches that nobody asked for show no spinner. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { mutate, isPending } = useMutation({ mutationFn: refreshCampfires });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
