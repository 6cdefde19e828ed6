import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFocusReturn } from '@/platform/focus-return';

/** While covered, it keeps its size and scroll but leaves the reach of keyboards and screen readers. */
export function Covered({ when, children }: { when: boolean; children: ReactNode }): ReactElement {
  const ref = useFocusReturn(when);
  return (
    <View
      ref={ref}
      aria-hidden={when}
      collapsable={false}
      style={[styles.fill, when && unreachable]}
    >
      {children}
    </View>
  );
}

const unreachable = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });
const styles = StyleSheet.create({ fill: { flex: 1 } });
