import type { Delimiter } from '../../services/csv/delimiter';
import { describeFault } from '../../services/csv/fault';
import type { Intake } from '../../services/csv/intake';
import { betterDelimiter, type DelimiterHint } from '../../services/structure/betterDelimiter';
import { openDocument, type CsvDocument } from '../../services/structure/document';
import { refusal } from '../../services/structure/review';

export interface Rejection {
  error: string;
  hint: DelimiterHint | null;
}

/** The document to review, or why the text cannot go on to review. */
export function checkImport(
  intake: Intake,
  delimiter: Delimiter,
): { document: CsvDocument; byteCount: number } | Rejection {
  if ('fault' in intake) return { error: describeFault(intake.fault), hint: null };
  const document = openDocument(intake.text, delimiter);
  const fault = refusal(document);
  return fault
    ? { error: describeFault(fault), hint: betterDelimiter(document) }
    : { document, byteCount: intake.bytes };
}
