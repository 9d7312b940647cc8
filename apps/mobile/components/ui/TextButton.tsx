import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type TextButtonProps = Omit<TouchableProps, 'children' | 'disabled'> & {
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
};

export function TextButton({
  label,
  color = 'accent',
  isDisabled,
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} style={[styles.button, style]} {...touchableProps}>
      <Text variant="section" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
});
