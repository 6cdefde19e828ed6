import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PhotoImage, useLibrary } from '@/features/library';
import { useFormat } from '@/lib/format';

interface Props {
  onChoose: (photoId: string) => void;
  onClose: () => void;
}

/** The account's uploaded photos, to attach one. */
export function PhotoChooser({ onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { height } = useWindowDimensions();
  const photos = useLibrary((state) => state.photos);
  const uploaded = useMemo(() => photos.filter(({ remote }) => remote), [photos]);
  const grid = (
    <View style={{ height: height / 2 }}>
      <List
        data={uploaded}
        numColumns={3}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Touchable
            aria-label={format.date(item.shown)}
            onPress={() => onChoose(item.id)}
            style={styles.tile}
            testID={`attach-${item.id}`}
          >
            <PhotoImage photo={item} size="thumb" style={styles.image} />
          </Touchable>
        )}
        ListEmptyComponent={<EmptyState icon="images-outline" title={t('campfires.noPhotos')} />}
      />
    </View>
  );
  return (
    <Sheet visible title={t('campfires.attach')} onClose={onClose} footer={grid}>
      <Text variant="small" tone="secondary">
        {t('campfires.attachHint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: 1 },
  image: { flex: 1 },
});
