import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, it } from 'vitest';

import { buildPriceHistory, sumLatestReturns } from './index';

function summarizeHistory(actualMinor, steps) {
  const changes = steps.map(([previousMinor, amountMinor]) => ({ previousMinor, amountMinor }));
  const { originalMinor, entries } = buildPriceHistory(actualMinor, changes);
  const listDifferences = (isSuperseded) =>
    entries.filter((entry) => entry.isSuperseded === isSuperseded).map((entry) => entry.differenceMinor);
  return { originalMinor, counted: listDifferences(false), superseded: listDifferences(true) };
}

it('lists consecutive changes after the original price', () => {
  const history = summarizeHistory(120, [
    [100, 125],
    [125, 120],
  ]);

  expect(history).toEqual({ originalMinor: 100, counted: [25, -5], superseded: [] });
});

it('follows the winning device through interleaved changes', () => {
  const history = summarizeHistory(130, [
    [100, 125],
    [100, 110],
    [125, 130],
  ]);

  expect(history).toEqual({ originalMinor: 100, counted: [25, 5], superseded: [10] });
});

it('supersedes the newest change when an older one won the merge', () => {
  const history = summarizeHistory(125, [
    [100, 125],
    [100, 110],
  ]);

  expect(history).toEqual({ originalMinor: 100, counted: [25], superseded: [10] });
});

it('adds an entry for a difference that no change explains', () => {
  expect(summarizeHistory(200, [[100, 125]])).toEqual({
    originalMinor: 100,
    counted: [25, 75],
    superseded: [],
  });
});

it('sums to the actual for any changes', () => {
  // A small range makes prices coincide, as they do in a real history.
  const priceArbitrary = fc.nat(5);
  fc.assert(
    fc.property(priceArbitrary, fc.array(fc.tuple(priceArbitrary, priceArbitrary)), (actualMinor, steps) => {
      const { originalMinor, counted } = summarizeHistory(actualMinor, steps);

      expect(originalMinor + sum(counted)).toBe(actualMinor);
    }),
    { seed: 1 },
  );
});

describe('sumLatestReturns', () => {
  const firstReturn = { kind: 'return', previousMinor: 100, amountMinor: 75 };

  it('adds up consecutive returns', () => {
    const secondReturn = { kind: 'return', previousMinor: 75, amountMinor: 65 };

    expect(sumLatestReturns(65, [firstReturn, secondReturn])).toBe(35);
  });

  it('leaves out a return that precedes another price change', () => {
    const correction = { kind: 'adjustment', previousMinor: 75, amountMinor: 60 };

    expect(sumLatestReturns(60, [firstReturn, correction])).toBe(0);
  });

  it('is 0 after an adjustment whose reason is "Return"', () => {
    const adjustment = { ...firstReturn, kind: 'adjustment', reason: 'Return' };

    expect(sumLatestReturns(75, [adjustment])).toBe(0);
  });
});
