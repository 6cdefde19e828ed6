import type { Reflection } from '@family/core/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PhotoImage, usePhoto } from '@/features/library';
import { storyType } from '@/features/stories';
import { useFormat } from '@/lib/format';
import { color, radius, size, space } from '@/lib/tokens';

interface Props {
  reflection: Reflection;
  isToday?: boolean;
}

export function ReflectionCard({ reflection, isToday }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const photo = usePhoto(reflection.photoId);
  return (
    <View testID="reflection" style={[styles.card, !isToday && styles.earlier]}>
      <View style={[styles.top, !isToday && styles.beside]}>
        {photo && (
          <Touchable
            aria-label={t('insight.openPhoto')}
            onPress={() => navigation.navigate('Photo', { photoId: photo.id })}
            style={styles.frame}
          >
            <PhotoImage
              photo={photo}
              size={isToday ? 'full' : 'thumb'}
              style={
                isToday
                  ? [styles.large, { aspectRatio: Math.max(1, photo.width / photo.height) }]
                  : styles.small
              }
            />
          </Touchable>
        )}
        <View style={styles.names}>
          <Text variant="heading" testID="reflection-persona">
            {t(`insight.personas.${reflection.persona}`)}
          </Text>
          {!isToday && (
            <Text variant="small" tone="secondary">
              {format.date({ date: reflection.localDate, precision: 'day' })}
            </Text>
          )}
        </View>
      </View>
      <Text selectable style={storyType}>
        {reflection.text}
      </Text>
      <Text variant="small" tone="secondary">
        {t(reflection.isSample ? 'insight.sampleNotice' : 'insight.notice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  earlier: {
    paddingTop: space.lg,
    borderTopWidth: size.hairline,
    borderTopColor: color.hairline,
  },
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: color.field },
  large: { width: '100%' },
  small: { width: 64, height: 64 },
  top: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'center' },
  names: { flexShrink: 1 },
});
