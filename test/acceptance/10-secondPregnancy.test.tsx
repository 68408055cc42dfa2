import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, relaunchApp, selectDate } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';

describe('Acceptance check 10: adding a second pregnancy', () => {
  beforeEach(async () => {
    const context = await createPregnancyContext();
    await addEntry(context, { title: 'First kick', body: 'Right under the ribs.', photoCount: 1 });
    await launchApp(context.services, '/pregnancies');
    await pressButton('Add a pregnancy');
    await selectDate('Your due date', { monthOffset: 1, day: 18 });
    await pressButton('Start my journal');
    await pressButton('Archive and start');
    await relaunchApp(context.services, '/pregnancies');
  });

  it('archives the first', () => {
    expect(
      screen
        .getAllByText(/^(Pip|2027 pregnancy|Active|Archived)$/)
        .map((text) => text.props.children),
    ).toEqual(['2027 pregnancy', 'Active', 'Pip', 'Archived']);
  });

  it('opens the first journal without any way to add to it', async () => {
    await pressButton('Open journal');

    expect(screen.getByText('First kick')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Add entry|Add a memory|Import photos/ }),
    ).toBeNull();
  });

  it('opens its entries and photos without Edit', async () => {
    await pressButton('Open journal');
    await pressButton(/First kick/);

    expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});
