import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabParams } from '@/lib/routes';
import { color, radius, size, space } from '@/lib/tokens';

const icons = {
  Photos: 'images',
  Campfires: 'chatbubbles',
  Insight: 'sparkles',
  Settings: 'settings',
} as const satisfies Record<keyof TabParams, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isActive = index === state.index;
        const tone = isActive ? 'primary' : 'secondary';
        const press = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive) navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={t(`tabs.${name}`)}
            onPress={press}
            style={styles.tab}
            testID={`tab-${name.toLowerCase()}`}
          >
            {isActive && <View style={styles.marker} />}
            <Icon name={isActive ? icons[name] : `${icons[name]}-outline`} tone={tone} />
            <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: color.page,
    borderTopWidth: size.hairline,
    borderTopColor: color.hairline,
  },
  tab: {
    flex: 1,
    maxWidth: 200,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: space.xs,
  },
  marker: {
    position: 'absolute',
    top: -size.hairline,
    width: 40,
    height: 3,
    borderRadius: radius.full,
    backgroundColor: color.ink,
  },
});
