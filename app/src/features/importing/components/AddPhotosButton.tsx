import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Pinned } from '@/components/Pinned';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { color, floatingShadow, radius, size, space } from '@/lib/tokens';
import { openSettings, pickFolder } from '@/platform/picker';

import { useAddPhotos } from '../hooks/useAddPhotos';
import { AlbumBrowser } from './AlbumBrowser';

export function AddPhotosButton(): ReactElement {
  const { t } = useTranslation();
  const { shown, isBusy, addPhotos, addCollection, close } = useAddPhotos();
  return (
    <Pinned style={styles.row}>
      <View style={styles.backing}>
        <IconButton
          icon={pickFolder ? 'folder-open-outline' : 'albums-outline'}
          label={t(pickFolder ? 'importing.addFolder' : 'importing.addAlbum')}
          onPress={() => void addCollection()}
          testID="add-collection"
        />
      </View>
      <Button
        icon="add"
        label={t('importing.add')}
        busy={isBusy}
        onPress={() => void addPhotos()}
        style={styles.add}
        testID="add-photos"
      />
      <Sheet
        visible={shown === 'denied'}
        onClose={close}
        title={t('importing.denied.title')}
        footer={
          <Button label={t('importing.denied.openSettings')} onPress={() => void openSettings()} />
        }
      >
        <Text tone="secondary">{t('importing.denied.body')}</Text>
      </Sheet>
      {shown && shown !== 'denied' && <AlbumBrowser reason={shown} onClose={close} />}
    </Pinned>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  backing: {
    padding: (size.button - size.touch) / 2,
    borderRadius: radius.full,
    backgroundColor: color.page,
    boxShadow: floatingShadow,
  },
  add: { flexShrink: 1, paddingHorizontal: space.gutter, boxShadow: floatingShadow },
});
