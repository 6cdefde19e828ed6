import { dateParts, type Section } from '@family/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/format';
import { color, size, space } from '@/lib/tokens';

interface Props {
  sections: readonly Section<unknown>[];
  /** Given the year's newest section. */
  onChoose: (sectionIndex: number) => void;
  onClose: () => void;
}

export function YearsSheet({ sections, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const years = new Map<number, { sectionIndex: number; count: number }>();
  sections.forEach(({ date, count }, sectionIndex) => {
    const { year } = dateParts(date);
    const soFar = years.get(year) ?? { sectionIndex, count: 0 };
    years.set(year, { ...soFar, count: soFar.count + count });
  });

  return (
    <Sheet visible title={t('timeline.years')} onClose={onClose}>
      <View>
        {[...years].map(([year, { sectionIndex, count }]) => (
          <Touchable
            key={year}
            style={styles.year}
            testID={`jump-to-${year}`}
            onPress={() => {
              onChoose(sectionIndex);
              onClose();
            }}
          >
            <Text variant="heading">{format.year(year)}</Text>
            <Text variant="small" tone="secondary">
              {t('timeline.photoCount', { count })}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: {
    paddingVertical: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: size.hairline,
    borderBottomColor: color.hairline,
  },
});
