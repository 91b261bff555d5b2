import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../theme/tokens';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'getItemType' | 'ListEmptyComponent' | 'ListHeaderComponent'
> {
  renderCard(item: Item): ReactElement;
}

export const LIST_SETTINGS = {
  keyboardShouldPersistTaps: 'handled',
  // New items come in at the top, and must not be scrolled out of view.
  maintainVisibleContentPosition: { disabled: true },
  drawDistance: 120,
} as const;

/** A long list of cards, of which only those in view are rendered. */
export function CardList<Item>({ renderCard, ...props }: Props<Item>): ReactElement {
  return (
    <View style={styles.frame}>
      <FlashList
        {...props}
        {...LIST_SETTINGS}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.content },
  content: { padding: SPACE.gutter },
  item: { paddingBottom: 10 },
});
