import { allocateAmount } from '../allocateAmount';
import type { ItemKind } from '../itemCost';

type CostCategory =
  | 'appliances'
  | 'cabinets'
  | 'ceiling'
  | 'countertops'
  | 'design'
  | 'doorsAndWindows'
  | 'fixtures'
  | 'floor'
  | 'heating'
  | 'installation'
  | 'labour'
  | 'lighting'
  | 'other'
  | 'plumbing'
  | 'trim'
  | 'walls'
  | 'waterproofing';

export interface TemplateItem {
  kind: ItemKind;
  /** Unique within its template. */
  title: string;
  /** The part of the split in docs/planning.md that this share counts towards. */
  category: CostCategory;
  /** Integer thousandths of the total. A template's shares sum to 1,000. */
  sharePermille: number;
  checklist: readonly string[];
}

export interface ProjectTemplate {
  name: string;
  /** In working order. A material comes where it has to be ordered. */
  items: readonly TemplateItem[];
}

export interface BudgetedTemplateItem extends TemplateItem {
  budgetMinor: number;
}

/** Returns the items that are not in `excludedTitles`, with budgets that sum to `totalMinor` exactly. */
export function allocateTemplateBudgets(
  template: ProjectTemplate,
  totalMinor: number,
  excludedTitles: readonly string[] = [],
): BudgetedTemplateItem[] {
  const items = template.items.filter((item) => !excludedTitles.includes(item.title));
  if (items.length === 0) return [];
  const budgetsMinor = allocateAmount(
    totalMinor,
    items.map((item) => item.sharePermille),
  );
  return items.map((item, index) => ({ ...item, budgetMinor: budgetsMinor[index] ?? 0 }));
}
