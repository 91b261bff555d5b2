import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { valueBars } from '../../services/chart/topValues';
import type { Mode, Separator } from '../../services/decimal/grammar';
import { COUNTS, headlineFacts, methodNote, rangeFacts } from '../../services/report/facts';
import type { Figures } from '../../services/statistics/figures';
import { capitalised } from '../../services/text/phrases';
import { cellExcerpt } from '../../services/text/visible';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FactList } from '../ui/FactList';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { SummaryStrip, type SummaryItem } from '../ui/SummaryStrip';
import { BarRow, type OnSelect } from './BarRow';
import { Histogram } from './Histogram';
import { Tiles } from './Tiles';

interface Props {
  figures: Figures;
  mode: Mode;
  separator: Separator;
  /** Absent for a report, which has no rows to show. */
  onSelect?: OnSelect;
}

/** The figures of one column, live in Statistics or frozen in a report. */
export function FiguresView({ figures, mode, separator, onSelect }: Props): ReactElement {
  const counts = COUNTS.map((kind): SummaryItem => {
    const label = capitalised(kind);
    const item = { label, value: String(figures[kind]) };
    if (kind === 'distinct' || figures[kind] === 0) return item;
    return {
      ...item,
      color: kind === 'invalid' ? 'error' : undefined,
      onPress: onSelect && (() => onSelect({ kind }, kind === 'total' ? 'All rows' : `${label} cells`)),
    };
  });
  const bars = valueBars(figures);
  return (
    <>
      {mode === 'decimal' && <Tiles facts={headlineFacts(figures, separator)} />}
      {figures.notes.length > 0 && (
        <Notice tone={figures.invalid > 0 ? 'caution' : 'info'} message={figures.notes.join(' ')} />
      )}
      <SummaryStrip items={counts.slice(0, 3)} />
      <SummaryStrip items={counts.slice(3)} />
      <SectionTitle title="Range" />
      <FactList facts={rangeFacts(figures, mode, separator)} />
      <AppText kind="note" color="muted">
        {methodNote(mode)}
      </AppText>
      {figures.histogram.length > 0 && (
        <>
          <SectionTitle title="Distribution" />
          <Histogram bins={figures.histogram} separator={separator} onSelect={onSelect} />
        </>
      )}
      {bars.length > 0 && (
        <>
          <SectionTitle title="Top values" />
          <Card style={styles.bars}>
            {bars.map(({ value, count, length, selection }, index) => {
              const name = value === null ? 'Other' : cellExcerpt(value, 120);
              return (
                <BarRow
                  key={index}
                  name={name}
                  count={count}
                  length={length}
                  rest={value === null}
                  onPress={onSelect && (() => onSelect(selection, name))}
                />
              );
            })}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bars: { gap: 0, paddingVertical: SPACE.sm } });
