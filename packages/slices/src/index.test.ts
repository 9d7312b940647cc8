import { afterEach, expect, it, vi } from 'vitest';

import { createCheckpoint, mapInSteps, runSteps, scaleCheckpoint } from './index';

afterEach(() => {
  vi.restoreAllMocks();
});

it.each([
  ['reports no progress within a slice', 29, []],
  ['reports progress at the end of a slice', 30, [[0.5]]],
])('%s', async (_description, elapsedMs, expectedCalls) => {
  const getTime = vi.spyOn(Date, 'now').mockReturnValue(0);
  const onProgress = vi.fn();
  const checkpoint = createCheckpoint({ onProgress });
  getTime.mockReturnValue(elapsedMs);

  await checkpoint(0.5);

  expect(onProgress.mock.calls).toEqual(expectedCalls);
});

it('rejects at the first checkpoint after an abort', async () => {
  const checkpoint = createCheckpoint({ signal: AbortSignal.abort() });

  await expect(checkpoint(0)).rejects.toMatchObject({ name: 'AbortError' });
});

it('scales the progress of a phase to its range', async () => {
  const checkpoint = vi.fn();

  await scaleCheckpoint(checkpoint, [0.5, 1])(0.5);

  expect(checkpoint).toHaveBeenCalledWith(0.75);
});

it('maps each value with its index', () => {
  const steps = mapInSteps(['a', 'b'], [0, 1], (value, index) => `${value}${index}`);

  expect(runSteps(steps)).toEqual(['a0', 'b1']);
});
