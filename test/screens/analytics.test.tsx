import { enterText, launchWithPregnancy, pressButton, pressControl } from '../support/app';

async function launchWithSettings(settings, initialUrl) {
  const { services } = await launchWithPregnancy(initialUrl, { settings });
  return services.analytics;
}

async function writeEntry() {
  await pressButton('Write entry');
  await enterText('Your words', 'First kick');
  await pressButton('Save entry');
}

describe('usage data', () => {
  it('tracks nothing under the default settings', async () => {
    const analytics = await launchWithSettings({});
    await writeEntry();

    expect(analytics.events).toEqual([]);
  });

  it('tracks each screen and each new entry while it is on', async () => {
    const analytics = await launchWithSettings({ analyticsOn: true });
    await writeEntry();

    expect(analytics.events).toEqual([
      'screen_view',
      'screen_view',
      'entry_created',
      'screen_view',
    ]);
  });

  it('stops tracking when it is turned off', async () => {
    const analytics = await launchWithSettings({ analyticsOn: true }, '/settings');
    await pressControl('switch', 'Share usage data');
    await pressButton('Back');

    expect(analytics.events).toEqual(['screen_view']);
  });
});
