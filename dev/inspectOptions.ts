import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { DELIMITER_NAMES, DELIMITERS, type Delimiter } from '../services/csv/delimiter';
import { MODES, SEPARATOR_NAMES, SEPARATORS, type Separator } from '../services/decimal/grammar';
import { OPERATORS, type Condition } from '../services/shaping/filter';
import type { SortKey } from '../services/shaping/sort';
import type { Repairs } from '../services/structure/problems';

export interface Command {
  file: string;
  delimiter: Delimiter;
  separator: Separator;
  repairs: Repairs;
  takeSuggestions: boolean;
  cleanNumbers: boolean;
  conditions: Condition[];
  sort: SortKey[];
  protectFormulas: boolean;
}

function oneOf<Value extends string>(given: string, values: readonly Value[], names?: Record<Value, string>): Value {
  const words = values.map((value) => (names?.[value] ?? value).toLowerCase());
  if (!words.includes(given)) throw new Error(`"${given}" is not one of: ${words.join(', ')}.`);
  return values[words.indexOf(given)];
}

function readCondition(text: string): Condition {
  const [col, op, mode, ...value] = text.split(':');
  return {
    col: Number(col),
    op: oneOf(op, OPERATORS),
    mode: oneOf(mode, MODES),
    value: value.join(':'),
    ignoreCase: false,
  };
}

function readSortKey(text: string): SortKey {
  const [col, dir, mode] = text.split(':');
  return { col: Number(col), dir: oneOf(dir, ['asc', 'desc']), mode: oneOf(mode, MODES) };
}

export function readCommand(): Command {
  const flag = { type: 'boolean', default: false } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      delimiter: { type: 'string', default: 'comma' },
      decimal: { type: 'string', default: 'dot' },
      filter: { type: 'string', multiple: true, default: [] },
      sort: { type: 'string', multiple: true, default: [] },
      repair: flag,
      pad: flag,
      'take-suggestions': flag,
      'clean-numbers': flag,
      'no-protection': flag,
    },
  });
  if (positionals.length !== 1)
    throw new Error('Usage: npm run -s inspect -- FILE [options]. See docs/development.md.');
  return {
    file: resolve(process.env.INIT_CWD ?? '.', positionals[0]),
    delimiter: oneOf(values.delimiter, DELIMITERS, DELIMITER_NAMES),
    separator: oneOf(values.decimal, SEPARATORS, SEPARATOR_NAMES),
    repairs: { repairHeadings: values.repair, padRows: values.pad },
    takeSuggestions: values['take-suggestions'],
    cleanNumbers: values['clean-numbers'],
    conditions: values.filter.map(readCondition),
    sort: values.sort.map(readSortKey),
    protectFormulas: !values['no-protection'],
  };
}
