import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildItem, buildSource, USD } from '../../test/exportFixtures';
import { writeAccountJson, writeCsv, writeReportHtml, writeXlsx } from './index';

const ITEMS = Array.from({ length: 500 }, () => buildItem());
const SOURCE = buildSource(ITEMS);
const ACCOUNT = { exportedAt: '', user: {}, usage: null, records: { item: ITEMS } };

// Each reading of the clock is a second later, so every batch uses up its slice.
beforeEach(() => {
  let time = Date.now();
  vi.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
});

afterEach(() => vi.restoreAllMocks());

describe.each([
  ['CSV', (options) => writeCsv(SOURCE, { ...USD, ...options })],
  ['XLSX', (options) => writeXlsx(SOURCE, { ...USD, ...options })],
  ['report', (options) => writeReportHtml(SOURCE, { ...USD, createdAt: new Date(), ...options })],
  ['account', (options) => writeAccountJson(ACCOUNT, { appendBytes: async () => {}, ...options })],
])('a long %s export', (_name, runExport) => {
  it('reports monotonic progress up to 1', async () => {
    const fractions = [];

    await runExport({ onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThanOrEqual(10);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  it('lets a timer fire before it finishes', async () => {
    const handleTimeout = vi.fn();
    setTimeout(handleTimeout, 0);

    await runExport({});

    expect(handleTimeout).toHaveBeenCalled();
  });

  it('stops when its signal aborts', async () => {
    const controller = new AbortController();

    const result = runExport({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});
