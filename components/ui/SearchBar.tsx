import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  query: string;
  /** Null closes the search. */
  onChange(query: string | null): void;
}

export function SearchBar({ label, query, onChange }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <Input
        autoFocus
        label={label}
        placeholder={label}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton icon="close" label="Close search" onPress={() => onChange(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  input: { flex: 1, minHeight: SIZE.target, paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.pill },
});
