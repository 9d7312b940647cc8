import { buildPhoneUrl } from './phone';

it.each([
  ['(212) 555-0100', 'tel:2125550100'],
  ['\u202A+1 212\u2011555\u20110100\u202C', 'tel:+12125550100'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['Office 555-0100 ext. 12', 'tel:5550100'],
  ['555-0100, 555-0199', 'tel:5550100'],
  ['Ask at gate 2', null],
])('reads %s as %s', (text, expectedUrl) => {
  expect(buildPhoneUrl(text)).toBe(expectedUrl);
});
