import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { color, size, space } from '@/lib/tokens';

const NARROWEST_FOR_HEADLINE = 360;

const views = ['photos', 'stories'] as const;
export type LibraryView = (typeof views)[number];

interface Props {
  view: LibraryView;
  onChange: (view: LibraryView) => void;
  /** Icon buttons, at the right. */
  children: ReactNode;
}

/** The page's title, which is also the switch between the grid and the stories. */
export function PhotosBar({ view, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROWEST_FOR_HEADLINE;
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {views.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === view}
            onPress={() => onChange(name)}
            style={[styles.tab, name === view && styles.current]}
            testID={`show-${name}`}
          >
            <Text
              variant={isNarrow ? 'title' : 'headline'}
              accent={name === 'stories'}
              tone={name === view ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1}
            >
              {t(`timeline.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.header,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  tabs: { flexGrow: 1, flexDirection: 'row', gap: space.lg },
  tab: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: color.transparent,
  },
  current: { borderBottomColor: color.ink },
});
