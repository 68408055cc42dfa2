import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';

describe('Acceptance check 12: airplane mode', () => {
  let services;

  beforeEach(async () => {
    globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    const context = await createPregnancyContext();
    await addEntry(context, { title: 'First kick', photoCount: 2 });
    services = context.services;
    services.billing.account.behavior = 'offline';
  });

  it.each([
    ['/', 'a lemon'],
    ['/journal', 'First kick'],
    ['/gallery', '2 photos'],
    ['/editor', 'Save entry'],
    ['/import', 'Choose photos'],
    ['/keepsake?week=14', 'Share'],
    ['/compare', 'Share'],
    ['/book', 'Make my book'],
    ['/setup', 'Start my journal'],
    ['/pregnancies', 'Active'],
    ['/update-pregnancy', 'Pause updates'],
    ['/when-to-call', 'If in doubt, call'],
    ['/settings', 'Units'],
    ['/widgets', 'How to add one'],
    ['/backup', 'Create backup'],
    ['/restore', 'Choose backup file'],
  ])('%s opens without a network request', async (url, expectedText) => {
    await launchApp(services, url);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(globalThis.fetch).not.toHaveBeenCalled();
  });

  it('the paywall reports that the phone is offline', async () => {
    await launchApp(services, '/paywall');
    expect(await screen.findByText("You're offline, try again later")).toBeOnTheScreen();
  });

  it('a purchase reports a connection that is lost after the price has loaded', async () => {
    services.billing.account.behavior = 'purchased';
    await launchApp(services, '/paywall');
    services.billing.account.behavior = 'offline';
    await pressButton(/^Buy/);
    expect(screen.getByText("You're offline, try again later")).toBeOnTheScreen();
  });
});
