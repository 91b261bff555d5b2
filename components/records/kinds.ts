import type { Listings, RecordKind } from '../../services/store/records';
import { countOf, formatSize } from '../../services/text/phrases';
import { formatDay } from '../../services/text/time';
import { excerpt } from '../../services/text/visible';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

interface KindWords {
  plural: string;
  color: ColorName;
  /** What deleting one leaves as it is. */
  kept: string;
}

export const KINDS: Record<RecordKind, KindWords> = {
  source: {
    plural: 'Sources',
    color: 'primary',
    kept: 'Your original file, your recipes and your reports stay as they are.',
  },
  recipe: { plural: 'Recipes', color: 'good', kept: 'Your sources and reports stay as they are.' },
  report: { plural: 'Reports', color: 'caution', kept: 'Its source stays as it is.' },
};

export interface CardFact {
  icon: IconName;
  text: string;
}

export function cardFacts(record: Listings[RecordKind]): CardFact[] {
  const day: CardFact = { icon: 'calendar-outline', text: formatDay(record.createdAt) };
  if ('schema' in record)
    return [day, { icon: 'grid-outline', text: `For ${countOf(record.schema.length, 'column')}` }];
  if ('total' in record)
    return [
      day,
      { icon: 'list-outline', text: countOf(record.total, 'row') },
      { icon: 'stats-chart-outline', text: excerpt(record.columnName, 24) },
    ];
  return [
    day,
    { icon: 'list-outline', text: countOf(record.rowCount, 'row') },
    { icon: 'document-outline', text: formatSize(record.byteCount) },
  ];
}
