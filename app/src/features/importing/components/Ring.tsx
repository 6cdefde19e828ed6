import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  /** From 0 to 1. */
  progress: number;
  diameter: number;
  stroke: number;
  tint: string;
  track: string;
  children: ReactNode;
}

/** Two half rings, each turning into view behind a window on its own half. */
export function Ring({ progress, diameter, stroke, tint, track, children }: Props): ReactElement {
  const half = diameter / 2;
  const circle = { width: diameter, height: diameter, borderRadius: half, borderWidth: stroke };
  const arc = (side: 'left' | 'right', degrees: number): ReactElement => (
    <View style={[styles.window, { width: half, height: diameter, [side]: 0 }]}>
      <View style={[styles.layer, { [side]: 0, transform: [{ rotate: `${degrees}deg` }] }]}>
        <View style={{ width: diameter }}>
          <View style={[styles.clip, { width: half }]}>
            <View style={[circle, { borderColor: tint }]} />
          </View>
        </View>
      </View>
    </View>
  );
  return (
    <View style={[styles.centre, { width: diameter, height: diameter }]}>
      <View style={[styles.layer, circle, { borderColor: track }]} />
      {progress > 0 && arc('right', Math.min(progress, 0.5) * 360)}
      {progress > 0.5 && arc('left', progress * 360)}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', top: 0 },
  window: { position: 'absolute', top: 0, overflow: 'hidden' },
  clip: { overflow: 'hidden' },
});
