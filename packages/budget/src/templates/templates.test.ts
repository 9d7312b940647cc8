import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, it } from 'vitest';

import { amounts, RUN_OPTIONS } from '../../test/moneyFixtures';
import { allocateTemplateBudgets, PROJECT_TEMPLATES, TEMPLATE_IDS } from './index';

const EXPECTED_PERCENTAGES = {
  kitchen: {
    cabinets: 29,
    installation: 17,
    appliances: 14,
    countertops: 10,
    floor: 7,
    lighting: 5,
    walls: 5,
    design: 4,
    doorsAndWindows: 4,
    plumbing: 4,
    other: 1,
  },
  bathroom: {
    labour: 20,
    cabinets: 16,
    fixtures: 15,
    plumbing: 14,
    floor: 9,
    countertops: 7,
    lighting: 5,
    walls: 5,
    doorsAndWindows: 4,
    design: 4,
    other: 1,
  },
  'room-refresh': { floor: 53, walls: 31, trim: 8, other: 5.5, design: 2.5 },
  basement: {
    walls: 31,
    doorsAndWindows: 12,
    lighting: 11,
    floor: 10,
    waterproofing: 10,
    heating: 6,
    plumbing: 6,
    ceiling: 5,
    design: 5,
    other: 4,
  },
};

describe.each(TEMPLATE_IDS)('%s template', (templateId) => {
  const template = PROJECT_TEMPLATES[templateId];
  const titles = template.items.map((item) => item.title);

  it('has shares that sum to the documented percentage of each category', () => {
    const percentages = template.items.map(({ category }) => {
      const categoryItems = template.items.filter((item) => item.category === category);
      return [category, sum(categoryItems.map((item) => item.sharePermille)) / 10];
    });

    expect(Object.fromEntries(percentages)).toEqual(EXPECTED_PERCENTAGES[templateId]);
  });

  it('allocates exactly the total for any non-empty selection', () => {
    const exclusions = fc.subarray(titles, { maxLength: titles.length - 1 });
    fc.assert(
      fc.property(amounts, exclusions, (totalMinor, excludedTitles) => {
        const items = allocateTemplateBudgets(template, totalMinor, excludedTitles);
        expect(sum(items.map((item) => item.budgetMinor))).toBe(totalMinor);
      }),
      RUN_OPTIONS,
    );
  });

  it('has unique titles', () => {
    expect(new Set(titles).size).toBe(titles.length);
  });

  it.each([/permits/i, /disposal/i, /delivery/i])('has a budget for %s', (pattern) => {
    expect(template.items.find((item) => pattern.test(item.title))?.sharePermille).toBeGreaterThan(0);
  });
});

it('reallocates the excluded shares in proportion', () => {
  const { kitchen } = PROJECT_TEMPLATES;
  const excludedTitles = kitchen.items
    .map((item) => item.title)
    .filter((title) => title !== 'Appliances' && title !== 'Countertops');

  expect(allocateTemplateBudgets(kitchen, 240_000, excludedTitles)).toMatchObject([
    { title: 'Appliances', budgetMinor: 140_000 },
    { title: 'Countertops', budgetMinor: 100_000 },
  ]);
});

it('returns no items when every title is excluded', () => {
  const { kitchen } = PROJECT_TEMPLATES;
  const titles = kitchen.items.map((item) => item.title);

  expect(allocateTemplateBudgets(kitchen, 100, titles)).toEqual([]);
});
