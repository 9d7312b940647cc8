import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { RUN_OPTIONS } from '../../test/moneyFixtures';
import { estimatePacks } from './index';

function estimateFromTexts(calculatorId, mode, unitSystem, texts, locale = 'en-US') {
  const inputs = Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, { text }]));
  return estimatePacks({ calculatorId, mode, unitSystem, locale }, inputs);
}

const listFormulas = (result) => result.steps.map((step) => step.formula);

describe('paint', () => {
  const room = {
    roomLength: '12',
    roomWidth: '20',
    wallHeight: '8',
    openingArea: '42',
    coatCount: '2',
    paintCoverage: '350',
  };

  it.each(['0', '10'])('needs 3 gallons for a 12 × 20 × 8 ft room with %s percent waste', (paintWaste) => {
    expect(estimateFromTexts('paint', 'room', 'imperial', { ...room, paintWaste })).toMatchObject({
      packCount: 3,
      packKind: 'gallon',
    });
  });

  it('lists each step of the working', () => {
    expect(listFormulas(estimateFromTexts('paint', 'room', 'imperial', room))).toEqual([
      '2 × (12 ft + 20 ft) = 64 ft',
      '64 ft × 8 ft − 42 ft² = 470 ft²',
      '470 ft² × 2 = 940 ft²',
      '940 ft² + 10% = 1034 ft²',
      '1034 ft² ÷ 350 ft² = 2.955 gal',
      '2.955 gal ÷ 1 gal = 2.955, rounded up to 3',
    ]);
  });

  it('counts metric cans of the given volume', () => {
    expect(estimateFromTexts('paint', 'area', 'metric', { area: '40' }, 'de-DE')).toMatchObject({
      packCount: 4,
      packKind: 'can',
      packSize: '2,5 L',
    });
  });

  it('rejects openings as large as the walls', () => {
    expect(estimateFromTexts('paint', 'room', 'imperial', { ...room, openingArea: '512' }).errorCode).toBe(
      'openings_exceed_walls',
    );
  });
});

describe('tile and flooring', () => {
  it('needs 11 boxes, not 12, for 200 ft² plus 10% waste at 20 ft² a box', () => {
    const texts = { area: '200', flooringWaste: '10', boxCoverage: '20' };

    expect(estimateFromTexts('flooring', 'area', 'imperial', texts).packCount).toBe(11);
  });

  it('adds a box for the smallest excess', () => {
    const result = estimateFromTexts('flooring', 'area', 'imperial', { area: '200.001' });

    expect(listFormulas(result).at(-1)).toBe('220.002 ft² ÷ 20 ft² = 11.001, rounded up to 12');
  });

  it('is exact for inches that are a repeating decimal of a foot', () => {
    const texts = { roomLength: `6' 8"`, roomWidth: '15', flooringWaste: '0' };

    expect(listFormulas(estimateFromTexts('flooring', 'room', 'imperial', texts))).toEqual([
      '6 ft 8 in × 15 ft = 100 ft²',
      '100 ft² ÷ 20 ft² = 5',
    ]);
  });

  it('agrees with integer arithmetic', () => {
    const hundredths = fc.integer({ min: 1, max: 20_000 });
    fc.assert(
      fc.property(hundredths, hundredths, fc.nat(100), (area, coverage, wastePercent) => {
        const texts = {
          area: String(area / 100),
          boxCoverage: String(coverage / 100),
          flooringWaste: String(wastePercent),
        };
        const expectedCount = Math.ceil((area * (100 + wastePercent)) / (coverage * 100));
        expect(estimateFromTexts('flooring', 'area', 'metric', texts).packCount).toBe(expectedCount);
      }),
      RUN_OPTIONS,
    );
  });

  it('has no result while a measurement is missing', () => {
    expect(estimateFromTexts('flooring', 'room', 'metric', { roomLength: '4' }).errorCode).toBe(
      'invalid_measurement',
    );
  });
});

describe('wallpaper', () => {
  const walls = {
    wallLength: '18.9',
    wallHeight: '2.76',
    trimLength: '150',
    rollLength: '10',
    rollWidth: '535',
  };
  const estimateRolls = (texts) => estimateFromTexts('wallpaper', 'walls', 'metric', { ...walls, ...texts });

  it('needs 12 rolls for 18.9 m of wall 2.76 m high', () => {
    expect(estimateRolls({})).toMatchObject({ packCount: 12, packKind: 'roll' });
  });

  it('lists each step of the working', () => {
    expect(listFormulas(estimateRolls({}))).toEqual([
      '18.9 m ÷ 535 mm = 35.328, rounded up to 36',
      '2.76 m + 150 mm = 2.91 m',
      '10 m ÷ 2.91 m = 3.437, rounded down to 3',
      '36 ÷ 3 = 12',
    ]);
  });

  it('extends each strip to whole pattern repeats', () => {
    expect(estimateRolls({ patternRepeat: '700' }).packCount).toBe(18);
  });

  it('adds waste to the strip count', () => {
    expect(estimateRolls({ wallpaperWaste: '10' }).packCount).toBe(14);
  });

  it('rejects a roll that is shorter than one strip', () => {
    expect(estimateRolls({ rollLength: '2.9' }).errorCode).toBe('strip_exceeds_roll');
  });

  it('counts imperial rolls around a room', () => {
    const texts = { roomLength: '10', roomWidth: '12', wallHeight: '8' };

    expect(estimateFromTexts('wallpaper', 'room', 'imperial', texts).packCount).toBe(9);
  });
});
