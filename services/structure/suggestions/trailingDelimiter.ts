import { evidence } from '../document';
import { endsWithDelimiter } from '../layout';
import type { Detector } from './suggestion';

/** Every data row has exactly one extra field, and it is empty. */
export const trailingDelimiter: Detector<'trailingDelimiter'> = {
  key: 'trailingDelimiter',
  detect({ document, layout: { body, width } }) {
    if (body.length === 0 || !body.every(({ cells }) => endsWithDelimiter(cells, width))) return null;
    return {
      value: true,
      reason: 'Trailing delimiter',
      message: `Every data line ends with a delimiter, from line ${body[0].line} on, so each row has one cell too many. Leave out that empty cell?`,
      evidence: evidence(document, body.slice(0, 1)),
      outcome: 'Each row is as wide as the headings. No value is lost.',
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
