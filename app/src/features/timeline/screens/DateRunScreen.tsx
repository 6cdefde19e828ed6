/** Goes through the photos that need a date, one by one. */

import type { PartialDate } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyPage } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { DatePrompt, UndoBar, useUndoableDating } from '@/features/dating';
import { useLibrary, type LibraryPhoto } from '@/features/library';
import type { ScreenProps } from '@/lib/routes';

import { ViewerLayout } from '../components/ViewerLayout';
import { ZoomablePhoto } from '../components/ZoomablePhoto';

/** The question, two suggestions and the buttons need this much, and the picture has the rest. */
const PROMPT_HEIGHT = 360;
const LEAST_PICTURE_SHARE = 0.4;

function undatedFrom(photos: readonly LibraryPhoto[], firstId: string): string[] {
  const ids = photos.filter(({ needsDate }) => needsDate).map(({ id }) => id);
  const start = Math.max(0, ids.indexOf(firstId));
  return [...ids.slice(start), ...ids.slice(0, start)];
}

function Run({ firstId, onLeave }: { firstId: string; onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const photos = useLibrary((state) => state.photos);
  const dating = useUndoableDating();
  const [queue] = useState(() => undatedFrom(photos, firstId));
  const [reached, setReached] = useState(0);
  const [given, setGiven] = useState<PartialDate[]>([]);

  const { byId } = useLibrary.getState();
  const stillNeedsDate = (id: string): boolean => byId.get(id)?.needsDate === true;
  const position = queue.findIndex((id, index) => index >= reached && stillNeedsDate(id));
  const photo = byId.get(queue[position] ?? '');
  const skippedCount = queue.filter(stillNeedsDate).length;

  function undo(): void {
    setReached(queue.indexOf(dating.last?.earlier[0]?.photoId ?? firstId));
    setGiven(given.slice(0, -1));
    dating.undo();
  }

  const undoBar = <UndoBar dating={{ ...dating, undo }} />;
  if (!photo) {
    return (
      <View style={[styles.fill, { paddingBottom: bottom }]}>
        <Header onBack={onLeave} />
        <EmptyPage
          icon="checkmark"
          title={t(skippedCount > 0 ? 'dating.runOver' : 'dating.allDated')}
          body={skippedCount > 0 ? t('dating.runSkipped', { count: skippedCount }) : undefined}
        >
          <Button label={t('dating.finish')} onPress={onLeave} testID="finish-run" />
        </EmptyPage>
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
        pictureShare={Math.max(LEAST_PICTURE_SHARE, 1 - PROMPT_HEIGHT / height)}
        picture={<ZoomablePhoto key={photo.id} photo={photo} />}
      >
        <DatePrompt
          key={photo.id}
          photo={photo}
          previous={given.at(-1) ?? null}
          onSkip={() => setReached(position + 1)}
          onDate={(date) => {
            dating.apply([{ photoId: photo.id, date: null }], date);
            setGiven([...given, date]);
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
