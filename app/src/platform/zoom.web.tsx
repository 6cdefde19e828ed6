/** Zoom needs a gesture and an animation library, a third of the app's size, so it comes later. */

import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { create } from 'zustand';

import type * as Phone from './zoom';

type Props = Omit<ComponentProps<typeof Phone.Zoom>, 'onTap'> & { onTap?: () => void };

const useFetched = create<{ Fetched?: typeof Phone.Zoom }>(() => ({}));

/** Rejects while the server cannot be reached. */
export const fetchZoom: typeof Phone.fetchZoom = async () => {
  const { ResumableZoom } = await import('react-native-zoom-toolkit');
  useFetched.setState({ Fetched: ResumableZoom });
};

/** Until zoom has arrived, the photo shows whole and takes taps. */
export function Zoom(props: Props): ReactElement {
  const { Fetched } = useFetched();
  if (Fetched) return <Fetched {...props} />;
  return (
    <Pressable onPress={props.onTap} tabIndex={-1} style={styles.whole} testID="zoom-awaited">
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
