import { screen } from '@testing-library/react-native';

import { launchApp, launchWithPregnancy, pressButton } from '../support/app';

it.each([
  '/unknown',
  '/entry/unknown',
  '/editor?entryId=unknown',
  '/pregnancies/unknown',
  '/setup?pregnancyId=unknown',
])('%s offers a way back to This Week', async (url) => {
  await launchWithPregnancy(url);
  await pressButton('Go back');
  expect(screen.getByText('a lemon')).toBeOnTheScreen();
});

it('offers a way back to This Week after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await launchWithPregnancy();
  services.device.createId = () => {
    throw new Error('Injected failure');
  };

  await pressButton('Write entry');
  await pressButton('Back to Plumlet');

  expect(screen.getByText('a lemon')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('returns from a link to Restore to Welcome on a fresh install', async () => {
  await launchApp(undefined, '/restore');
  await pressButton('Back');
  expect(screen).toHavePathname('/welcome');
});
