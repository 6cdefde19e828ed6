import type { Section } from '@family/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pinned } from '@/components/Pinned';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';
import { color, size, space } from '@/lib/tokens';

import type { Selection } from '../hooks/useSelection';

interface Props {
  section: Section<LibraryPhoto>;
  selection: Selection;
  /** The copy that stays at the top of the grid. */
  isPinned: boolean;
}

export function MonthHeader({ section, selection, isPinned }: Props): ReactElement {
  const { t } = useTranslation();
  const label = useFormat().date(section.date);
  const isSelected = section.photos.every(({ id }) => selection.ids.has(id));
  return (
    <Pinned style={styles.header}>
      <View style={styles.words} testID={isPinned ? 'pinned-month' : 'month-header'}>
        <Text variant="heading" role="heading">
          {label}
        </Text>
        {/* The space keeps "1970" and its count apart when the two are read as one text. */}
        <Text variant="caption" tone="secondary">
          {` ${t('timeline.photoCount', { count: section.count })}`}
        </Text>
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('timeline.selectMonth', { month: label })}
        onPress={() => selection.toggle(section.photos)}
        style={styles.select}
        testID={isPinned ? undefined : `select-month-${section.key}`}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'checkmark-circle-outline'}
          tone={selection.isActive ? 'primary' : 'secondary'}
        />
      </Touchable>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: color.page,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  select: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
