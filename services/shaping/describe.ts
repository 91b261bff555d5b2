import { SEPARATOR_NAMES } from '../decimal/grammar';
import type { Row } from '../table/table';
import { describeCleaning } from './clean';
import { describeColumns, namesOnly } from './columns';
import { DEDUPE_SENTENCE } from './dedupe';
import { describeFilter } from './filter';
import { numberColumns, type Plan } from './plan';
import { describeSort } from './sort';
import { describeTotals } from './totals';

/** A sentence for each step, in the order in which they run. */
export function describePlan(plan: Plan, headers: Row): string[] {
  const { cleaning, filter, sort, columns, dedupe, totals, decimalSep } = plan;
  return [
    decimalSep && numberColumns(plan).length > 0 ? `Read numbers with a decimal ${SEPARATOR_NAMES[decimalSep]}.` : null,
    ...cleaning.map((step) => describeCleaning(step, headers)),
    filter.conditions.length > 0 ? describeFilter(filter, headers) : null,
    sort.length > 0 ? describeSort(sort, headers) : null,
    describeColumns(totals && !dedupe ? namesOnly(columns, headers) : columns, headers),
    dedupe ? DEDUPE_SENTENCE : null,
    totals && describeTotals(totals, headers),
  ].filter((sentence) => sentence !== null);
}
