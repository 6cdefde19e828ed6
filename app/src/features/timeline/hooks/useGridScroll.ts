/** Where the grid is scrolled to: followed by the scrubber, moved by it, and held as photos change. */

import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';

import type { ScrubberHandle } from '../components/Scrubber';
import { displacedRow, type Grid, type GridRow } from '../grid-rows';

type Row = GridRow<LibraryPhoto>;

interface GridScroll {
  list: RefObject<FlashListRef<Row> | null>;
  scrubber: RefObject<ScrubberHandle | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onScrub: (fraction: number, isFinal: boolean) => string;
  showRow: (index: number) => void;
}

const SCREENS_BEFORE_SCRUBBER = 1.5;
/** A glide would draw every row on its way, and swallow the person's own scrolling meanwhile. */
const atOnce = { animated: false };

export function useGridScroll(grid: Grid<LibraryPhoto>, columns: number): GridScroll {
  const format = useFormat();
  const list = useRef<FlashListRef<Row>>(null);
  const scrubber = useRef<ScrubberHandle>(null);
  const firstVisible = useRef<{ row?: Row; hiddenHeight: number }>({ hiddenHeight: 0 });
  const { rows } = grid;

  // The list holds a row by its key, which is enough until photos move within that row's month.
  useLayoutEffect(() => {
    const { row, hiddenHeight } = firstVisible.current;
    const index = displacedRow(row, grid, columns);
    if (index === null) return;
    firstVisible.current.row = grid.rows[index];
    void list.current?.scrollToIndex({ index, viewOffset: hiddenHeight, ...atOnce });
  }, [grid, columns]);

  const showRow = (index: number): void => void list.current?.scrollToIndex({ index, ...atOnce });

  return {
    list,
    scrubber,
    showRow,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      if (!list.current) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      const hiddenHeight = contentOffset.y - (list.current.getLayout(startIndex)?.y ?? 0);
      firstVisible.current = { row: rows[startIndex], hiddenHeight };
      // By rows and not by pixels: the height of rows not yet seen is only estimated.
      const rowsOutOfView = rows.length - 1 - (endIndex - startIndex);
      if (contentSize.height > layoutMeasurement.height * SCREENS_BEFORE_SCRUBBER)
        scrubber.current?.follow(startIndex / Math.max(rowsOutOfView, 1));
    },
    onScrub(fraction, isFinal) {
      const index = Math.max(1, Math.round(fraction * (rows.length - 1)));
      if (isFinal) showRow(fraction === 0 ? 0 : index);
      else
        list.current?.scrollToOffset({ offset: list.current.getLayout(index)?.y ?? 0, ...atOnce });
      const row = rows[index];
      return row && row.kind !== 'top' ? format.date(row.section.date) : '';
    },
  };
}
