import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Line, Rect, Svg, Text } from 'react-native-svg';
import { histogramGeometry, type HistogramBar } from '../../services/chart/histogram';
import type { Separator } from '../../services/decimal/grammar';
import type { Bin } from '../../services/statistics/spread';
import { useColors } from '../../theme/theme';
import { SIZE, SPACE } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { BarRow, type OnSelect } from './BarRow';

interface Props {
  bins: readonly Bin[];
  separator: Separator;
  onSelect?: OnSelect;
}

const LABEL_SIZE = 11;
const LABEL_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

export function Histogram({ bins, separator, onSelect }: Props): ReactElement {
  const colors = useColors();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, SIZE.content) - 2 * (SPACE.gutter + SPACE.card + 1));
  const [listed, setListed] = useState(false);
  const fontSize = LABEL_SIZE * Math.min(window.fontScale, 1.3);
  const { height, baseline, bars, labels, description } = histogramGeometry(bins, separator, width, fontSize);
  const select = ({ bin, range }: HistogramBar): (() => void) | undefined =>
    onSelect && bin.count > 0 ? () => onSelect({ kind: 'bin', from: bin.from, to: bin.to }, range) : undefined;

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Histogram. ${description}`}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Svg width={width} height={height}>
          {bars.map((bar, index) => (
            <Rect key={index} x={bar.x} y={bar.y} width={bar.width} height={bar.height} rx={3} fill={colors.primary} />
          ))}
          <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.edge} />
          {labels.map(({ text, x, y, anchor }, index) => (
            <Text
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fontFamily={LABEL_FONT}
              fontSize={fontSize}
              fill={colors.secondary}
            >
              {text}
            </Text>
          ))}
        </Svg>
        {/* A shortcut for the finger. The list below has the same targets at full size, with labels. */}
        {onSelect &&
          bars.map((bar, index) => (
            <Pressable
              key={index}
              aria-hidden
              tabIndex={-1}
              onPress={select(bar)}
              style={({ pressed }) => [
                styles.column,
                { left: bar.x, width: bar.width },
                pressed && { backgroundColor: colors.primary },
              ]}
            />
          ))}
      </View>
      {listed && (
        <View>
          {bars.map((bar, index) => (
            <BarRow key={index} name={bar.range} count={bar.bin.count} onPress={select(bar)} />
          ))}
        </View>
      )}
      <Button
        label={listed ? 'Hide the list' : 'Show as a list'}
        look="quiet"
        size="small"
        onPress={() => setListed(!listed)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ column: { position: 'absolute', top: 0, bottom: 0, opacity: 0.2 } });
