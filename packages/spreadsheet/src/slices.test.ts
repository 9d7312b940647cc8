import { strToU8 } from 'fflate';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { previewImport, previewImportInSlices, readWorkbook } from '.';
import { buildXlsx } from '../test/importFixtures';

const FORMAT = { currency: 'USD', locale: 'en-US' };
const ROWS = Array.from({ length: 2000 }, (_, index) => [`Item ${index}`, 7]);

beforeEach(() => {
  let time = Date.now();
  vi.spyOn(Date, 'now').mockImplementation(() => (time += 20));
});

afterEach(() => {
  vi.restoreAllMocks();
});

it('returns the same preview in slices as synchronously', async () => {
  expect(await previewImportInSlices(ROWS, FORMAT)).toEqual(previewImport(ROWS, FORMAT));
});

describe.each([
  ['reading CSV', (options) => readWorkbook(strToU8(ROWS.join('\n')), 'a.csv', options)],
  ['reading XLSX', (options) => readWorkbook(buildXlsx(ROWS), 'a.xlsx', options)],
  ['previewing', (options) => previewImportInSlices(ROWS, FORMAT, options)],
])('%s', (_name, startWork) => {
  it('reports monotonic progress from 0 to 1', async () => {
    const fractions = [];

    await startWork({ onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(1);
    expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((first, second) => first - second));
  });

  it('stops when it is aborted', async () => {
    const controller = new AbortController();

    const work = startWork({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(work).rejects.toMatchObject({ name: 'AbortError' });
  });
});
