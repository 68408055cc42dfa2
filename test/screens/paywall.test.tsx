import { act, screen } from '@testing-library/react-native';

import { flushAsyncWork, launchApp, pressButton } from '../support/app';
import { createPregnancyContext } from '../support/builders';
import { TODAY } from '../support/clock';

const OFFLINE_MESSAGE = "You're offline, try again later";

async function openPaywall({ behavior = 'purchased', themeId = 'crafts', outcome } = {}) {
  const { services } = await createPregnancyContext({ outcome });
  services.billing.account.behavior = behavior;
  const { database } = await launchApp(services, `/paywall?themeId=${themeId}`);
  return { billing: services.billing, database };
}

describe('the offer', () => {
  it.each(['a baby hedgehog', 'a ball of yarn', 'a slider'])('previews %s', async (objectName) => {
    await openPaywall();

    expect(screen.getByText(`This week: ${objectName}`)).toBeOnTheScreen();
  });

  it.each([
    ['offline', OFFLINE_MESSAGE],
    ['unavailable', /Purchases are unavailable/],
  ])('explains a missing price when the store is %s', async (behavior, expectedMessage) => {
    await openPaywall({ behavior });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows the price after a retry', async () => {
    const { billing } = await openPaywall({ behavior: 'offline' });
    billing.account.behavior = 'purchased';
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Buy for $4.99' })).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it.each(['ended', 'paused'])('redirects to Settings for the outcome %s', async (type) => {
    await openPaywall({ outcome: { type, date: TODAY } });

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  it('selects the theme that opened the paywall', async () => {
    await openPaywall();
    await pressButton('Buy for $4.99');

    expect(screen.getByRole('radio', { name: 'Crafts' })).toBeChecked();
  });

  it('ignores an unknown theme in the link', async () => {
    await openPaywall({ themeId: 'dinosaurs' });
    await pressButton('Buy for $4.99');

    expect(screen.getByRole('radio', { name: 'Fruit' })).toBeChecked();
  });

  it('disables Buy and Restore while the purchase sheet is open', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'buy').mockReturnValue(new Promise(() => {}));
    await pressButton('Buy for $4.99');

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  it.each([
    ['cancelled', 'Canceled. You haven’t been charged.'],
    ['refused', /The store declined the purchase/],
    ['pending', /waiting for approval/],
    ['offline', OFFLINE_MESSAGE],
    ['unavailable', /Purchases are unavailable/],
  ])('leaves Pro locked and explains the result %s', async (behavior, expectedMessage) => {
    const { billing, database } = await openPaywall();
    billing.account.behavior = behavior;
    await pressButton('Buy for $4.99');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(database.getData().entitlement).toEqual({ proUnlocked: false, lastVerifiedAt: null });
  });

  it('selects the theme when a pending purchase is approved', async () => {
    const { billing } = await openPaywall({ behavior: 'pending' });
    await pressButton('Buy for $4.99');
    act(() => billing.approvePendingPurchase());
    await flushAsyncWork();

    expect(screen.getByRole('radio', { name: 'Crafts' })).toBeChecked();
    expect(screen.queryByText(/waiting for approval/)).toBeNull();
  });

  it('reports that Pro was already owned', async () => {
    const { billing } = await openPaywall();
    billing.account.ownsPro = true;
    await pressButton('Buy for $4.99');

    expect(screen.getByText(/You already own Pro/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it.each([
    [{ ownsPro: true }, 'Your purchase has been restored.'],
    [{ ownsPro: false }, /No purchase was found/],
    [{ behavior: 'offline' }, OFFLINE_MESSAGE],
  ])('reports the result for the store account %j', async (account, expectedMessage) => {
    const { billing } = await openPaywall();
    Object.assign(billing.account, account);
    await pressButton('Restore purchase');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
