import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { Row } from '../../services/table/table';
import { cellExcerpt } from '../../services/text/visible';
import { themedStyles, useColors } from '../../theme/theme';
import { SIZE, TYPE } from '../../theme/tokens';
import { Tappable } from '../ui/Tappable';
import { CELL_CHARACTERS, CELL_PADDING, type GridColumn } from './gridLayout';
import { GridLine, type LineFrame } from './GridLine';

interface Props {
  frame: LineFrame;
  headers: Row;
  onPress?(column: number): void;
}

export function GridHead({ frame, headers, onPress }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  function heading({ index, width, numeric }: GridColumn): ReactElement {
    const style = [styles.heading, { width }];
    const name = (
      <Text numberOfLines={2} style={[styles.name, numeric && styles.numeric]}>
        {cellExcerpt(headers[index], CELL_CHARACTERS)}
      </Text>
    );
    return onPress ? (
      <Tappable
        key={index}
        accessibilityHint="Statistics, sort, filter or totals"
        onPress={() => onPress(index)}
        style={style}
      >
        {name}
      </Tappable>
    ) : (
      <View key={index} style={style}>
        {name}
      </View>
    );
  }

  return (
    <View style={styles.head}>
      <GridLine
        frame={frame}
        ground={colors.track}
        number={<View style={{ width: frame.layout.numberWidth }} />}
        cell={heading}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { flexDirection: 'row', backgroundColor: colors.track },
  heading: { minHeight: SIZE.target, justifyContent: 'center', paddingHorizontal: CELL_PADDING },
  name: { ...TYPE.control, color: colors.text, textAlign: 'left' },
  numeric: { textAlign: 'right' },
}));
