import { readFileSync } from 'node:fs';
import { runPlan } from '../../services/shaping/run';
import { openSqlStore } from '../../services/store/sqlStore';
import { NewerStoreError } from '../../services/store/store';
import stored from '../fixtures/store-v1.json';
import { recipeOf, reportOf, sourceOf, tableOf } from '../records';
import { sqlite } from './sqlite';

async function filled() {
  const client = await sqlite();
  const store = await openSqlStore(client);
  for (const id of ['good', 'bad']) {
    await store.add('source', sourceOf(undefined, { id }));
    await store.add('recipe', recipeOf({ id }));
    await store.add('report', reportOf(undefined, { id }));
  }
  return { client, store };
}

test('a database of schema version 1 opens whole, and its recipe still runs', async () => {
  const client = await sqlite();
  await client.exec(readFileSync('test/fixtures/store-v1.sql', 'utf8'));
  const store = await openSqlStore(client);
  const source = await store.getSource('statement');
  const recipes = await store.list('recipe');
  expect({
    sources: [source, await store.getSource('pasted')],
    recipes,
    reports: await store.list('report'),
    settings: await store.getSettings(),
  }).toEqual(stored);
  expect(runPlan(source, recipes[0]).table.rows).toEqual([
    ['2026-03', '2', '1250', '625', '0'],
    ['2026-04', '2', '-7,2', '-7,2', '1'],
  ]);
});

test('deleting a record erases its content from the file', async () => {
  const client = await sqlite();
  const store = await openSqlStore(client);
  await store.add('source', sourceOf(tableOf('SECRET', ...Array(900).fill('SECRET payee')), { name: 'SECRET' }));
  await store.add('recipe', recipeOf({}, ['SECRET']));
  await store.add('report', reportOf(['SECRET']));
  await store.add('source', sourceOf(tableOf('KEPT'), { id: 's2' }));
  await Promise.all([store.remove('source', 's1'), store.remove('recipe', 'c1'), store.remove('report', 'r1')]);
  const file = client.bytes();
  expect([file.includes('KEPT'), file.includes('SECRET')]).toEqual([true, false]);
});

test('listing sources reads the index alone', async () => {
  const { client, store } = await filled();
  const query = jest.spyOn(client, 'query');
  await store.list('source');
  const plan = await client.query(`EXPLAIN QUERY PLAN ${query.mock.calls[0][0]}`, []);
  expect(plan.map((step) => step.detail)).toEqual(['SCAN sources USING COVERING INDEX sources_listed']);
});

test.each([
  ['source', "rowCount = 'many'", 'March'],
  ['source', 'name = NULL', null],
  ['recipe', `sort = '[{"col":7,"dir":"asc","mode":"text"}]'`, 'Monthly'],
  ['report', "topValues = '[{'", 'Spending'],
])('a %s with %s is listed as damaged beside the others, and can be deleted', async (kind, damage, name) => {
  const { client, store } = await filled();
  await client.exec(`UPDATE ${kind}s SET ${damage} WHERE id = 'bad'`);
  expect((await store.list(kind)).filter((entry) => entry.damaged)).toEqual([{ id: 'bad', damaged: true, name }]);
  await store.remove(kind, 'bad');
  expect(await store.list(kind)).toMatchObject([{ id: 'good' }]);
});

test.each(['[["a"', '[["a"],["b"],["c"]]', '[[1,2],[3,4],[5,6]]', '[]'])(
  'a source whose rows are %s opens as damaged',
  async (rows) => {
    const { client, store } = await filled();
    await client.query(`UPDATE sources SET "rows" = ? WHERE id = 'bad'`, [rows]);
    expect(await store.getSource('bad')).toEqual({ id: 'bad', damaged: true, name: 'March' });
  },
);

test('a damaged setting leaves formula protection on', async () => {
  const { client, store } = await filled();
  await client.exec(`INSERT INTO settings VALUES ('formulaProtection', 'fal')`);
  expect((await store.getSettings()).formulaProtection).toBe(true);
});

test('a database from a newer version is refused and left as it is', async () => {
  const { client } = await filled();
  await client.exec('PRAGMA user_version = 99');
  const before = client.bytes();
  await expect(openSqlStore(client)).rejects.toBeInstanceOf(NewerStoreError);
  expect(client.bytes().equals(before)).toBe(true);
});

test('a file that is no database is refused', async () => {
  const client = await sqlite(Buffer.from('some other file '.repeat(100)));
  await expect(openSqlStore(client)).rejects.toThrow('not a database');
});
