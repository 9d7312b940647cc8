export { allocateAmount } from './allocateAmount';
export { formatAmount, formatAmountInput, formatVariance, MAX_AMOUNT_MINOR, parseAmount } from './amount';
export type { AmountResult, ParseErrorCode } from './amount';
export { getCurrencyExponent, isCurrencyCode, listCurrencies } from './currency';
export type { Currency } from './currency';
export * from './forecast';
export {
  calculateExpectedCost,
  calculateItemActual,
  calculateItemVariance,
  calculateLineTotal,
  hasItemActual,
  isOverBudget,
} from './itemCost';
export type { ItemActualFields, ItemCostFields, ItemKind } from './itemCost';
export type { DecimalSeparator, MoneyFormat } from './locale';
export * from './moneySummary';
export { parseDecimal } from './parseDecimal';
export type { DecimalErrorCode, DecimalOptions, DecimalResult } from './parseDecimal';
export type { RecordedPayment, DueMonth } from './paymentSchedule';
export { calculateItemProgress, getStatusAfterTick, toProgressPercent } from './progress';
export type { ChecklistEntryState, ItemStatus } from './progress';
export { formatQuantity, MAX_QUANTITY, parseQuantity, QUANTITY_DECIMAL_PLACES } from './quantity';
export type { QuantityResult } from './quantity';
export { calculateShoppingTotals } from './shopping';
export type { ShoppingTotals } from './shopping';
export * from './suppliers';
export { calculateProjectTotals, sumTotals } from './totals';
export type { BudgetItem, Totals } from './totals';
export * from './receipt';
export * from './payments';
export * from './calculators';
export * from './templates';
