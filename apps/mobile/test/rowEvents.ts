import { act, fireEvent } from '@testing-library/react-native';

type RowElement = Parameters<typeof fireEvent>[0];

export async function runAccessibilityAction(row: RowElement, actionName: string): Promise<void> {
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

/**
 * Gestures need layout, which Jest lacks, so screen tests report a gesture's outcome and the end-to-end
 * tests use real touches. `fireEvent` cannot do it: it treats a gesture detector as a disabled responder.
 */
async function callGestureCallback(row: RowElement, propName: string, argument: unknown): Promise<void> {
  let fiber = row.unstable_fiber;
  while (fiber && !fiber.memoizedProps?.[propName]) fiber = fiber.return;
  if (!fiber) throw new Error(`No ancestor of the row has the prop ${propName}`);
  const callback = fiber.memoizedProps[propName];
  await act(() => callback(argument));
}

export function dropRow(row: RowElement, drop: { from: number; to: number }): Promise<void> {
  return callGestureCallback(row, 'onDragEnd', drop);
}

export function swipeRow(row: RowElement, direction: 'left' | 'right'): Promise<void> {
  return callGestureCallback(row, 'onSwipeableWillOpen', direction);
}
