import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConnectivity } from '@/lib/connectivity';
import { color, space } from '@/lib/tokens';

import { Icon } from './Icon';
import { Pinned } from './Pinned';
import { Text } from './Text';

/** A patchy connection drops for a moment many times an hour. */
const PATIENCE_MS = 2000;

/** A strip under the whole app. It takes its own room, so it covers no control. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const online = useConnectivity((state) => state.online);
  const [isShown, setShown] = useState(false);
  const insets = useSafeAreaInsets();
  const insetsAbove = useMemo(
    () => (isShown ? { ...insets, bottom: 0 } : insets),
    [insets, isShown],
  );

  useEffect(() => {
    const timer = setTimeout(() => setShown(!online), online ? 0 : PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [online]);

  return (
    <>
      <SafeAreaInsetsContext value={insetsAbove}>{children}</SafeAreaInsetsContext>
      {isShown && (
        <Pinned
          role="status"
          testID="offline-banner"
          style={[styles.strip, { paddingBottom: insets.bottom + space.xs }]}
        >
          <Icon name="cloud-offline-outline" size={14} tone="secondary" />
          <Text variant="caption" tone="secondary" style={styles.words}>
            {t('common.offlineBanner')}
          </Text>
        </Pinned>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: color.field,
  },
  words: { flexShrink: 1 },
});
