import { SEPARATOR_NAMES, showDecimal, type Mode, type Separator } from '../decimal/grammar';
import { coverage, type Figures } from '../statistics/figures';
import type { Report } from '../store/records';
import { capitalised, formatCount } from '../text/phrases';
import { formatMoment } from '../text/time';

/** A labelled value, worded alike on the screen and in the PDF. */
export interface Fact {
  readonly label: string;
  readonly value: string;
  readonly caveat?: string;
}

export const COUNTS = ['total', 'valid', 'zero', 'empty', 'invalid', 'distinct'] as const;

export function headlineFacts(figures: Figures, separator: Separator): Fact[] {
  const caveat = figures.invalid > 0 ? coverage(figures) : figures.flaws.length > 0 ? 'May be partial' : undefined;
  return [
    { label: 'Sum', value: showDecimal(figures.sum, separator), caveat },
    { label: 'Mean', value: showDecimal(figures.mean, separator), caveat },
  ];
}

export function rangeFacts(figures: Figures, mode: Mode, separator: Separator): Fact[] {
  if (mode === 'text') {
    return [
      { label: 'Minimum', value: figures.min },
      { label: 'Maximum', value: figures.max },
      ...headlineFacts(figures, separator),
    ];
  }
  return [
    { label: 'Minimum', value: figures.min },
    { label: 'First quartile', value: figures.q1 },
    { label: 'Median', value: figures.median },
    { label: 'Third quartile', value: figures.q3 },
    { label: 'Maximum', value: figures.max },
    { label: 'Standard deviation', value: figures.stdDev },
  ].map(({ label, value }) => ({ label, value: showDecimal(value, separator) }));
}

export function methodNote(mode: Mode): string {
  return mode === 'text'
    ? 'Text is compared by Unicode code point, and case counts.'
    : 'Figures are exact. The mean and the sample standard deviation are rounded half-even to 6 decimals.';
}

export function settingFacts(report: Report): Fact[] {
  const separator = { label: 'Decimal separator', value: capitalised(SEPARATOR_NAMES[report.decimalSep]) };
  return [
    { label: 'Source', value: report.sourceName },
    { label: 'Column', value: report.columnName },
    { label: 'Mode', value: capitalised(report.mode) },
    ...(report.mode === 'decimal' ? [separator] : []),
    { label: 'Created', value: formatMoment(report.createdAt) },
  ];
}

export function sampleHeading({ sampleValues, total }: Figures): string {
  return `Sample: first ${sampleValues.length} of ${formatCount(total)} values. Full data is available via CSV export.`;
}
