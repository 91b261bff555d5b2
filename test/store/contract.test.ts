import { summaryOf } from '../../services/store/records';
import { openSqlStore } from '../../services/store/sqlStore';
import { memoryStore } from '../fakes/memoryStore';
import { recipeOf, reportOf, sourceOf } from '../records';
import { sqlite } from './sqlite';

const AWKWARD = '\ufeff\'); DROP TABLE sources; -- "x"\0 😀 \ud83d ?';

describe.each([
  ['the fake store', async () => memoryStore()],
  ['the SQL store', async () => openSqlStore(await sqlite())],
])('%s', (_, open) => {
  let store;
  beforeEach(async () => {
    store = await open();
  });

  test('starts empty, with formula protection on', async () => {
    expect(await Promise.all(['source', 'recipe', 'report'].map((kind) => store.list(kind)))).toEqual([[], [], []]);
    expect(await store.getSource('s1')).toBeNull();
    expect(await store.getSettings()).toEqual({ formulaProtection: true, appearance: 'system' });
  });

  test('returns each kind of record as it was added, whatever its text', async () => {
    const source = sourceOf({ headers: [AWKWARD], rows: [[AWKWARD]] }, { name: AWKWARD });
    const recipe = recipeOf({ name: AWKWARD }, [AWKWARD]);
    const report = reportOf([AWKWARD], { title: AWKWARD, mode: 'text' });
    await Promise.all([store.add('source', source), store.add('recipe', recipe), store.add('report', report)]);
    expect(await store.getSource(source.id)).toEqual(source);
    expect(await store.list('recipe')).toEqual([recipe]);
    expect(await store.list('report')).toEqual([report]);
  });

  test('lists sources newest first, without rows or raw text', async () => {
    const sources = ['02', '03', '01'].map((day) => sourceOf(undefined, { id: day, createdAt: `2026-03-${day}` }));
    for (const source of sources) await store.add('source', source);
    const listed = await store.list('source');
    expect(listed).toEqual([sources[1], sources[0], sources[2]].map(summaryOf));
    expect(listed[0]).not.toHaveProperty('rows');
    expect(listed[0]).not.toHaveProperty('rawText');
  });

  test('never replaces a report, and works on after refusing to', async () => {
    await store.add('report', reportOf(['1']));
    await expect(store.add('report', reportOf(['2']))).rejects.toBeDefined();
    expect(await store.list('report')).toEqual([reportOf(['1'])]);
  });

  test('renames one record and changes nothing else', async () => {
    await store.add('source', sourceOf());
    await store.add('source', sourceOf(undefined, { id: 's2' }));
    await store.add('recipe', recipeOf());
    await store.rename('source', 's1', AWKWARD);
    await store.rename('recipe', 'c1', 'Weekly');
    expect(await store.getSource('s1')).toEqual(sourceOf(undefined, { name: AWKWARD }));
    expect((await store.getSource('s2')).name).toBe('March');
    expect(await store.list('recipe')).toEqual([recipeOf({ name: 'Weekly' })]);
  });

  test('keeps a report when its source is deleted', async () => {
    await store.add('source', sourceOf());
    await store.add('report', reportOf());
    await store.remove('source', 's1');
    expect(await store.list('source')).toEqual([]);
    expect(await store.list('report')).toEqual([reportOf()]);
  });

  test('keeps the last value of each setting', async () => {
    await Promise.all([
      store.setSetting('appearance', 'light'),
      store.setSetting('formulaProtection', false),
      store.setSetting('appearance', 'dark'),
    ]);
    expect(await store.getSettings()).toEqual({ formulaProtection: false, appearance: 'dark' });
  });
});
