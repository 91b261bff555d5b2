import type { Row } from '../table/table';
import { countOf, quoted } from '../text/phrases';

/** Why a recipe does not apply to these headings, or null where they equal its schema exactly. */
export function incompatibility(schema: Row, headers: Row): string | null {
  if (headers.length !== schema.length) {
    return `The table has ${countOf(headers.length, 'column')}, the recipe needs ${schema.length}.`;
  }
  const index = schema.findIndex((name, column) => name !== headers[column]);
  if (index < 0) return null;
  const [found, needed] = [quoted(headers[index]), quoted(schema[index])];
  const alike = (text: string): string => text.normalize('NFKC');
  const hint = alike(found) === alike(needed) ? ' They look alike but differ in their characters.' : '';
  return `Column ${index + 1} is ${found}, the recipe needs ${needed}.${hint}`;
}
