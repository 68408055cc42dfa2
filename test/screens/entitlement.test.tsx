import { screen } from '@testing-library/react-native';

import { buyPro } from '@/lib/billing/purchase';

import { launchApp, setAppState } from '../support/app';
import { createPregnancyContext } from '../support/builders';

describe('the entitlement check', () => {
  let services;

  beforeEach(async () => {
    const context = await createPregnancyContext();
    await buyPro(context, 'animals');
    services = context.services;
  });

  it('reverts to fruit at launch after a refund', async () => {
    services.billing.account.ownsPro = false;
    await launchApp(services);

    expect(screen.getByText('a lemon')).toBeOnTheScreen();
  });

  it('reverts to fruit on foreground after a refund', async () => {
    await launchApp(services);
    await setAppState('background');
    services.billing.account.ownsPro = false;
    await setAppState('active');

    expect(screen.getByText('a lemon')).toBeOnTheScreen();
  });

  it('keeps the Pro theme while offline', async () => {
    services.billing.account.behavior = 'offline';
    await launchApp(services);

    expect(screen.getByText('a baby hedgehog')).toBeOnTheScreen();
  });

  it('does not delay the launch when the store never answers', async () => {
    services.billing.getEntitlement = () => new Promise(() => {});
    await launchApp(services);

    expect(screen.getByText('a baby hedgehog')).toBeOnTheScreen();
  });
});
