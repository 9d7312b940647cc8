import { expect, it } from 'vitest';

import { buildExportFileName } from './index';

const DATE = new Date(2027, 0, 15, 23, 30);

it.each([
  ['Main house', 'Main house'],
  ['Κουζίνα 🏠', 'Κουζίνα 🏠'],
  ['../../Flat 2/3', 'Flat 2 3'],
  ['Bath: "new" [50%] #2?', 'Bath new 50 2'],
  ['a\u202egpj\nb', 'a gpj b'],
  ['.hidden', 'hidden'],
  ['???', 'Lintel'],
])('names the file of %j safely', (title, expectedTitle) => {
  expect(buildExportFileName(title, DATE, 'csv')).toBe(`${expectedTitle} 2027-01-15.csv`);
});

it('fits a title of 60 emoji in 255 bytes', () => {
  const name = buildExportFileName('🏠'.repeat(60), DATE, 'xlsx');

  expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
});
