import { expect, it } from 'vitest';

import { describeQuantity } from './index';

const TILE = { kind: 'material', quantity: 11, unit: 'boxes', unitPriceMinor: 2550 };

it.each([
  [{}, '11 boxes × $25.50'],
  [{ unitPriceMinor: null }, '11 boxes'],
  [{ quantity: null, unit: 'm²' }, '$25.50 each (m²)'],
])('describes %j as %s', (fields, expectedText) => {
  expect(describeQuantity({ ...TILE, ...fields }, { currency: 'USD', locale: 'en-US' })).toBe(expectedText);
});
