import { useFocusEffect } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

interface Identified {
  id: string;
}

export interface Selection {
  isActive: boolean;
  /** Only photos that are still shown. */
  ids: ReadonlySet<string>;
  start: () => void;
  stop: () => void;
  /** Selects them all, or none of them if all were selected. */
  toggle: (photos: readonly Identified[]) => void;
  /** Selects a photo, and everything between it and the one last touched. */
  reach: (photoId: string) => void;
}

interface Chosen {
  ids: ReadonlySet<string>;
  lastId?: string;
}

/** `photos` are in the order shown. */
export function useSelection(photos: readonly Identified[]): Selection {
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const isActive = chosen !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setChosen(null);
        return true;
      });
      return () => listener.remove();
    }, [isActive]),
  );

  return useMemo(() => {
    const ids = new Set(chosen && photos.map(({ id }) => id).filter((id) => chosen.ids.has(id)));
    const positionOf = (photoId?: string): number => photos.findIndex(({ id }) => id === photoId);
    return {
      isActive: chosen !== null,
      ids,
      start: () => setChosen({ ids: new Set() }),
      stop: () => setChosen(null),
      toggle(touched) {
        const isRemoving = touched.every(({ id }) => ids.has(id));
        const next = new Set(ids);
        for (const { id } of touched) next[isRemoving ? 'delete' : 'add'](id);
        setChosen({ ids: next, lastId: isRemoving ? undefined : touched.at(-1)?.id });
      },
      reach(photoId) {
        void selectionAsync();
        const to = positionOf(photoId);
        const last = positionOf(chosen?.lastId);
        const from = last < 0 ? to : last;
        const between = photos.slice(Math.min(from, to), Math.max(from, to) + 1);
        setChosen({ ids: new Set([...ids, ...between.map(({ id }) => id)]), lastId: photoId });
      },
    };
  }, [chosen, photos]);
}
