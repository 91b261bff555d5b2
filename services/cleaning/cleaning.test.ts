import { cleanColumn } from './cleaning';

const clean = (cells, separator = '.') => cleanColumn(cells, { kind: 'numbers' }, separator);

describe('cleaning numbers', () => {
  test.each([
    ['one currency', ['$1,200.00', '-$0.50', '7'], ['1200.00', '-0.50', '7']],
    ['one currency among words', ['$5', 'free', 'free'], ['5', 'free', 'free']],
    ['a percent sign, without converting', ['37%', '5.5 %'], ['37', '5.5']],
    ['a unit that most values have', ['5 kg', '7kg', '2', 'n/a'], ['5', '7', '2', 'n/a']],
  ])('drops %s', (_, cells, cleaned) => {
    expect(clean(cells).cells).toEqual(cleaned);
    expect(clean(cleaned).changed).toEqual([]);
  });

  test.each([
    ['plain numbers', ['007', '+5', ' 1.50 ']],
    ['a foreign amount among bare ones', ['10.00', '20.00', '4.00', '¥5000']],
    ['mixed currencies', ['$5', '€7']],
    ['mixed units', ['5 kg', '700 g']],
    ['a unit that few values have', ['5', '7', '9 lb']],
    ['a percentage among fractions', ['0.5', '0.2', '30%']],
    ['a scale beside bare numbers', ['5k', '7k', '900']],
    ['codes among words', ['ETH2', 'BTC', 'ADA', '8E94', 'C85']],
  ])('leaves %s as typed', (_, cells) => {
    expect(clean(cells)).toMatchObject({ cells, changed: [] });
  });

  test('counts changed and unreadable cells, and empty ones as neither', () => {
    expect(clean(['2.400,00', '-1.150', '-42,80', ' ', '1.5'], ',')).toEqual({
      cells: ['2400,00', '-1150', '-42,80', ' ', '1.5'],
      changed: [0, 1],
      unread: [4],
    });
  });
});

describe('cleaning dates', () => {
  const cells = ['01.03.2026', '2026-03-02', '31.02.2026', ''];

  test('rewrites those that exist', () => {
    expect(cleanColumn(cells, { kind: 'dates', order: 'dmy' }, '.')).toEqual({
      cells: ['2026-03-01', '2026-03-02', '31.02.2026', ''],
      changed: [0],
      unread: [2],
    });
  });

  test('changes nothing before an order is chosen', () => {
    expect(cleanColumn(cells, { kind: 'dates', order: null }, '.')).toMatchObject({ cells, changed: [] });
  });
});
