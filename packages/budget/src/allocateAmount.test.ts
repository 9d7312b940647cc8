import Big from 'big.js';
import fc from 'fast-check';
import sum from 'lodash/sum';
import { expect, it } from 'vitest';

import { amounts, RUN_OPTIONS } from '../test/moneyFixtures';
import { allocateAmount } from './allocateAmount';

const weightLists = fc.array(amounts, { minLength: 1 });

it('gives an unallocated minor unit to the largest remainder', () => {
  expect(allocateAmount(100, [1, 2])).toEqual([33, 67]);
});

it('breaks a tie by the lower index', () => {
  expect(allocateAmount(100, [5, 5, 5])).toEqual([34, 33, 33]);
});

it('splits equally when every weight is 0', () => {
  expect(allocateAmount(10, [0, 0])).toEqual([5, 5]);
});

it.each([
  [-1, [1]],
  [1.5, [1]],
  [1, [2, -1]],
  [1, []],
])('rejects total %d with weights %j', (totalMinor, weights) => {
  expect(() => allocateAmount(totalMinor, weights)).toThrow(RangeError);
});

it('returns shares that sum to the total', () => {
  fc.assert(
    fc.property(amounts, weightLists, (totalMinor, weights) => {
      expect(sum(allocateAmount(totalMinor, weights))).toBe(totalMinor);
    }),
    RUN_OPTIONS,
  );
});

it('keeps each share within one minor unit of its exact proportion', () => {
  fc.assert(
    fc.property(amounts, weightLists, (totalMinor, weights) => {
      fc.pre(sum(weights) > 0);
      allocateAmount(totalMinor, weights).forEach((share, index) => {
        const exactShare = new Big(totalMinor).times(weights[index]).div(sum(weights));
        expect(exactShare.minus(share).abs().lt(1)).toBe(true);
      });
    }),
    RUN_OPTIONS,
  );
});
