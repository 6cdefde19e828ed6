import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius } from '@/lib/tokens';

import { Icon } from './Icon';

/** The circle in the corner of a photo that can be chosen. */
export function Tick({ isChosen }: { isChosen: boolean }): ReactElement {
  return (
    <View style={[styles.tick, isChosen && styles.chosen]}>
      {isChosen && <Icon name="checkmark" size={16} color={color.onDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: color.onDark,
    backgroundColor: color.outline,
  },
  chosen: { backgroundColor: color.ink },
});
