import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { createPregnancyContext } from '../support/builders';

describe('Acceptance check 9: buying and restoring the animals theme', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await createPregnancyContext());
    await launchApp(services);
    await pressButton('Settings');
    await pressControl('radio', 'Animals, needs Pro');
  });

  it('opens the paywall for a free user', () => {
    expect(screen.getByRole('button', { name: 'Buy for $4.99' })).toBeOnTheScreen();
  });

  it('shows the animal comparison after the purchase', async () => {
    await pressButton('Buy for $4.99');
    await pressButton('Done');
    await pressButton('Back');

    expect(screen.getByText('a baby hedgehog')).toBeOnTheScreen();
  });

  it('unlocks the theme again through Restore after a reinstall', async () => {
    await pressButton('Buy for $4.99');
    // Without an answer at launch, only Restore can unlock Pro.
    const billing = { ...services.billing, getEntitlement: async () => 'unknown' };
    await relaunchApp({ ...(await createPregnancyContext()).services, billing });

    await pressButton('Settings');
    await pressButton('Restore purchase');
    await pressControl('radio', 'Animals');
    await pressButton('Back');

    expect(screen.getByText('a baby hedgehog')).toBeOnTheScreen();
  });
});
