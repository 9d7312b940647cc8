import { expect, it } from 'vitest';

import { calculateItemProgress, getStatusAfterTick, toProgressPercent } from './index';

it.each([
  ['todo', [], 0],
  ['in_progress', [], 0.5],
  ['done', [false], 1],
  ['in_progress', [false], 0],
  ['todo', [true, false, false, false], 0.25],
])('gives a %s item with entries %j a progress of %d', (status, doneFlags, expected) => {
  const entries = doneFlags.map((done) => ({ done }));
  expect(calculateItemProgress(status, entries)).toBe(expected);
});

it.each([
  ['todo', 'in_progress'],
  ['in_progress', 'in_progress'],
  ['done', 'done'],
])('maps %s to %s after a tick', (status, expected) => {
  expect(getStatusAfterTick(status)).toBe(expected);
});

it.each([
  [0, 0],
  [1 / 3, 33],
  [2 / 3, 67],
  [0.285, 29],
  [0.9999, 99],
  [1, 100],
])('converts a progress of %d to %i percent', (progress, expected) => {
  expect(toProgressPercent(progress)).toBe(expected);
});
