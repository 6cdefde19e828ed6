import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectivity } from './connectivity';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once. Coming to the front or back online fetches again.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

useConnectivity.subscribe(({ online }) => onlineManager.setOnline(online));
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
