/** English, German, French, Spanish, Portuguese, Italian and Dutch. */
const MONTH_NAMES = [
  'january januar jänner janvier enero janeiro gennaio januari',
  'february februar février fevrier febrero fevereiro febbraio februari',
  'march märz mrz mars marzo março maart mrt',
  'april avril abril aprile',
  'may mai mayo maio maggio mei',
  'june juni juin junio junho giugno',
  'july juli juillet julio julho luglio',
  'august août aout agosto augustus',
  'september septembre septiembre setembro settembre',
  'october oktober octobre octubre outubro ottobre',
  'november novembre noviembre novembro',
  'december dezember décembre decembre diciembre dezembro dicembre',
];

/** Each name and its abbreviations. One that two months share, such as "jui", maps to null. */
const MONTHS = new Map<string, number | null>();
MONTH_NAMES.forEach((names, index) => {
  for (const name of names.split(' ')) {
    for (let length = 3; length <= name.length; length++) {
      const start = name.substring(0, length);
      MONTHS.set(start, MONTHS.has(start) && MONTHS.get(start) !== index + 1 ? null : index + 1);
    }
  }
});

export function monthNumber(word: string): number | null {
  return MONTHS.get(word.toLowerCase()) ?? null;
}
