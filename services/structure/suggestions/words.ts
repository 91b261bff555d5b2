import { isCurrency } from '../../cleaning/units';

const LONGEST_UNIT = 40;
const SI_UNIT = /^(in )?[kmcµμn]?(m|g|l|s|w|wh|v|a|j|n|t|h|pa|hz|b|mol|bar|ohm)[23²³]?$/i;
const UNIT_WORD =
  /^(in )?(k|min|sec|hpa|ppm|ppb|psi|mph|kph|rpm|bpm|dbm?|kcal|lbs?|oz|ft|mi|ha|pcs|deg ?\w*|percent|prozent|anzahl|utc|(unit|count|number|person|day|year|hour|minute|second|met(er|re)|gram|tonne|volt|euro|dollar|thousand|million)s?)$/i;
const CONTENT_WORD =
  /^(int(eger|\d*)|float\d*|double|numeric|decimal|date|time|datetime|amount|price|value|quantity|score)$/i;
const UNIT_MARK = /^[([].*[)\]]$|^\D*[%‰°]|^[a-zµμ]{1,4}\/[a-z]{1,4}\^?[23²³]?$|yyyy|hh:mm/i;

/** Whether a text says what a column holds: `kg`, `[m/s]`, `1000 EUR` or `integer`. */
export function describesColumn(text: string): boolean {
  if (text.length > LONGEST_UNIT) return false;
  const namesMoney = text.split(' ').some(isCurrency) && !/[2-9]/.test(text);
  return namesMoney || [SI_UNIT, UNIT_WORD, CONTENT_WORD, UNIT_MARK].some((pattern) => pattern.test(text));
}

const ESTIMATE = /^([<>~≤≥]|(about|approx|ca?|over|under)\b\.?)[ =]*\d/i;
const SPREADSHEET_ERROR = /^#[A-Z/0]+[!?]$/;
const EXCUSE =
  /^[([]?(absent|cancell?ed|closed|err(or)?|fail(ed)?|free|-?inf|invalid|missing|not?( \w+)?|n[/.][adkr]|offline|pending|sick|tb[acd]|unavailable|unknown|withheld)[.)\]]?$/i;

/** Whether a text is what a record has in place of a number or date: `pending`, `<0.5` or `#DIV/0!`. */
export function standsForValue(text: string): boolean {
  return [ESTIMATE, SPREADSHEET_ERROR, EXCUSE].some((pattern) => pattern.test(text));
}
