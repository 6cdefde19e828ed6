import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { LibraryPhoto } from '@/features/library';
import { space } from '@/lib/tokens';
import { onArrowKey } from '@/platform/arrow-keys';

import type { Neighbours } from '../hooks/useNeighbours';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photo: LibraryPhoto;
  neighbours: Neighbours;
  isEnlarged: boolean;
  /** The keyboard leaves the picture little room, so the buttons give way. */
  isTyping: boolean;
  onToggleSize: () => void;
  onShow: (photoId: string) => void;
}

/** The picture, and three ways to its neighbours: a swipe, buttons and arrow keys. */
export function PhotoPager(props: Props): ReactElement {
  const { photo, neighbours, isEnlarged, isTyping, onToggleSize, onShow } = props;
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  function move(step: 1 | -1): void {
    const photoId = step === 1 ? neighbours.nextId : neighbours.previousId;
    if (photoId) onShow(photoId);
  }

  useEffect(() => (isFocused ? onArrowKey(move) : undefined));

  return (
    <>
      <ZoomablePhoto photo={photo} onTap={onToggleSize} onSwipe={move} />
      <View style={[styles.controls, isTyping && styles.hidden]}>
        <IconButton
          icon="arrow-back"
          label={t('timeline.previous')}
          disabled={!neighbours.previousId}
          onPress={() => move(-1)}
          testID="previous-photo"
        />
        <IconButton
          icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
          label={t(isEnlarged ? 'timeline.shrink' : 'timeline.enlarge')}
          onPress={onToggleSize}
          testID="enlarge-photo"
        />
        <IconButton
          icon="arrow-forward"
          label={t('timeline.next')}
          disabled={!neighbours.nextId}
          onPress={() => move(1)}
          testID="next-photo"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.sm, flexDirection: 'row', justifyContent: 'space-between' },
  hidden: { display: 'none' },
});
