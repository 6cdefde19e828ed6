import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

const styles = StyleSheet.create({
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
