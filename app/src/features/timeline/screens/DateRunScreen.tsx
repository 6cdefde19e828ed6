/** Goes through the photos that need a date, one by one. */

import type { PartialDate } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { DatePrompt, UndoBar, useUndoableDating } from '@/features/dating';
import { useLibrary, type LibraryPhoto } from '@/features/library';
import type { ScreenProps } from '@/lib/routes';

import { Loading } from '../components/NoPhotos';
import { ViewerLayout } from '../components/ViewerLayout';
import { ZoomablePhoto } from '../components/ZoomablePhoto';

const PICTURE_SHARE = 0.56;

function undatedFrom(photos: readonly LibraryPhoto[], firstId: string): string[] {
  const ids = photos.filter(({ needsDate }) => needsDate).map(({ id }) => id);
  const start = Math.max(0, ids.indexOf(firstId));
  return [...ids.slice(start), ...ids.slice(0, start)];
}

function Run({ firstId, onLeave }: { firstId: string; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const photos = useLibrary((state) => state.photos);
  const dating = useUndoableDating();
  const [queue] = useState(() => undatedFrom(photos, firstId));
  const [reached, setReached] = useState(0);
  const [previous, setPrevious] = useState<PartialDate | null>(null);

  const { byId } = useLibrary.getState();
  const stillNeedsDate = (id: string): boolean => byId.get(id)?.needsDate === true;
  const position = queue.findIndex((id, index) => index >= reached && stillNeedsDate(id));
  const photo = byId.get(queue[position] ?? '');
  const skippedCount = queue.filter(stillNeedsDate).length;

  function undo(): void {
    setReached(queue.indexOf(dating.last?.earlier[0]?.photoId ?? firstId));
    dating.undo();
  }

  const undoBar = <UndoBar dating={{ ...dating, undo }} />;
  if (!photo) {
    return (
      <View style={[styles.fill, { paddingBottom: bottom }]}>
        <Header onBack={onLeave} />
        <EmptyState
          icon="checkmark"
          title={t(skippedCount > 0 ? 'dating.runOver' : 'dating.allDated')}
          body={skippedCount > 0 ? t('dating.runSkipped', { count: skippedCount }) : undefined}
        >
          <Button label={t('dating.finish')} onPress={onLeave} testID="finish-run" />
        </EmptyState>
        {undoBar}
      </View>
    );
  }
  return (
    <>
      <Header
        title={t('dating.position', { index: position + 1, total: queue.length })}
        onBack={onLeave}
      />
      {undoBar}
      <ViewerLayout
        pictureShare={PICTURE_SHARE}
        picture={<ZoomablePhoto key={photo.id} photo={photo} />}
      >
        <DatePrompt
          key={photo.id}
          photo={photo}
          previous={previous}
          onSkip={() => setReached(position + 1)}
          onDate={(date) => {
            dating.apply([photo.id], date);
            setPrevious(date);
            setReached(position + 1);
          }}
        />
      </ViewerLayout>
    </>
  );
}

export function DateRunScreen({ route, navigation }: ScreenProps<'DateRun'>): ReactElement {
  const isOpening = useLibrary((state) => state.status === 'opening');
  return (
    <Screen dark testID="date-run">
      {isOpening ? <Loading /> : <Run firstId={route.params.photoId} onLeave={navigation.goBack} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
