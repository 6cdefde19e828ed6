import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Surface } from '@/components/surface';
import { color, radius, size, space } from '@/lib/tokens';
import { useIsWide } from '@/lib/wide-screen';

interface Props {
  picture: ReactNode;
  /** The picture's share of the height, from 0 to 1. At 1 the panel is hidden and keeps its state. */
  pictureShare: number;
  children: ReactNode;
}

/** A picture on black with a white panel: below it on a phone, beside it on a wide screen. */
export function ViewerLayout({ picture, pictureShare, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <View style={[styles.layout, isWide && styles.wide]}>
      <View style={{ flex: isWide ? 1 : pictureShare }}>{picture}</View>
      <Surface dark={false}>
        <View
          style={[
            styles.panel,
            { paddingBottom: bottom },
            isWide
              ? [styles.beside, { width: Math.min(size.form, width / 2) }]
              : { flex: 1 - pictureShare },
            pictureShare === 1 && styles.hidden,
          ]}
        >
          {children}
        </View>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  wide: { flexDirection: 'row' },
  panel: {
    overflow: 'hidden',
    backgroundColor: color.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  beside: { marginLeft: space.lg, borderTopRightRadius: 0 },
  hidden: { display: 'none' },
});
