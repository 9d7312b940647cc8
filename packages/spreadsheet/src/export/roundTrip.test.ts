import {
  calculateItemActual,
  calculateItemForecast,
  hasItemActual,
  MAX_AMOUNT_MINOR,
  sumPayments,
} from '@lintel/budget';
import fc from 'fast-check';
import pick from 'lodash/pick';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { buildItem, buildPayment, buildSource, USD } from '../../test/exportFixtures';
import { previewImport, readWorkbook, writeCsv, writeXlsx } from '../index';

const RUN_OPTIONS = { seed: 7, numRuns: 400 };
const COPIED_FIELDS =
  'kind status title notes supplier unit quantity unitPriceMinor budgetMinor dueAt reminderOffsetMin';

/** Text that resembles a formula, a number, a header, a total or an escape. */
const AMBIGUOUS_TEXTS =
  `=1+1|'=1|-|+44 20|@home|007|1/2|1,500|2027-01-04|Total|Subtotal|Item|Budget|TRUE|n/a|Πλακάκια, 1/2"|"Oslo" tap|a;b;c|a, "b", c|a  b|<b>&amp;|_x0041_|[x] done|浴室 🛁|مطبخ`.split(
    '|',
  );

const locales = fc.constantFrom(
  'en-US',
  'en-GB',
  'de-DE',
  'de-CH',
  'fr-FR',
  'pt-BR',
  'ja-JP',
  'ar-KW',
  'hi-IN',
);
const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD');
const amounts = fc.oneof(fc.constantFrom(0, 1500, 100_000), fc.nat(999_999), fc.nat(MAX_AMOUNT_MINOR));
const lines = fc
  .oneof(fc.constantFrom(...AMBIGUOUS_TEXTS), fc.string(), fc.string({ unit: 'grapheme', maxLength: 5 }))
  .map((text) => text.trim());
const names = lines.filter((text) => text !== '');
const isoDates = fc
  .nat(700)
  .map((dayCount) => new Date(Date.UTC(2026, 0, 1 + dayCount)).toISOString().slice(0, 10));

// Starts at 03:00, because a cell cannot tell apart the two hours that share a name when the clocks go back.
const dueTimes = fc
  .tuple(fc.nat(700), fc.integer({ min: 3, max: 23 }), fc.nat(59))
  .map(([dayCount, hour, minute]) => new Date(2026, 0, 1 + dayCount, hour, minute).toISOString());

const paymentLists = fc
  .array(
    fc
      .record({
        amountMinor: amounts.filter((amountMinor) => amountMinor > 0),
        kind: fc.constantFrom('payment', 'payment', 'refund'),
        status: fc.constantFrom('paid', 'paid', 'scheduled'),
        date: isoDates,
      })
      .map((fields) => buildPayment(fields.amountMinor, fields)),
    { maxLength: 3 },
  )
  .filter(
    (payments) => sumPayments(payments, 'paid') >= 0 && sumPayments(payments, 'paid') <= MAX_AMOUNT_MINOR,
  );

const commonFields = fc.record({
  status: fc.constantFrom('todo', 'in_progress', 'done'),
  title: names,
  notes: fc.array(lines, { maxLength: 3 }).map((noteLines) => noteLines.join('\n').trim()),
  supplier: lines,
  budgetMinor: amounts,
  actualMinor: fc.option(amounts, { freq: 2 }),
  entries: fc.array(fc.record({ text: names, done: fc.boolean() }), { maxLength: 3 }),
  payments: paymentLists,
});
const materialFields = fc.record({
  kind: fc.constant('material'),
  quantity: fc.option(fc.nat(999_999).map((thousandths) => thousandths / 1000)),
  unit: lines,
  unitPriceMinor: fc.option(fc.nat(999_999)),
});
const dueFields = fc.record({
  dueAt: dueTimes,
  reminderOffsetMin: fc.constantFrom(null, 0, 60, 1440, 10080),
});
const items = fc
  .tuple(commonFields, fc.option(materialFields, { freq: 2 }), fc.option(dueFields, { freq: 2 }))
  .map((fieldGroups) => buildItem(Object.assign({}, ...fieldGroups)));
const projectLists = fc.array(
  fc.record({
    name: names,
    startDate: fc.constant(null),
    items: fc.array(items, { minLength: 1, maxLength: 5 }),
  }),
  { minLength: 1, maxLength: 3 },
);

function describeItem(item, projectName, entries, payments) {
  return {
    ...pick(item, COPIED_FIELDS.split(' ')),
    projectName,
    entries,
    actualMinor: hasItemActual(item) ? calculateItemActual(item) : null,
    paidMinor: calculateItemForecast(item, payments).paidMinor,
  };
}

beforeAll(() => void vi.stubEnv('TZ', 'America/New_York'));
afterAll(() => void vi.unstubAllEnvs());

describe.each([
  ['csv', writeCsv],
  ['xlsx', writeXlsx],
])('an exported %s file', (extension, writeFile) => {
  async function exportAndImport(source, exportFormat = USD, importFormat = exportFormat) {
    const [sheet] = await readWorkbook(await writeFile(source, exportFormat), `export.${extension}`);
    return previewImport(sheet.rows, importFormat);
  }

  it('imports as the same items and paid totals, in any pair of locales', async () => {
    await fc.assert(
      fc.asyncProperty(
        projectLists,
        currencies,
        locales,
        locales,
        async (projects, currency, locale, importLocale) => {
          const source = buildSource([], { projects });

          const preview = await exportAndImport(
            source,
            { currency, locale },
            { currency, locale: importLocale },
          );

          expect(
            preview.items.map((item) => describeItem(item, item.projectName, item.checklist, item.payments)),
          ).toEqual(
            projects.flatMap((project) =>
              project.items.map((item) => describeItem(item, project.name, item.entries, item.payments)),
            ),
          );
          expect(preview).toMatchObject({ formatQuestions: [], cellIssues: [], totalMismatches: [] });
        },
      ),
      RUN_OPTIONS,
    );
  });

  it.each(['Πλακάκια, 1/2"', '=1+1'])('imports the title %j unchanged', async (title) => {
    const preview = await exportAndImport(buildSource([buildItem({ title })]));

    expect(preview.items).toMatchObject([{ title }]);
  });

  it('sets no actual on a material whose cost is quantity × unit price', async () => {
    const item = buildItem({ kind: 'material', quantity: 4.1, unitPriceMinor: 1995 });

    const preview = await exportAndImport(buildSource([item]));

    expect(preview.items).toMatchObject([{ actualMinor: null }]);
  });

  it('imports all of 10,000 items', async () => {
    const manyItems = Array.from({ length: 10_000 }, (_, index) =>
      buildItem({ title: `Item ${index}`, budgetMinor: 101, payments: [buildPayment(7)] }),
    );

    const preview = await exportAndImport(buildSource(manyItems));

    expect(preview.totals).toMatchObject({ itemCount: 10_000, budgetMinor: 1_010_000, paidMinor: 70_000 });
  });
});
