import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { createPregnancyContext } from '../support/builders';
import { TODAY } from '../support/clock';

async function openSettings(pregnancyOptions) {
  const { services } = await createPregnancyContext(pregnancyOptions);
  await launchApp(services, '/settings');
  return services;
}

describe('Settings', () => {
  it.each([
    ['radio', 'Metric'],
    ['radio', 'Dark'],
    ['switch', 'Share usage data'],
    ['switch', 'App lock'],
  ])('keeps the %s "%s" checked after a restart', async (role, name) => {
    const services = await openSettings();
    await pressControl(role, name);
    await relaunchApp(services, '/settings');

    expect(screen.getByRole(role, { name })).toBeChecked();
  });

  it('applies the dark appearance at once', async () => {
    await openSettings();
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F4ECDD' });
  });

  it('applies the appearance to system views', async () => {
    const { device } = await openSettings();
    await pressControl('radio', 'Dark');

    expect(device.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('reports a change that could not be saved', async () => {
    const { keyValueStore } = await openSettings();
    jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressControl('radio', 'Metric');

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  it.each([
    ['Pregnancies', 'Pregnancies'],
    ['When to call your doctor or midwife', 'When to call'],
    ['Privacy statement', 'Usage data'],
    ['Where the facts come from', 'How this guide was written'],
  ])('opens the page behind the row "%s"', async (rowTitle, expectedHeading) => {
    await openSettings();
    await pressButton(rowTitle);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    await openSettings();

    expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
  });

  it.each(['ended', 'paused'])('shows no size and no offer for the outcome %s', async (type) => {
    await openSettings({ outcome: { type, date: TODAY } });

    expect(screen.queryByText(/Size theme|lemon|Plumlet Pro|purchase/)).toBeNull();
  });
});
