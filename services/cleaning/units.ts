import { monthNumber } from './months';

const CURRENCY_SIGN = /^[A-Z]{0,3}[$¢£¤¥֏؋৳฿៛\u20a0-\u20c0﷼￠￡￥￦][A-Z]{0,3}$/;

const CURRENCY_CODES = new Set(
  (
    'AED ARS AUD BDT BGN BHD BRL BTC CAD CHF CLP CNY COP CZK DKK EGP ETH EUR GBP GHS HKD HRK HUF IDR ILS INR ISK ' +
    'JOD JPY KES KRW KWD KZT LKR MAD MXN MYR NGN NOK NZD OMR PEN PHP PKR PLN QAR RMB RON RSD RUB SAR SEK SGD THB ' +
    'TND TRY TWD UAH USD UYU VND XAF XOF ZAR RM TL'
  ).split(' '),
);

const CURRENCY_WORDS = new Set('kr zł kč ft lei лв руб р грн rs rp fr sfr ksh s/ 円 元 원'.split(' '));

export function isCurrency(unit: string): boolean {
  return CURRENCY_SIGN.test(unit) || CURRENCY_CODES.has(unit) || CURRENCY_WORDS.has(bareWord(unit));
}

/** Only these may stand before their number. */
export function isMoneyOrPercent(unit: string): boolean {
  return unit === '%' || isCurrency(unit);
}

function bareWord(unit: string): string {
  return unit.toLowerCase().replace(/\.$/, '');
}

const SIGN_OR_TIME = /^(cr|dr|db|credit|debit|soll|haben|af|bij|a\.?m|p\.?m|年|月|日)$/;

/** Whether a word after a number makes it a date or a time, or gives its sign. Dropping it would lose meaning. */
export function isNoUnit(word: string): boolean {
  return SIGN_OR_TIME.test(bareWord(word)) || monthNumber(bareWord(word)) !== null;
}

const SCALE = /^([kmbtcdsh]|mm|mn|bn|tn|mio|mrd|tsd|mil|thousand|million|billion|lakh|crore|千|万|萬|亿|億|만)$/;

/** Whether a unit may scale or sign its number, as in `5k`, so that it cannot be dropped beside bare numbers. */
export function mayScale(unit: string): boolean {
  return SCALE.test(bareWord(unit).replace(/[$€£¥元円]$/, ''));
}
