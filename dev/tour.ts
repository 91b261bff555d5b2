import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Driver } from './driver';

export function sample(name: string): Buffer {
  return readFileSync(join(__dirname, 'samples', `${name}.csv`));
}

/** Walks from an empty Library through every screen and sheet, and calls `stop` at each. */
export async function tour(app: Driver, stop: (name: string) => Promise<void>): Promise<void> {
  async function sheet(button: string | RegExp, name: string): Promise<void> {
    await app.tap(button);
    await stop(name);
    await app.closeSheet();
  }
  async function screen(button: string | RegExp, name: string): Promise<void> {
    await app.tap(button);
    await stop(name);
  }

  await app.text('No tables yet').waitFor();
  await stop('library-empty');
  await screen('Paste text', 'import-text');
  await app.tap('Back');
  await app.pickFile(Buffer.alloc(300 * 1024, 'x'), 'Whole year');
  await app.text(/The limit is/).waitFor();
  await stop('import-refused');
  await app.pickFile(sample('statement-march'), 'Statement March', 'Choose a file');
  await app.choose('Delimiter', 'Semicolon');
  await stop('import-file');
  await screen('Review', 'review');
  await app.takeSuggestions();
  await sheet('Reading options', 'reading-options');
  await stop('review-answered');
  await app.tap('Accept');
  await screen('Statistics', 'statistics-cure');
  await app.backToLibrary();

  await app.addSource(sample('card-payments'), { name: 'Card payments' });
  await stop('grid');
  await sheet(/^Row 2:/, 'row');
  await sheet('Date', 'column');
  await sheet('Details, rename or delete', 'source-details');
  await app.toggle('Pin first column');
  await app.tap('Search');
  await app.type('Search all rows', 'market');
  await stop('search');
  await app.tap('Close search');
  await screen('Column overview', 'overview');
  await screen(/^Amount, Numbers/, 'statistics');
  await screen('Show as a list', 'distribution');
  await screen(/^Valid: /, 'rows');
  await app.tap('Back');
  await sheet('Save report', 'naming');
  await app.saveAs('Save report', 'Spending, first quarter');
  await stop('report');
  await sheet('Delete report', 'delete');
  await app.tap('Back', 'Back', 'Back', 'New shaping');

  await app.type('Rename Merchant', 'Shop');
  await app.find('checkbox', 'Include Status').click();
  await stop('shaping');
  await sheet('Move Amount', 'move-column');
  await app.tap('Add filter');
  await sheet(/^Operator: /, 'select');
  await app.select('Filter column', 'Status');
  await app.type('Value', 'Completed');
  await stop('filter');
  await app.tap('Add sort');
  await screen('Clean numbers', 'cleaning');
  await app.tap('Add totals');
  await app.select('Group by', 'Category');
  await app.select('Order of groups', 'Highest first');
  await app.saveAs('Save as recipe', 'Completed by category');
  await stop('totals');
  await screen('Preview', 'result');
  await sheet('Export CSV', 'export');
  await app.backToLibrary();
  await stop('library');
  await screen(/^Completed by category/, 'recipe');
  await sheet('Apply', 'apply');
  await app.tap('Back');
  await screen('Settings', 'settings');
}
