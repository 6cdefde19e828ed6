import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { color, radius, size } from '@/lib/tokens';

interface Props {
  /** Starts each choice's test id, as in `year-1965`. */
  name: string;
  label: string;
  values: number[];
  selected: number | undefined;
  columns: number;
  labelOf: (value: number) => string;
  onChoose: (value: number) => void;
}

const INSET = 2;

export function ChoiceGrid(props: Props): ReactElement {
  const { name, label, values, selected, columns, labelOf, onChoose } = props;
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
