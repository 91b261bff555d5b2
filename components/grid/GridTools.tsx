import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Chip, ChipRow } from '../ui/Chip';
import { SearchBar } from '../ui/SearchBar';

interface Props {
  /** Null while the search is closed. */
  query: string | null;
  onQuery(query: string | null): void;
  pinned: boolean;
  onPin?(pinned: boolean): void;
  onOverview?(): void;
}

export function GridTools({ query, onQuery, pinned, onPin, onOverview }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      {query === null ? (
        <ChipRow>
          <Chip icon="search" text="Search" onPress={() => onQuery('')} />
          {onOverview && <Chip icon="albums-outline" text="Overview" label="Column overview" onPress={onOverview} />}
          {onPin && (
            <Chip
              icon={pinned ? 'lock-closed' : 'lock-open-outline'}
              text="Pin"
              label="Pin first column"
              on={pinned}
              onPress={() => onPin(!pinned)}
            />
          )}
        </ChipRow>
      ) : (
        <SearchBar label="Search all rows" query={query} onChange={onQuery} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingLeft: SPACE.gutter, paddingRight: SPACE.sm, paddingVertical: 6 } });
