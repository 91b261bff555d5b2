/**
 * A `certain` label means nothing else. The others may be names, as Total is a company's: a word for a sum
 * that is the `whole` text, a word for a `mean`, or either as `part` of a longer text.
 */
export type TotalLabel = 'certain' | 'whole' | 'mean' | 'part';

const CERTAIN = new Set(
  (
    'totals|subtotal|subtotals|sub-total|sub total|grand total|overall total|' +
    'summe|gesamt|gesamtsumme|gesamtbetrag|gesamtergebnis|insgesamt|zwischensumme|endsumme|' +
    'totaux|total général|sous-total|total general|total geral|totales|totais|totale|totali|totale complessivo|' +
    'totaal|eindtotaal|subtotaal|totalt|i alt|yhteensä|ogółem|łącznie|celkem|spolu|összesen|ukupno|' +
    'toplam|genel toplam|σύνολο|итого|итог|всего|разом|всього|общо|المجموع|الإجمالي|إجمالي|סה"כ|סה״כ|कुल|รวม|' +
    'tổng|tổng cộng|jumlah|合计|合計|总计|總計|総計|小计|小計|共计|合计金额|합계|총계|소계'
  ).split('|'),
);

const LIKELY = new Set(
  'total|sum|overall|somme|suma|soma|somma|summa|razem|saldo|solde|balance|kontostand|計'.split('|'),
);

const MEAN = new Set('average|avg|mean|durchschnitt|mittelwert|moyenne|promedio|média|gemiddelde|平均'.split('|'));

const SUBTOTAL = /^ *(sub[- ]?tota|sous-total|zwischensumme|小[计計]|소계)/i;

/** Unlike "Total", such a label is never a category. */
export function isSubtotalLabel(cell: string): boolean {
  return SUBTOTAL.test(cell);
}

const BALANCE =
  /^((opening|beginning|starting|previous|closing|ending) balance|balance (brought|carried) forward|(anfangs|end|schluss)saldo|(alter|neuer) (saldo|kontostand)|(saldo|solde) (inicial|initial|iniziale|anterior|finale?))\b/i;

export function isBalanceLabel(cell: string): boolean {
  return BALANCE.test(cell.trim());
}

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
  if (CERTAIN.has(phrase) || isBalanceLabel(phrase)) return 'certain';
  if (LIKELY.has(phrase)) return text.endsWith(':') ? 'certain' : 'whole';
  if (MEAN.has(phrase)) return text.endsWith(':') ? 'certain' : 'mean';
  const isKnown = (word: string): boolean => CERTAIN.has(word) || LIKELY.has(word) || MEAN.has(word);
  return phrase === 'all' || words.some(isKnown) || UNSPACED.test(text) ? 'part' : null;
}
