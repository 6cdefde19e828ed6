import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextScale } from '@/lib/text-scale';
import { color, radius, size, space } from '@/lib/tokens';

interface Props {
  /** Starts each choice's test id, as in `year-1965`. */
  name: string;
  label: string;
  values: number[];
  selected: number | undefined;
  /** The widest label at the usual text size, which decides how many fit in a row. */
  labelWidth: number;
  labelOf: (value: number) => string;
  onChoose: (value: number) => void;
}

const INSET = 2;
const MOST_COLUMNS = 7;

export const WORD_WIDTH = 78;

export const range = (from: number, to: number, by = 1): number[] =>
  Array.from({ length: Math.floor((to - from) / by) + 1 }, (_, index) => from + index * by);

export function ChoiceGrid(props: Props): ReactElement {
  const { name, label, values, selected, labelWidth, labelOf, onChoose } = props;
  const room = Math.min(useWindowDimensions().width, size.form) - 2 * space.gutter;
  const cellWidth = Math.max(size.touch, labelWidth * useTextScale() + space.md);
  const columns = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(room / cellWidth)));
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selected}
          onPress={() => onChoose(value)}
          // Rounded down, or the last column can wrap.
          style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
          testID={`${name}-${value}`}
        >
          <View style={[styles.choice, value === selected && styles.selected]}>
            <Text variant="smallStrong" tone={value === selected ? 'inverse' : 'primary'} centered>
              {labelOf(value)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -INSET },
  cell: { padding: INSET },
  choice: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: color.field,
  },
  selected: { backgroundColor: color.ink },
});
