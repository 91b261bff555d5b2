import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { splitAtMatches } from '../../services/search/search';
import type { Row } from '../../services/table/table';
import { cellExcerpt, excerpt } from '../../services/text/visible';
import { themedStyles, useColors } from '../../theme/theme';
import { SIZE, TYPE } from '../../theme/tokens';
import { CELL_CHARACTERS, CELL_PADDING, textWidth, type GridColumn } from './gridLayout';
import { GridLine, type LineFrame } from './GridLine';

interface Props {
  frame: LineFrame;
  index: number;
  cells: Row;
  /** Text to mark. */
  query: string;
  onPress?(index: number): void;
}

const CHARACTER_WIDTH = textWidth('N');

export const GridRow = memo(function GridRow({ frame, index, cells, query, onPress }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  function content(cell: string, width: number): ReactNode {
    const pieces = query === '' ? [cell] : splitAtMatches(cell, query, (width - CELL_PADDING * 2) / CHARACTER_WIDTH);
    if (pieces.length === 1) return cellExcerpt(cell, CELL_CHARACTERS);
    const texts = pieces.map((piece) => excerpt(piece, CELL_CHARACTERS));
    return texts.map((text, place) =>
      place % 2 === 0 ? (
        text
      ) : (
        <Text key={place} style={styles.match}>
          {text}
        </Text>
      ),
    );
  }

  const line = (
    <GridLine
      frame={frame}
      ground={colors.card}
      number={<Text style={[styles.number, { width: frame.layout.numberWidth }]}>{index + 1}</Text>}
      cell={({ index: column, width, numeric }: GridColumn) => (
        <Text key={column} numberOfLines={1} style={[numeric ? styles.numeric : styles.text, { width }]}>
          {content(cells[column], width)}
        </Text>
      )}
    />
  );
  if (!onPress) return <View style={styles.row}>{line}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`Row ${index + 1}: ${frame.visible.map((column) => excerpt(cells[column.index], 40)).join(', ')}`}
      onPress={() => onPress(index)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {line}
    </Pressable>
  );
});

const useStyles = themedStyles((colors) => {
  const text = { ...TYPE.cell, paddingHorizontal: CELL_PADDING, color: colors.text };
  return {
    row: {
      minHeight: SIZE.target,
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
      backgroundColor: colors.card,
    },
    pressed: { backgroundColor: colors.raised },
    number: { ...TYPE.label, paddingRight: 4, color: colors.muted, textAlign: 'right' },
    // Right-to-left text too starts at the left, or a column that is partly in view would look empty.
    text: { ...text, textAlign: 'left' },
    numeric: { ...text, textAlign: 'right' },
    match: { backgroundColor: colors.match, color: colors.onMatch },
  };
});
