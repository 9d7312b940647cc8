import { afterEach, expect, it, vi } from 'vitest';

import { buildItem, buildPayment, buildSource, USD } from '../../../test/exportFixtures';
import { getReportPage, writeReportHtml } from '../index';

const HOME = { name: 'Main house', spendingLimitMinor: 450_000, contingencyPercent: 20 };
const ITEMS = [
  buildItem({
    title: 'Wiring',
    supplier: 'Bright Sparks',
    budgetMinor: 320_000,
    actualMinor: 385_000,
    payments: [
      buildPayment(160_000, { note: 'Deposit' }),
      buildPayment(10_000, { kind: 'refund', date: '2027-01-05' }),
      buildPayment(235_000, { status: 'scheduled', date: '2027-01-06' }),
    ],
  }),
  buildItem({ title: 'Tiles', kind: 'material', status: 'done', budgetMinor: 15_000, actualMinor: 10_000 }),
  buildItem({ title: 'Painting', budgetMinor: 65_000 }),
];

function writeHtml(items, fields = {}, format = USD) {
  return writeReportHtml(buildSource(items, fields), { ...format, createdAt: new Date(2027, 0, 8) });
}

async function writeText(...parameters) {
  return (await writeHtml(...parameters)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

afterEach(() => vi.unstubAllEnvs());

it('summarizes the budget, the forecast and the payments', async () => {
  expect(await writeText(ITEMS)).toContain(
    'Budget $4,000.00 Forecast final cost $4,600.00 Paid so far $1,600.00 Still to pay $3,000.00',
  );
});

it('compares a home’s forecast with its limit and contingency', async () => {
  expect(await writeText(ITEMS, { home: HOME })).toContain(
    '$100.00 over the limit Contingency left $200.00 of $800.00',
  );
});

it('leaves the home’s limit and contingency out of a project’s report', async () => {
  expect(await writeText(ITEMS, { home: HOME, scope: 'project' })).not.toMatch(/limit|Contingency/);
});

it('totals a project’s items', async () => {
  expect(await writeText(ITEMS, { scope: 'project' })).toContain(
    'Total $4,000.00 $4,600.00 +$600.00 $1,600.00 $3,000.00',
  );
});

it('marks an item without an actual as an estimate', async () => {
  expect(await writeText(ITEMS)).toContain('Painting To do · Estimate $650.00');
});

it('lists refunds and bought materials, so the payments sum to the paid total', async () => {
  expect(await writeText(ITEMS)).toContain(
    'Refund Bright Sparks -$100.00 No date 1 material paid for when bought $100.00 Total $1,600.00',
  );
});

it('marks a late scheduled payment, on its own day west of UTC', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(await writeText(ITEMS)).toContain('Jan 6, 2027 Overdue Wiring');
});

it('formats amounts in the locale', async () => {
  expect(await writeText(ITEMS, {}, { currency: 'EUR', locale: 'de-DE' })).toContain('Budget 4.000,00 €');
});

it('escapes every field that a user can type', async () => {
  const text = '"><img src=x>';
  const item = buildItem({
    kind: 'material',
    title: text,
    supplier: text,
    unit: text,
    quantity: 1,
    actualMinor: 500,
    payments: [buildPayment(100, { note: text })],
  });

  const html = await writeHtml([], {
    home: { ...HOME, name: text },
    projects: [{ name: text, startDate: null, items: [item] }],
  });

  expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

it('repeats the header of a table that spans pages', async () => {
  const items = Array.from({ length: 50 }, () => buildItem());

  const text = await writeText(items);

  expect(text.match(/Kitchen \(continued\) Item Budget Forecast/g)).toHaveLength(2);
  expect(text.match(/Wiring/g)).toHaveLength(50);
});

it('reports only the totals of 10,000 items, and says so', async () => {
  const items = Array.from({ length: 10_000 }, () => buildItem({ budgetMinor: 100 }));

  const text = await writeText(items);

  expect(text).toMatch(/Budget \$10,000\.00.*These totals cover all 10,000 items/);
  expect(text).not.toContain('Wiring');
});

it.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['en-GB', 595],
])('gives %s a page %d pt wide', (locale, widthPt) => {
  expect(getReportPage(locale).widthPt).toBe(widthPt);
});
