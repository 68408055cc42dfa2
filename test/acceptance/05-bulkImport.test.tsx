import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import { buildCaptureOptions, mockPickerSelection } from '../support/images';
import { listPhotoCounts } from '../support/importPhotos';

describe('Acceptance check 5: importing 5 photos from 3 days, one of them corrupt', () => {
  let context;
  beforeEach(async () => {
    const seedContext = await createPregnancyContext();
    await addEntry(seedContext, { date: '2026-12-05' });
    await mockPickerSelection(seedContext.services, [
      buildCaptureOptions('2026-11-05'),
      buildCaptureOptions('2026-12-05'),
      { ...buildCaptureOptions('2026-12-05'), bytes: 'Corrupt data' },
      buildCaptureOptions('2027-01-05'),
      buildCaptureOptions('2026-11-05'),
    ]);
    context = await launchApp(seedContext.services, '/journal');
    await pressButton('Import photos');
    await pressButton('Choose photos');
    await screen.findByText('Done');
  });

  it('creates or updates 3 entries', () => {
    expect(listPhotoCounts(context)).toEqual([
      ['2026-11-05', 2],
      ['2026-12-05', 1],
      ['2027-01-05', 1],
    ]);
  });

  it('reports the counts in the summary', () => {
    expect(
      screen.getByRole('heading', { name: "4 imported, 1 couldn't be loaded" }),
    ).toBeOnTheScreen();
  });
});
