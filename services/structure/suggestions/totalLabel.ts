/** `certain` labels mean nothing else. A `whole` one may be a name, as Total is a company's, and so may a `part`. */
export type TotalLabel = 'certain' | 'whole' | 'part';

const CERTAIN = new Set(
  (
    'totals|subtotal|subtotals|sub-total|sub total|grand total|overall total|closing balance|ending balance|' +
    'summe|gesamt|gesamtsumme|gesamtbetrag|gesamtergebnis|insgesamt|zwischensumme|endsumme|endsaldo|schlusssaldo|' +
    'totaux|total général|sous-total|total general|total geral|totales|totais|totale|totali|totale complessivo|' +
    'totaal|eindtotaal|subtotaal|totalt|i alt|yhteensä|razem|ogółem|łącznie|celkem|spolu|összesen|ukupno|' +
    'toplam|genel toplam|σύνολο|итого|итог|всего|разом|всього|общо|المجموع|الإجمالي|إجمالي|סה"כ|סה״כ|कुल|รวม|' +
    'tổng|tổng cộng|jumlah|合计|合計|总计|總計|総計|小计|小計|共计|合计金额|합계|총계|소계'
  ).split('|'),
);

const LIKELY = new Set(
  'total|sum|somme|suma|soma|somma|summa|saldo|solde|balance|kontostand|average|mean|計'.split('|'),
);

/** Scripts that put no spaces between words. */
const UNSPACED = /合计|合計|总计|總計|総計|小计|小計|합계|총계/;
const MAX_LENGTH = 48;

export function totalLabel(cell: string): TotalLabel | null {
  const text = cell.trim();
  if (text.length > MAX_LENGTH) return null;
  const words = text
    .toLowerCase()
    .split(/[\s:：*=().]+/)
    .filter((word) => word !== '');
  const phrase = words.join(' ');
  if (CERTAIN.has(phrase)) return 'certain';
  if (LIKELY.has(phrase)) return text.endsWith(':') ? 'certain' : 'whole';
  return words.some((word) => CERTAIN.has(word) || LIKELY.has(word)) || UNSPACED.test(text) ? 'part' : null;
}
