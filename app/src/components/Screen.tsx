import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, size, space } from '@/lib/tokens';
import { KeyboardAwareScrollView } from '@/platform/keyboard';

import { Pinned } from './Pinned';
import { Surface } from './surface';

interface Props {
  children: ReactNode;
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Stays in place below the content, in the same narrow column. */
  footer?: ReactNode;
  dark?: boolean;
  /** A padded, narrow column that scrolls and keeps the focused field above the keyboard. */
  scroll?: boolean;
  testID?: string;
}

const KEYBOARD_CLEARANCE = 96;

/** Light status-bar text, for as long as this screen is the one in front. */
function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** A page, clear of the status bar. One that does not scroll minds the bottom inset itself. */
export function Screen(props: Props): ReactElement {
  const { children, header, footer, dark = false, scroll, testID } = props;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const backgroundColor = dark ? color.darkPage : color.page;
  const foot = { paddingBottom: bottom + space.xl };
  return (
    <Surface dark={dark}>
      {dark && <LightStatusBar />}
      <View
        testID={testID}
        style={[
          styles.page,
          { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header}
        {scroll ? (
          <KeyboardAwareScrollView
            // With its controls in the footer, a keyboard would have no way to scroll it.
            tabIndex={footer ? 0 : undefined}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrolled}
          >
            <View style={[styles.column, styles.scrolled, !footer && foot]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer && <Pinned style={[styles.column, foot]}>{footer}</Pinned>}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrolled: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    gap: space.lg,
  },
});
