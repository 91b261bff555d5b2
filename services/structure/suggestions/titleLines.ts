import { countOf } from '../../text/phrases';
import { evidence } from '../document';
import { markerOf } from './markers';
import { shapeOf } from './shape';
import type { Detector } from './suggestion';
import { tableStart } from './tableStart';

/** How far down the table may start, with and without counting comments. */
const MAX_LINES = 500;
const MAX_TITLE_LINES = 100;

/** Titles, account details, comments, `sep=`, code fences and cleared rows above the table. */
export const titleLines: Detector<'startLine'> = {
  key: 'startLine',
  detect({ document, options, layout: { heading, body } }) {
    const content = document.content(options.trimValues);
    const uncommented = content.filter(({ cells }) => cells[0][0] !== '#' || /^#\d/.test(cells[0]));
    const shape = shapeOf(uncommented.length > 0 ? uncommented : content);
    const unmarked = content.slice(0, MAX_LINES).filter(({ cells }) => markerOf(cells, shape.width) === null);
    const start = tableStart({ document, lines: unmarked.slice(0, MAX_TITLE_LINES), shape });
    if (!start || !heading || start === heading) return null;

    const titles = content.slice(0, content.indexOf(start));
    const above = titles.length > 0 ? titles : [heading, ...body.slice(0, body.indexOf(start))];
    const what = titles.length > 0 ? (markerOf(titles[0].cells, shape.width) ?? 'title') : 'row of empty cells';
    return {
      value: start.line,
      reason: 'Lines above the table',
      message: `The table seems to start on line ${start.line}, below a ${what}. Leave out the ${above.length === 1 ? 'line' : countOf(above.length, 'line')} above it?`,
      evidence: evidence(document, above),
      outcome: `The table is read from line ${start.line}.`,
      yes: 'Leave out',
      no: 'Keep',
    };
  },
};
