import { isCurrencyCode } from './currency';

/**
 * Listed because a Unicode property escape is transpiled into a large table.
 * The cent sign is left out: `50¢` is not 50 major units.
 */
export const CURRENCY_SYMBOL = /[$£¥֏؋৳฿៛\u20a0-\u20cf\ufdfc\uffe1\uffe5\uffe6]/;

/** Country markers that accompany a symbol, as in `US$`, `$CA` and `R$`. */
const SYMBOL_QUALIFIERS = new Set(
  `A AR AU BDS BM BR BS BZ C CA CL CN CO E EC EG FJ FK GB GH GI HK JM JP KR LB MX N NA NT NZ
   R RD S SB SG SI SR T TH TT UK US UY WS`.split(/\s+/),
);

/** In lower case, without dots or spaces. */
const ABBREVIATIONS = new Set([
  ...`afl ar b/ br bs bss cfa cfp cfpf din dkr fbu fc fcfa fcfp fr ft gs ikr kč km kr ksh lei lekë mtn naf
      nis nkr nu rf rm rp rs s/ sfr skr soʻm tl tsh um ush zig zł euro euros dollar dollars`.split(/\s+/),
  ...'грн ден дин км лв р руб сом тмт щд 円 元 원 đ บาท रु नेरू රු ብር'.split(' '),
  ...'دإ دب دج جم دع رإ دأ دك لل دل دم أم رع رق رس جس لس دت ري ریال ريال فرانکcfa'.split(' '),
]);

/** After a number a single letter may be a multiplier: `5K` is 5,000 and `5L` is five lakh. */
const PREFIX_ONLY_ABBREVIATION = /^[GKLPQR]\.?$/;

/** Matched case-sensitively, because `$bn` means billions of dollars. */
const BRUNEI_DOLLAR_SYMBOL = '$BN';

function isSymbolLabel(label: string): boolean {
  const symbol = CURRENCY_SYMBOL.exec(label)?.[0];
  if (symbol === undefined) return false;
  const qualifier = label.replace(symbol, '').toUpperCase();
  // The euro has no country markers, and `T€` means thousands of euros.
  return (
    qualifier === '' || isCurrencyCode(qualifier) || (symbol !== '€' && SYMBOL_QUALIFIERS.has(qualifier))
  );
}

/** Returns whether `label`, the text on one side of a number without its spaces, names a currency. */
export function isCurrencyLabel(label: string, position: 'prefix' | 'suffix'): boolean {
  return (
    isSymbolLabel(label) ||
    label === BRUNEI_DOLLAR_SYMBOL ||
    isCurrencyCode(label.toUpperCase()) ||
    ABBREVIATIONS.has(label.toLowerCase().replace(/\./g, '')) ||
    (position === 'prefix' && PREFIX_ONLY_ABBREVIATION.test(label))
  );
}
