import type { CsvRecord } from '../../csv/parse';
import type { CsvDocument, RawLine } from '../document';
import type { Layout } from '../layout';
import { PLAIN_READING, type Answers, type ReadingOptions } from '../options';
import type { Shape } from './shape';

type OptionKey = keyof ReadingOptions;

/** A question about the file. Saying yes sets one reading option. */
export interface Suggestion<Key extends OptionKey = OptionKey> {
  readonly key: Key;
  readonly value: ReadingOptions[Key];
  /** The cause, in a few words. */
  readonly reason: string;
  /** What was noticed, naming its line, and the question. */
  readonly message: string;
  readonly evidence: readonly RawLine[];
  /** What the table becomes if the user says yes. */
  readonly outcome: string;
  /** The labels of the two answers, such as "Leave out" and "Keep". */
  readonly yes: string;
  readonly no: string;
}

/** The file as read with every earlier suggestion taken. */
export interface Reading {
  readonly document: CsvDocument;
  readonly options: ReadingOptions;
  readonly layout: Layout;
  /** The rows that hold at least one value. */
  readonly filledRows: readonly CsvRecord[];
  readonly shape: Shape;
}

export interface Detector<Key extends OptionKey = OptionKey> {
  readonly key: Key;
  detect(reading: Reading): Omit<Suggestion<Key>, 'key'> | null;
}

/** `own` is an answer that the user set in the reading options. */
export type Verdict = 'open' | 'yes' | 'no' | 'own';

export function sameOption(left: ReadingOptions[OptionKey], right: ReadingOptions[OptionKey]): boolean {
  return String(left) === String(right);
}

export function verdictOn({ key, value }: Suggestion, answers: Answers): Verdict {
  const answer = answers[key];
  if (answer === undefined) return 'open';
  if (sameOption(answer, value)) return 'yes';
  return sameOption(answer, PLAIN_READING[key]) ? 'no' : 'own';
}

/** The answers that say yes, or no, to each of the suggestions. */
export function answerAll(suggestions: readonly Suggestion[], verdict: 'yes' | 'no'): Answers {
  return Object.fromEntries(suggestions.map(({ key, value }) => [key, verdict === 'yes' ? value : PLAIN_READING[key]]));
}
