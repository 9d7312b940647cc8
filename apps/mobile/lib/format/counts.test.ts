import { formatCount } from './counts';

it.each([
  [0, '0 items'],
  [1, '1 item'],
  [999, '999 items'],
  [1000, '1,000 items'],
  [10_000, '10,000 items'],
])('formats %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});
