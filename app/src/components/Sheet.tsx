import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, radius, size, space } from '@/lib/tokens';
import { useIsWide } from '@/lib/wide-screen';
import { KeyboardAvoidingView } from '@/platform/keyboard';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Pinned } from './Pinned';
import { Surface } from './surface';
import { Text } from './Text';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Scrolls when it overflows. */
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  testID?: string;
}

export function Sheet({
  visible,
  onClose,
  title,
  children,
  footer,
  testID,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  // A browser stacks modals in the order that they mount, so a closed one must not be mounted.
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <Surface dark={false}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, isWide && styles.centred, { paddingTop: top + space.xl }]}
        >
          <View
            testID={testID}
            style={[styles.sheet, isWide && styles.card, { paddingBottom: bottom + space.md }]}
          >
            <Pinned style={styles.bar}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
                testID="close-sheet"
              />
            </Pinned>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <Pinned style={styles.content}>{footer}</Pinned>}
          </View>
          {/* After the sheet, or it would take the keyboard's first focus. */}
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        </KeyboardAvoidingView>
      </Surface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: color.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    backgroundColor: color.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  centred: { justifyContent: 'center' },
  card: { marginBottom: space.xl, borderRadius: radius.sheet },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.md },
});
