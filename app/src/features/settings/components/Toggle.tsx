import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius } from '@/lib/tokens';

/** Only the picture of a switch: the row round it takes the tap, being large enough for a thumb. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={[styles.thumb, { backgroundColor: isOn ? color.page : color.secondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: color.secondary,
  },
  on: { alignItems: 'flex-end', borderColor: color.ink, backgroundColor: color.ink },
  thumb: { width: 20, height: 20, borderRadius: radius.full },
});
