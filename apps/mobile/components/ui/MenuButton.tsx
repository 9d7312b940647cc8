import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';
import { type MenuOptions, useMenu } from './overlay/hooks';

type MenuButtonProps = MenuOptions & Partial<Pick<IconButtonProps, 'icon' | 'label' | 'variant' | 'color'>>;

export function MenuButton({ title, options, ...buttonProps }: MenuButtonProps): ReactElement {
  const showMenu = useMenu();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More actions"
      onPress={() => showMenu({ title, options })}
      {...buttonProps}
    />
  );
}
