import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchApp, pressButton } from '../support/app';
import { createPregnancyContext } from '../support/builders';
import { TODAY } from '../support/clock';

async function openWidgetsScreen({ outcome, requestPin } = {}) {
  const { services } = await createPregnancyContext({ outcome });
  services.widgets.requestPin = requestPin;
  await launchApp(services, '/settings');
  await pressButton('Home screen widgets');
}

describe('Widgets screen', () => {
  it.each(['small', 'medium'])('previews the %s widget with this week', async (family) => {
    await openWidgetsScreen();
    const preview = screen.getByRole('img', { name: new RegExp(`${family} widget`) });
    expect(preview).toHaveTextContent(/^Week 14a lemon/);
  });

  it('previews no size after the pregnancy has ended', async () => {
    await openWidgetsScreen({ outcome: { type: 'ended', date: TODAY } });
    expect(screen.getByRole('img', { name: /medium widget/ })).toHaveTextContent(
      'PlumletTap to open',
    );
  });

  it('gives the steps of this platform', async () => {
    await openWidgetsScreen();
    const expectedStep = Platform.select({
      ios: 'Find Plumlet, swipe to a size and tap Add Widget.',
      android: 'Tap Widgets and find Plumlet.',
    });
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('asks the launcher to add the chosen widget', async () => {
    const requestPin = jest.fn(async () => true);
    await openWidgetsScreen({ requestPin });
    await pressButton('Add the medium widget');
    expect(requestPin).toHaveBeenCalledWith('medium');
  });

  it('points to the steps when the launcher cannot add a widget', async () => {
    await openWidgetsScreen({ requestPin: async () => false });
    await pressButton('Add the small widget');
    expect(screen.getByText(/Follow the three steps instead/)).toBeOnTheScreen();
  });
});
