import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';

describe('Acceptance check 6: the T2 filter', () => {
  it('lists only the entries of weeks 14 to 27', async () => {
    const context = await createPregnancyContext();
    await addEntry(context, { date: '2027-01-06', title: 'At 13w 6d' });
    await addEntry(context, { date: '2027-01-07', title: 'At 14w 0d' });
    await addEntry(context, { date: '2027-04-14', title: 'At 27w 6d' });
    await addEntry(context, { date: '2027-04-15', title: 'At 28w 0d' });
    await launchApp(context.services, '/journal');

    await pressControl('radio', 'T2');

    expect(screen.getAllByText(/^At \d/).map((title) => title.props.children)).toEqual([
      'At 14w 0d',
      'At 27w 6d',
    ]);
  });
});
