import type { Delimiter } from '../../services/csv/delimiter';
import { describeFault } from '../../services/csv/fault';
import type { Intake } from '../../services/csv/intake';
import { betterDelimiter, type DelimiterHint } from '../../services/structure/betterDelimiter';
import { openDocument } from '../../services/structure/document';
import { NO_REPAIRS } from '../../services/structure/problems';
import { refusal, type ReviewProgress } from '../../services/structure/review';

export interface Rejection {
  error: string;
  hint: DelimiterHint | null;
}

/** What to review, or why the text cannot go on. The same text and delimiter take up the `earlier` review again. */
export function checkImport(
  intake: Intake,
  delimiter: Delimiter,
  earlier: ReviewProgress | null,
): { progress: ReviewProgress; byteCount: number } | Rejection {
  if ('fault' in intake) return { error: describeFault(intake.fault), hint: null };
  const { text, bytes: byteCount } = intake;
  if (earlier?.document.text === text && earlier.document.delimiter === delimiter)
    return { progress: earlier, byteCount };
  const document = openDocument(text, delimiter);
  const fault = refusal(document);
  if (fault) return { error: describeFault(fault), hint: betterDelimiter(document) };
  return { progress: { document, answers: {}, repairs: NO_REPAIRS }, byteCount };
}
