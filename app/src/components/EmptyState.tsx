import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, size, space } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { usePalette } from './surface';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** The next step: a button or two. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, title, body, children, testID }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.state} testID={testID}>
      <View style={[styles.well, { backgroundColor: palette.field }]}>
        <Icon name={icon} size={28} tone="secondary" />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      {!!body && (
        <Text variant="small" tone="secondary" centered>
          {body}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** The same as a page of its own, which scrolls when large text needs it to. */
export function EmptyPage({ top, ...props }: Props & { top?: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {top}
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The foot is clear of a floating button.
  page: { flexGrow: 1, paddingBottom: size.button },
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    gap: space.sm,
  },
  well: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: space.md, gap: space.sm, alignItems: 'center' },
});
