import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  formatAmount,
  formatAmountInput,
  formatQuantity,
  formatVariance,
  getCurrencyExponent,
  listCurrencies,
  MAX_AMOUNT_MINOR,
  MAX_QUANTITY,
  parseAmount,
  parseDecimal,
  parseQuantity,
} from './index';

const LOCALES = `en-US en-GB en-IN en-ZA en-AU en-CA de-DE de-AT de-CH fr-FR fr-CA fr-CH es-ES es-MX es-PE
  pt-BR pt-PT it-IT nl-NL da-DK sv-SE nb-NO fi-FI pl-PL cs-CZ hu-HU ro-RO bg-BG el-GR ru-RU uk-UA tr-TR he-IL
  ar-EG ar-KW ar-MA fa-IR hi-IN mr-IN bn-BD ne-NP th-TH vi-VN id-ID ja-JP ko-KR zh-CN`.split(/\s+/);
const RUN_OPTIONS = { seed: 1, numRuns: 2000 };

const locales = fc.constantFrom(...LOCALES);
const formats = fc.record({
  locale: locales,
  currency: fc.constantFrom(...listCurrencies().map(({ code }) => code)),
});

/** Favours values of four to six digits, whose text has a single separator. */
function buildIntegerArbitrary(max) {
  return fc.oneof(fc.nat(999), fc.nat(999_999), fc.integer({ min: 0, max }));
}

function parseSignedMinor(text, { currency, locale }) {
  const exponent = getCurrencyExponent(currency);
  return parseDecimal(text, { locale, maxDecimalPlaces: exponent })
    .value?.times(10 ** exponent)
    .toNumber();
}

describe('formatted text parses back to the same value', () => {
  it.each(Object.entries({ formatAmount, formatAmountInput }))('%s of an amount', (_name, formatValue) => {
    fc.assert(
      fc.property(buildIntegerArbitrary(MAX_AMOUNT_MINOR), formats, (amountMinor, format) => {
        expect(parseAmount(formatValue(amountMinor, format), format)).toEqual({ ok: true, amountMinor });
      }),
      RUN_OPTIONS,
    );
  });

  it.each(Object.entries({ formatAmount, formatVariance }))('%s of a signed total', (_name, formatValue) => {
    fc.assert(
      fc.property(fc.integer({ min: -1e15, max: 1e15 }), formats, (totalMinor, format) => {
        expect(parseSignedMinor(formatValue(totalMinor, format), format)).toBe(totalMinor);
      }),
      RUN_OPTIONS,
    );
  });

  it('formatQuantity of a quantity', () => {
    fc.assert(
      fc.property(buildIntegerArbitrary(MAX_QUANTITY * 1000), locales, (thousandths, locale) => {
        const quantity = thousandths / 1000;
        expect(parseQuantity(formatQuantity(quantity, { locale }), { locale })).toEqual({
          ok: true,
          quantity,
        });
      }),
      RUN_OPTIONS,
    );
  });
});
