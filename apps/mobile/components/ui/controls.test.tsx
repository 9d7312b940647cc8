import { render, screen, userEvent, within } from '@testing-library/react-native';
import { Button, Checkbox, ListRow, ProgressBar, TextField } from '.';

it('ignores a press on a busy button', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('renders the leading control of a row outside its button', async () => {
  const checkbox = <Checkbox label="Bought" isChecked={false} onChange={jest.fn()} />;

  await render(<ListRow title="Grout" leading={checkbox} onPress={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Bought' })).toBeVisible();
  expect(within(screen.getByRole('button', { name: 'Grout' })).queryByRole('checkbox')).toBeNull();
});

it('reveals a password on request', async () => {
  await render(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('does not round unfinished progress up to 100%', async () => {
  await render(<ProgressBar label="Progress" progress={0.999} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 99 });
});
