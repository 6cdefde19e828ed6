import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/lib/tokens';

import { IconButton } from './IconButton';
import { Pinned } from './Pinned';
import { Text } from './Text';

interface Props {
  title?: string;
  onBack: () => void;
  right?: ReactNode;
}

/** The bar of a pushed screen. */
export function Header({ title, onBack, right }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Pinned style={styles.bar}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} testID="back" />
      <View style={styles.title}>
        {!!title && (
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.right}>{right}</View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.header,
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, alignItems: 'center', paddingVertical: space.xs },
  right: {
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
