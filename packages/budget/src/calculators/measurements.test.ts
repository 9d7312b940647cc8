import { expect, it } from 'vitest';

import { getDefaultUnitSystem, MEASUREMENT_RULES, readMeasurement } from './index';

const { metric, imperial } = MEASUREMENT_RULES;

it.each([
  ['12.5', '', 150],
  ['12,5', '', 150],
  ['12', '6', 150],
  ['', '150', 150],
  ['12', '6 1/2', 150.5],
  ['12', '6½', 150.5],
  [`12'`, '', 144],
  [`12'6`, '', 150],
  [`12' 6"`, '', 150],
  [`12'-6''`, '', 150],
  ['12’ 6”', '', 150],
  ['12′6″', '', 150],
  [`12' 6-3/8"`, '', 150.375],
  ['12ft 6in', '', 150],
  ['12 feet 6 inches', '', 150],
  ['150"', '', 150],
])('reads feet %j and inches %j as %d inches', (text, inchesText, expectedInches) => {
  expect(readMeasurement({ text, inchesText }, imperial.roomLength, 'en-US').value.toNumber()).toBe(
    expectedInches,
  );
});

it.each(['2.76', '2,76', '2,760', '2,76 m', '276cm', '2760 mm', '٢٫٧٦'])('reads %j as 2,760 mm', (text) => {
  expect(readMeasurement({ text }, metric.wallHeight, 'de-DE').value.toNumber()).toBe(2760);
});

it.each([
  ['', 'empty', metric.wallHeight],
  ['-2', 'negative', metric.wallHeight],
  ['0', 'too_small', metric.boxCoverage],
  ['53', 'too_small', metric.rollWidth],
  ['240', 'too_large', metric.wallHeight],
  ['8 ft', 'not_a_number', metric.wallHeight],
  ['1.5', 'not_an_integer', metric.coatCount],
  ['12 6', 'not_a_number', imperial.roomLength],
  ['61/2', 'not_a_number', imperial.roomLength],
  ['1/0', 'not_a_number', imperial.roomLength],
])('rejects %j as %s', (text, errorCode, rule) => {
  expect(readMeasurement({ text }, rule, 'en-US')).toEqual({ ok: false, errorCode });
});

it('reads a blank optional measurement as 0', () => {
  expect(readMeasurement({ text: ' ' }, metric.openingArea, 'en-US').value.toNumber()).toBe(0);
});

it.each([
  ['en-US', 'imperial'],
  ['zh-Hans-US', 'imperial'],
  ['en-GB', 'metric'],
  ['de', 'metric'],
])('defaults %s to %s', (locale, expectedSystem) => {
  expect(getDefaultUnitSystem(locale)).toBe(expectedSystem);
});
