import { DELIMITER_NAMES } from '../../services/csv/delimiter';
import type { Fact } from '../../services/report/facts';
import type { Source } from '../../services/store/records';
import { describeReading } from '../../services/structure/options';
import { formatSize } from '../../services/text/phrases';
import { formatMoment } from '../../services/text/time';

/** Every choice by which the table differs from a plain reading of its text. */
export function readingSentences({ reading, repairedHeadings, padded }: Source): string[] {
  return [
    ...describeReading(reading),
    ...(repairedHeadings ? ['Headings were repaired.'] : []),
    ...(padded ? ['Short rows were padded.'] : []),
  ];
}

export function sourceFacts(source: Source): Fact[] {
  return [
    { label: source.origin === 'file' ? 'Imported' : 'Pasted', value: formatMoment(source.createdAt) },
    { label: 'Size', value: formatSize(source.byteCount) },
    { label: 'Delimiter', value: DELIMITER_NAMES[source.delimiter] },
    { label: 'Reading', value: readingSentences(source).join(' ') || 'As it stands' },
  ];
}
