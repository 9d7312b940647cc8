import { screen } from '@testing-library/react-native';

import { createSignedInApp } from '../../test/appFixture';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

it('lists a new home', async () => {
  await renderApp(await createSignedInApp());

  await pressButton('Add home');
  await fillField('Name', 'Main house');
  await pressButton('Save');

  expect(await screen.findByText('Main house')).toBeOnTheScreen();
});
