/** The full image over its thumbnail, with pinch and double-tap zoom. Key it by the photo's id. */

import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pinned } from '@/components/Pinned';
import { Text } from '@/components/Text';
import { PhotoImage, type LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';
import { space } from '@/lib/tokens';
import { Zoom, type ZoomRef } from '@/platform/zoom';

interface Props {
  photo: LibraryPhoto;
  onTap?: () => void;
  /** 1 towards the next photo. */
  onSwipe?: (step: 1 | -1) => void;
}

const MOST_ZOOM = 5;
const SWIPE_DISTANCE = 48;
const UNZOOMED_SCALE = 1.05;

export function ZoomablePhoto({ photo, onTap, onSwipe }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const zoom = useRef<ZoomRef>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const ratio = photo.width > 0 ? photo.width / photo.height : 1;
  const width = Math.min(frame.width, frame.height * ratio);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {photo.width === 0 && (
        <Pinned style={styles.absent}>
          <Icon name="image-outline" size={32} tone="secondary" />
          <Text variant="small" tone="secondary" centered numberOfLines={2}>
            {photo.fileName}
          </Text>
        </Pinned>
      )}
      <Zoom
        ref={zoom}
        extendGestures
        maxScale={MOST_ZOOM}
        style={StyleSheet.absoluteFill}
        onTap={onTap}
        onPanEnd={({ translationX, translationY }) => {
          const isZoomed = (zoom.current?.getState().scale ?? 1) > UNZOOMED_SCALE;
          const isSwipe = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY));
          if (isSwipe && !isZoomed) onSwipe?.(translationX < 0 ? 1 : -1);
        }}
      >
        <View
          accessible
          role="img"
          aria-label={t('timeline.tile', { date: format.date(photo.shown) })}
          style={[styles.picture, { width, height: width / ratio }]}
          testID="full-photo"
        >
          <PhotoImage photo={photo} size="thumb" style={StyleSheet.absoluteFill} />
          <PhotoImage
            photo={photo}
            size="full"
            placeholder={null}
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Zoom>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Until a picked file has been shrunk, or if it cannot be, there is only its name to show.
  absent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    gap: space.sm,
  },
  picture: { pointerEvents: 'none' },
});
