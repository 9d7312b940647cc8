import { CURRENCY_SYMBOL, isCurrencyLabel } from './currencyLabel';

interface NumberTokens {
  /** Digits with their group and decimal separators, not yet validated. */
  numeral: string;
  isNegative: boolean;
  hasCurrencyLabel: boolean;
}

/** A separator before the first digit is decimal in `.5` and `$.50`, but ends the abbreviation in `Rs.50`. */
const LEADING_SEPARATOR = new RegExp(`(?:^|[ (+-]|${CURRENCY_SYMBOL.source})([.,])$`);

/** `12.` is unfinished typing. The dash in `12,-`, `12:-` and `12/-` means "no cents", not minus. */
const WHOLE_NUMBER_TERMINATOR = /^(?:([.,])-{0,2}|[:/]-)/;

/** The signs before and after the numeral, which `#` stands for. */
const POSITIVE_SIGN_PATTERNS = ['#', '+#'];
const NEGATIVE_SIGN_PATTERNS = ['-#', '#-', '(#)'];

function splitAffix(affix: string): { signs: string; label: string } {
  return { signs: affix.replace(/[^()+-]/g, ''), label: affix.replace(/[ ()+-]/g, '') };
}

/** Returns null unless `normalizedText` is one numeral with only a sign and currency labels around it. */
export function tokenizeNumber(normalizedText: string): NumberTokens | null {
  const match = /^(\D*)(\d(?:[\d.,' ]*\d)?)(\D*)$/.exec(normalizedText);
  if (!match) return null;
  const [, textBefore = '', digits = '', textAfter = ''] = match;

  const [, leadingSeparator = ''] = LEADING_SEPARATOR.exec(textBefore) ?? [];
  const [terminator = '', trailingSeparator = ''] = WHOLE_NUMBER_TERMINATOR.exec(textAfter) ?? [];
  const prefix = splitAffix(textBefore.slice(0, textBefore.length - leadingSeparator.length));
  const suffix = splitAffix(textAfter.slice(terminator.length));
  if (prefix.label !== '' && !isCurrencyLabel(prefix.label, 'prefix')) return null;
  if (suffix.label !== '' && !isCurrencyLabel(suffix.label, 'suffix')) return null;

  const signPattern = `${prefix.signs}#${suffix.signs}`;
  const isNegative = NEGATIVE_SIGN_PATTERNS.includes(signPattern);
  if (!isNegative && !POSITIVE_SIGN_PATTERNS.includes(signPattern)) return null;

  return {
    numeral: leadingSeparator + digits + trailingSeparator,
    isNegative,
    hasCurrencyLabel: prefix.label !== '' || suffix.label !== '',
  };
}
