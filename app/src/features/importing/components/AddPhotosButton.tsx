import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { color, radius, space } from '@/lib/tokens';
import { openSettings, pickFolder } from '@/platform/picker';

import { useAddPhotos } from '../hooks/useAddPhotos';
import { AlbumBrowser } from './AlbumBrowser';

export function AddPhotosButton(): ReactElement {
  const { t } = useTranslation();
  const { shown, isBusy, addPhotos, addCollection, close } = useAddPhotos();
  return (
    <View style={styles.row}>
      <View style={styles.backing}>
        <IconButton
          outlined
          icon={pickFolder ? 'folder-open-outline' : 'albums-outline'}
          label={t(pickFolder ? 'importing.addFolder' : 'importing.addAlbum')}
          onPress={() => void addCollection()}
          testID="add-collection"
        />
      </View>
      <Button
        compact
        icon="add"
        label={t('importing.add')}
        busy={isBusy}
        onPress={() => void addPhotos()}
        testID="add-photos"
      />
      <Sheet visible={shown === 'denied'} onClose={close} title={t('importing.denied.title')}>
        <Text tone="secondary">{t('importing.denied.body')}</Text>
        <Button label={t('importing.denied.openSettings')} onPress={() => void openSettings()} />
      </Sheet>
      {shown && shown !== 'denied' && <AlbumBrowser reason={shown} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  backing: { borderRadius: radius.full, backgroundColor: color.page },
});
