import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { matchingColumn, searcher } from '../../services/search/search';
import type { Table } from '../../services/table/table';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { LIST_SETTINGS } from '../layout/CardList';
import { ScrollArea } from '../layout/ScrollArea';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { GridFrame } from './GridFrame';
import { GRID_ROWS, gridFooter } from './gridLayout';
import { GridRow } from './GridRow';
import { GridTools } from './GridTools';
import { RowSheet } from './RowSheet';

interface Props {
  table: Table;
  /** Limits the grid to the rows with these indexes. They keep their numbers. */
  only?: readonly number[];
  /** The column to start on. */
  column?: number;
  /** What to do when the table has no rows. */
  emptyText?: string;
  onOverview?(): void;
  onPressHeading?(column: number): void;
}

const ROWS_IN_VIEW = 6;

/** A table to read: the grid with its search, its pinned column, its row sheet and its footer. */
export function TableBrowser({
  table,
  only,
  column,
  emptyText = 'This table has headings only.',
  onOverview,
  onPressHeading,
}: Props): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<number>>(null);
  const [query, setQuery] = useState<string | null>(null);
  const [pinned, setPinned] = useState(false);
  const [openRow, setOpenRow] = useState<number | null>(null);

  const wanted = query?.trim() ?? '';
  const all = useMemo(() => only ?? table.rows.map((_, index) => index), [table, only]);
  const search = useMemo(() => searcher(all.map((index) => table.rows[index])), [table, all]);
  const found = useMemo(() => (wanted === '' ? all : search(wanted).map((place) => all[place])), [all, search, wanted]);
  const shown = useMemo(() => found.slice(0, GRID_ROWS), [found]);

  const inView = shown.slice(0, ROWS_IN_VIEW).map((index) => table.rows[index]);
  const reveal = wanted === '' ? column : matchingColumn(inView, wanted);

  function searchFor(text: string | null): void {
    setQuery(text);
    list.current?.scrollToTop();
  }

  return (
    <View style={styles.fill}>
      <GridTools
        query={query}
        onQuery={searchFor}
        pinned={pinned}
        onPin={table.headers.length > 1 ? setPinned : undefined}
        onOverview={onOverview}
      />
      <View style={shown.length > 0 && styles.fill}>
        <GridFrame table={table} shown={all} pinned={pinned} reveal={reveal} onPressHeading={onPressHeading}>
          {(frame) =>
            shown.length > 0 && (
              <FlashList
                ref={list}
                data={shown}
                {...LIST_SETTINGS}
                renderItem={({ item }) => (
                  <GridRow frame={frame} index={item} cells={table.rows[item]} query={wanted} onPress={setOpenRow} />
                )}
              />
            )
          }
        </GridFrame>
      </View>
      {shown.length === 0 && (
        <ScrollArea fill>
          {wanted === '' ? (
            <EmptyState icon="grid-outline" title="No rows" text={emptyText} />
          ) : (
            <EmptyState icon="search" title="Nothing found" text="No cell holds that text. Try a shorter word." />
          )}
        </ScrollArea>
      )}
      <AppText aria-live="polite" kind="label" color="secondary" style={styles.footer}>
        {gridFooter(shown.length, found.length, wanted !== '')}
      </AppText>
      {openRow !== null && <RowSheet table={table} among={found} index={openRow} onMove={setOpenRow} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  footer: { paddingVertical: 6, paddingHorizontal: SPACE.gutter, backgroundColor: colors.raised, textAlign: 'center' },
}));
