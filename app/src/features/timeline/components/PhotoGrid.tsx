/** Month sections of square tiles, edge to edge. Only the rows near the screen are mounted. */

import type { Section } from '@family/core';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { List } from '@/components/List';
import { refreshLibrary, type LibraryPhoto } from '@/features/library';

import { columnsFor, gridOf, type GridRow } from '../grid-rows';
import { useDraftedIds } from '../hooks/useDraftedIds';
import { useGridScroll } from '../hooks/useGridScroll';
import type { Selection } from '../hooks/useSelection';
import { MonthHeader } from './MonthHeader';
import { Scrubber } from './Scrubber';
import { Tile } from './Tile';

export interface PhotoGridHandle {
  showSection: (sectionIndex: number) => void;
}

interface Props {
  sections: readonly Section<LibraryPhoto>[];
  selection: Selection;
  onOpen: (photoId: string) => void;
  /** Scrolls with the grid, above its first month. */
  top?: ReactNode;
  /** Lets the last row scroll clear of whatever floats over the grid's foot. */
  footSpace?: number;
  ref?: Ref<PhotoGridHandle>;
}

type Row = GridRow<LibraryPhoto>;

const GAP = 2;

const keyOf = ({ key }: Row): string => key;
const kindOf = ({ kind }: Row): string => kind;

export function PhotoGrid(props: Props): ReactElement {
  const { sections, selection, onOpen, top, footSpace, ref } = props;
  const { width } = useWindowDimensions();
  const columns = columnsFor(width);
  const grid = useMemo(() => gridOf(sections, columns), [sections, columns]);
  const { list, scrubber, onScroll, onScrub, showRow } = useGridScroll(grid, columns);
  const draftedIds = useDraftedIds();
  const [isPulled, setPulled] = useState(false);

  useImperativeHandle(ref, () => ({
    showSection: (index) => showRow(grid.headerRows[index] ?? 0),
  }));

  // The selection is new whenever any photo changes, and must not redraw every tile for that.
  const press = useLatestCallback((photo: LibraryPhoto) =>
    selection.isActive ? selection.toggle([photo]) : onOpen(photo.id),
  );
  const reach = useLatestCallback(selection.reach);

  const renderRow = useCallback(
    ({ item: row, target }: ListRenderItemInfo<Row>) => {
      if (row.kind === 'top') return <View style={styles.top}>{top}</View>;
      const { section, start } = row;
      if (row.kind === 'header') {
        const isPinned = target === 'StickyHeader';
        return <MonthHeader section={section} selection={selection} isPinned={isPinned} />;
      }
      return (
        <View style={[styles.row, { height: Math.round(width / columns) }]}>
          {/* Keyed by column, so that a recycled row reuses its tiles. */}
          {Array.from({ length: columns }, (_, column) => {
            const photo = section.photos[start + column];
            if (!photo) return <View key={column} style={styles.fill} />;
            return (
              <Tile
                key={column}
                photo={photo}
                hasDraft={draftedIds.has(photo.id)}
                isSelected={selection.isActive ? selection.ids.has(photo.id) : undefined}
                onPress={press}
                onLongPress={reach}
              />
            );
          })}
        </View>
      );
    },
    [top, selection, width, columns, press, reach, draftedIds],
  );

  return (
    <View style={styles.fill}>
      <List
        ref={list}
        data={grid.rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        stickyHeaderIndices={grid.headerRows}
        onScroll={onScroll}
        refreshing={isPulled}
        onRefresh={() => {
          setPulled(true);
          void refreshLibrary().finally(() => setPulled(false));
        }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: footSpace }}
        testID="photo-grid"
      />
      <Scrubber ref={scrubber} onScrub={onScrub} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { minHeight: GAP },
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
});
