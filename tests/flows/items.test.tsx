import { fireEvent, screen } from '@testing-library/react-native';

import { listItems } from '@/db/itemRepository';

import {
  getControl,
  launchTestApp,
  pressControl,
  setSwitch,
  typeText,
  waitUntilIdle,
} from '../support/appDriver';
import { createSampleRecord, HEIGHT_ITEM, NITROGEN_ITEM } from '../support/fixtures';

const ITEM_WITH_VALUE = {
  items: [HEIGHT_ITEM],
  records: [createSampleRecord({ values: { Height: 20 } })],
};

async function openItems(options = {}) {
  const device = await launchTestApp(options);
  await pressControl('Settings', 'tab');
  await pressControl(/^Measurement items/);
  return { ...device, readItems: () => listItems(device.runtime.database) };
}

describe('measurement items', () => {
  it('adds an item with all its rules', async () => {
    const device = await openItems();
    await pressControl('Add item');
    await typeText('Name', 'N rate');
    await typeText('Unit', 'kg/ha');
    await pressControl('0', 'radio');
    await typeText('Minimum', '0');
    await typeText('Maximum', '300');
    await typeText('Default value', '40');
    await pressControl('Save');
    expect(await device.readItems()).toMatchObject([
      {
        name: 'N rate',
        unit: 'kg/ha',
        decimals: 0,
        min: 0,
        max: 300,
        defaultValue: 40,
        isActive: true,
      },
    ]);
  });

  it('opens a common item in the prefilled form without saving it', async () => {
    const device = await openItems();
    await pressControl('Plant height');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('cm');
    expect(await device.readItems()).toEqual([]);
  });

  it('gives the reason for refusing the name of a CSV column', async () => {
    await openItems();
    await pressControl('Add item');
    await typeText('Name', 'Notes');
    await pressControl('Save');
    expect(
      screen.getByText('The CSV export already has a column with this name'),
    ).toBeOnTheScreen();
  });

  it('says that a default applies to every folder', async () => {
    await openItems();
    await pressControl('Add item');
    expect(screen.getByText(/in every folder/)).toBeOnTheScreen();
  });

  it('locks the type of an item that has values, with the reason', async () => {
    await openItems(ITEM_WITH_VALUE);
    await pressControl(/^Edit Height/);
    expect(getControl('Date', 'radio')).toBeDisabled();
    expect(screen.getByText(/locked because 1 record has a value/)).toBeOnTheScreen();
  });

  it('says that a new unit does not convert saved values', async () => {
    await openItems(ITEM_WITH_VALUE);
    await pressControl(/^Edit Height/);
    await typeText('Unit', 'm');
    expect(screen.getByText(/not converted/)).toBeOnTheScreen();
  });

  it('asks before leaving a changed form', async () => {
    await openItems(ITEM_WITH_VALUE);
    await pressControl(/^Edit Height/);
    await typeText('Name', 'Canopy height');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes an item with its values after confirmation', async () => {
    const device = await openItems(ITEM_WITH_VALUE);
    await pressControl(/^Edit Height/);
    await pressControl('Delete item');
    expect(screen.getByText(/removes its value from 1 record/)).toBeOnTheScreen();
    await pressControl('Delete');
    expect(await device.queryRows('SELECT * FROM measurement_values')).toEqual([]);
  });

  it('switches an item off', async () => {
    const device = await openItems({ items: [HEIGHT_ITEM] });
    await setSwitch('Height active', false);
    expect(await device.readItems()).toMatchObject([{ isActive: false }]);
  });

  it('moves an item from the menu of its handle', async () => {
    const device = await openItems({ items: [HEIGHT_ITEM, NITROGEN_ITEM] });
    await pressControl('Reorder Height');
    await pressControl('Move down');
    expect(await device.readItems()).toMatchObject([{ name: 'N rate' }, { name: 'Height' }]);
  });

  it('moves an item by a screen reader action', async () => {
    const device = await openItems({ items: [HEIGHT_ITEM, NITROGEN_ITEM] });
    fireEvent(getControl('Reorder N rate'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await waitUntilIdle();
    expect(await device.readItems()).toMatchObject([{ name: 'N rate' }, { name: 'Height' }]);
  });
});
