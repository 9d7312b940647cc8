import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

/**
 * Splits `totalMinor` in proportion to `weights` by the largest remainder method, so the shares sum to it
 * exactly. Ties go to the lower index, and the shares are equal when every weight is 0.
 */
export function allocateAmount(totalMinor: number, weights: readonly number[]): number[] {
  const invalidValue = [totalMinor, ...weights].find((value) => !Number.isSafeInteger(value) || value < 0);
  if (invalidValue !== undefined) {
    throw new RangeError(`totalMinor and weights must be non-negative integers, received ${invalidValue}`);
  }
  if (weights.length === 0 && totalMinor > 0) {
    throw new RangeError(`weights must not be empty when totalMinor is ${totalMinor}`);
  }

  // The product of two amounts can exceed 2^53.
  const hasPositiveWeight = weights.some((weight) => weight > 0);
  const exactWeights = weights.map((weight) => BigInt(hasPositiveWeight ? weight : 1));
  const weightSum = exactWeights.reduce((sum, weight) => sum + weight, BigInt(0));
  const shares = exactWeights.map((weight) => {
    const product = BigInt(totalMinor) * weight;
    return { amountMinor: Number(product / weightSum), remainder: Number(product % weightSum) };
  });

  const unallocatedMinor = totalMinor - sumBy(shares, (share) => share.amountMinor);
  const sharesByRemainder = orderBy(shares, (share) => share.remainder, 'desc');
  for (const share of sharesByRemainder.slice(0, unallocatedMinor)) share.amountMinor += 1;
  return shares.map((share) => share.amountMinor);
}
