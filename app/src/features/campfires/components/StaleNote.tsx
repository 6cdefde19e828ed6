import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/ErrorText';
import { useConnectivity } from '@/lib/connectivity';
import { useErrorText } from '@/lib/error-text';
import { space } from '@/lib/tokens';

/** Says why a stored copy could not be refreshed. Offline, the app's banner already does. */
export function StaleNote({ error }: { error: Error | null }): ReactElement | null {
  const errorText = useErrorText();
  const online = useConnectivity((state) => state.online);
  if (!error || !online) return null;
  return (
    <View style={{ alignItems: 'center', padding: space.sm }}>
      <ErrorText>{errorText(error)}</ErrorText>
    </View>
  );
}
