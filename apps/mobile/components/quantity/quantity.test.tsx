import { screen } from '@testing-library/react-native';

import { createKitchenApp } from '../../test/appFixture';
import { renderNewItemForm } from '../../test/itemForm';
import {
  fillField,
  fillFields,
  finishAnimations,
  pressButton,
  pressRadio,
  renderApp,
} from '../../test/renderApp';

async function openCalculator(itemTexts, locale = 'en-US') {
  const app = await renderNewItemForm({ kind: 'material', locale });
  await fillFields(itemTexts);
  await pressButton('Work out quantity');
  return app;
}

describe('Work out quantity', () => {
  const ROOM_TEXTS = { 'Length in feet': '12', 'Width in feet': '20', 'Wall height in feet': '8' };

  it('saves 3 gallons for a 12 × 20 × 8 ft room', async () => {
    const app = await openCalculator({ Title: 'Wall paint' });
    await fillFields({ ...ROOM_TEXTS, 'Doors, windows (ft²)': '42' });

    await pressButton('Use 3 gallons');
    await pressButton('Save');

    expect(app.listItems()).toMatchObject([{ quantity: 3, unit: 'gallons' }]);
  });

  it('fills in 12 rolls from metric measurements in a metric locale', async () => {
    await openCalculator({ Title: 'Tapete' }, 'de-DE');
    await pressRadio('Wallpaper');
    await pressRadio('Walls');
    await fillFields({
      'Total wall length (m)': '18,9',
      'Wall height (m)': '2,76',
      'Roll width (mm)': '535',
      'Trim per strip (mm)': '150',
    });

    await pressButton('Use 12 rolls');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('rolls');
  });

  it('updates the working as the waste is edited', async () => {
    await openCalculator({ Title: 'Floor tile' });
    await pressRadio('Area');
    await fillField('Area (ft²)', '200');
    expect(screen.getByText('220 ft² ÷ 20 ft² = 11')).toBeOnTheScreen();

    await fillField('Waste (%)', '15');

    expect(screen.getByText('230 ft² ÷ 20 ft² = 11.5, rounded up to 12')).toBeOnTheScreen();
  });

  it('adds the inches to the feet', async () => {
    await openCalculator({ Title: 'Laminate' });

    await fillFields({ 'Length in feet': '6', 'Length, extra inches': '8', 'Width in feet': '15' });

    expect(screen.getByText('6 ft 8 in × 15 ft = 100 ft²')).toBeOnTheScreen();
  });

  it('keeps separate values for each unit system', async () => {
    await openCalculator({});
    await fillField('Length in feet', '12');

    await pressRadio('Metric');
    expect(screen.getByLabelText('Length (m)')).toHaveDisplayValue('');
    await pressRadio('Imperial');

    expect(screen.getByLabelText('Length in feet')).toHaveDisplayValue('12');
  });

  it('falls back to Room when the next calculator lacks the mode', async () => {
    await openCalculator({});
    await pressRadio('Area');

    await pressRadio('Wallpaper');

    expect(screen.getByRole('radio', { name: 'Room' })).toBeChecked();
  });

  it('names the range of an invalid measurement', async () => {
    await openCalculator({});
    await fillFields({ ...ROOM_TEXTS, 'A gallon covers (ft²)': '0' });

    await pressButton('Use quantity');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 20 to 2000 ft².');
  });

  it('explains openings that exceed the walls', async () => {
    await openCalculator({});

    await fillFields({ ...ROOM_TEXTS, 'Doors, windows (ft²)': '600' });

    expect(screen.getByText(/must add up to less than the walls/)).toBeOnTheScreen();
  });

  it('asks for a check of a unit price typed for another unit', async () => {
    await openCalculator({ Title: 'Tile', 'Unit price': '3.50', Unit: 'ft²' });
    await fillFields({ 'Length in feet': '10', 'Width in feet': '20' });

    await pressButton('Use 11 boxes');
    await finishAnimations();

    expect(screen.getByText('Check that the unit price is for one box.')).toBeOnTheScreen();
  });

  it('asks before discarding measurements', async () => {
    await openCalculator({});
    await fillField('Length in feet', '12');

    await pressButton('Dismiss');

    expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('unit', () => {
  const TILE = { kind: 'material', title: 'Tile', quantity: 11, unit: 'boxes', unitPriceMinor: 2550 };

  it('shows in Item detail', async () => {
    const app = await createKitchenApp();

    await renderApp(app, `/items/${await app.addItem(TILE)}`);

    expect(await screen.findByText('11 boxes × $25.50')).toBeOnTheScreen();
  });

  it('shows in Shopping', async () => {
    const app = await createKitchenApp();
    await app.addItem(TILE);

    await renderApp(app, '/shopping');

    expect(await screen.findByText('11 boxes × $25.50')).toBeOnTheScreen();
  });

  it('is in the shared shopping list', async () => {
    const app = await createKitchenApp();
    await app.addItem(TILE);
    await renderApp(app, '/shopping');

    await pressButton(/^Share/);

    expect(app.device.sharedTexts[0]).toContain('• Tile · 11 boxes × $25.50');
  });

  it('is rejected past 20 characters', async () => {
    await renderNewItemForm({ kind: 'material' });
    await fillFields({ Title: 'Tile', Unit: 'x'.repeat(21) });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 20 characters or fewer.');
  });

  it('is not saved on a task', async () => {
    const app = await renderNewItemForm({ kind: 'material' });
    await fillFields({ Title: 'Tiling', Unit: 'boxes' });

    await pressRadio('Task');
    await pressButton('Save');

    expect(app.listItems()).toMatchObject([{ kind: 'task', unit: '' }]);
  });
});
