import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '@/lib/tokens';

/** Each print's tilt in degrees, and the head size of each person in it. */
const prints = [
  { tilt: -8, heads: [16, 16] },
  { tilt: 3, heads: [17, 11, 16] },
  { tilt: 10, heads: [22] },
];

function Sitter({ head }: { head: number }): ReactElement {
  return (
    <View style={styles.sitter}>
      <View style={[styles.head, { width: head, height: head }]} />
      <View style={[styles.body, { width: head * 1.6, height: head * 2 }]} />
    </View>
  );
}

/** Three studio portraits, drawn: Welcome has no photo of its own to show. */
export function Prints(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {prints.map(({ tilt, heads }) => (
        <View key={tilt} style={[styles.print, { transform: [{ rotate: `${tilt}deg` }] }]}>
          {heads.map((head, place) => (
            <Sitter key={place} head={head} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  print: {
    width: 88,
    height: 104,
    marginHorizontal: -space.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderWidth: 6,
    borderBottomWidth: 18,
    borderRadius: 3,
    borderColor: color.disabled,
    backgroundColor: color.darkSurface,
    boxShadow: `0 0 8px ${color.darkPage}`,
  },
  sitter: { alignItems: 'center', gap: 2 },
  head: { borderRadius: radius.full, backgroundColor: color.secondaryOnDark },
  body: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: color.secondary,
  },
});
