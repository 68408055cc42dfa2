import { screen } from '@testing-library/react-native';

import { launchWithPregnancy, pressButton, pressControl } from '../support/app';

describe('Acceptance check 3: switching the units to metric', () => {
  it.each([
    { measurement: 'length', imperialText: '3.3 in', metricText: '8.4 cm' },
    { measurement: 'weight', imperialText: '1.5 oz', metricText: '43 g' },
  ])(
    'converts the $measurement from $imperialText to $metricText',
    async ({ imperialText, metricText }) => {
      await launchWithPregnancy();
      expect(screen.getByText(imperialText)).toBeOnTheScreen();

      await pressButton('Settings');
      await pressControl('radio', 'Metric');
      await pressButton('Back');

      expect(screen.getByText(metricText)).toBeOnTheScreen();
    },
  );
});
