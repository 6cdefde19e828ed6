/** A handle at the grid's edge that spans the whole library. The list of years is its plain twin. */

import { selectionAsync } from 'expo-haptics';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { color, floatingShadow, radius, size, space } from '@/lib/tokens';

export interface ScrubberHandle {
  /** Shows the handle this far down, from 0 to 1. */
  follow: (fraction: number) => void;
}

interface Props {
  ref: Ref<ScrubberHandle>;
  /** Moves the grid, and returns the name of the month that it lands on. */
  onScrub: (fraction: number, isFinal: boolean) => string;
}

const HANDLE_HEIGHT = 52;
const LINGER_MS = 2000;

export function Scrubber({ ref, onScrub }: Props): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const [isShown, setShown] = useState(false);
  const [month, setMonth] = useState<string | null>(null);
  const travel = useRef(0);
  const fraction = useRef(0);
  const grip = useRef<{ pageY: number; fraction: number } | null>(null);
  const hideTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function moveTo(wanted: number): void {
    fraction.current = Math.min(1, Math.max(0, wanted));
    offset.setValue(fraction.current * travel.current);
    setShown(true);
    clearTimeout(hideTimer.current);
    hideTimer.current = setTimeout(() => setShown(grip.current !== null), LINGER_MS);
  }

  function take({ nativeEvent }: GestureResponderEvent): void {
    grip.current = { pageY: nativeEvent.pageY, fraction: fraction.current };
  }

  function drag({ nativeEvent }: GestureResponderEvent): void {
    if (!grip.current) return;
    moveTo(grip.current.fraction + (nativeEvent.pageY - grip.current.pageY) / travel.current);
    const reached = onScrub(fraction.current, false);
    if (reached !== month) void selectionAsync();
    setMonth(reached);
  }

  function release(): void {
    grip.current = null;
    if (month !== null) onScrub(fraction.current, true);
    setMonth(null);
    moveTo(fraction.current);
  }

  useImperativeHandle(ref, () => ({ follow: (to) => grip.current ?? moveTo(to) }));
  useEffect(() => () => clearTimeout(hideTimer.current), []);

  return (
    <View
      aria-hidden
      style={styles.track}
      onLayout={({ nativeEvent }) => (travel.current = nativeEvent.layout.height - HANDLE_HEIGHT)}
    >
      {isShown && (
        <Animated.View style={[styles.row, { transform: [{ translateY: offset }] }]}>
          {month !== null && (
            <View style={styles.bubble} testID="scrubber-month">
              <Text variant="strong" tone="inverse">
                {month}
              </Text>
            </View>
          )}
          <View
            style={styles.target}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={take}
            onResponderMove={drag}
            onResponderRelease={release}
            onResponderTerminate={release}
            testID="scrubber"
          >
            <View style={styles.handle}>
              <Icon name="chevron-expand" size={18} />
            </View>
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: size.header,
    bottom: space.lg,
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', userSelect: 'none' },
  bubble: {
    marginRight: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.full,
    backgroundColor: color.ink,
  },
  target: { width: size.touch, height: HANDLE_HEIGHT, alignItems: 'flex-end' },
  handle: {
    flex: 1,
    width: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.lg,
    borderBottomLeftRadius: radius.lg,
    backgroundColor: color.page,
    boxShadow: floatingShadow,
  },
});
