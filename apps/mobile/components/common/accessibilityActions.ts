import type { ViewProps } from 'react-native';

import type { MenuOption } from '../ui';

/** Returns the props that offer a menu's options to a screen reader as actions on one element. */
export function buildAccessibilityActionProps(
  options: readonly MenuOption[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: options.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      options.find(({ label }) => label === nativeEvent.actionName)?.onPress();
    },
  };
}
