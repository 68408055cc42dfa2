import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressButton, pressControl } from '../support/app';
import { createPregnancyContext } from '../support/builders';
import { mockPickerSelection } from '../support/images';

describe('Acceptance check 4: the first entry, with 2 photos', () => {
  beforeEach(async () => {
    const { services } = await createPregnancyContext();
    await mockPickerSelection(services, [{}, {}]);
    await launchApp(services, '/journal');
  });

  async function writeEntry() {
    await pressButton('Write an entry');
    await enterText('Your words', 'First bump photos');
    await pressButton('Add photos');
    await pressButton('Save entry');
  }

  it('starts with "No entries yet"', () => {
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('lists the entry under the current week', async () => {
    await writeEntry();

    const texts = screen.getAllByText(/^(Week 1[45]|First bump photos)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Week 14',
      'First bump photos',
      'Week 15',
    ]);
  });

  it('shows 2 photos in the gallery', async () => {
    await writeEntry();
    await pressControl('tab', 'Gallery');

    expect(screen.getAllByRole('button', { name: 'Photo from January 9, 2027' })).toHaveLength(2);
  });
});
