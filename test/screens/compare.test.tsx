import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import { TODAY } from '../support/clock';
import { exportWithButton, getPreviewDescription, readImageSize } from '../support/keepsakes';

// Weeks 8, 12 and 14.
const PHOTO_DATES = ['2026-11-26', '2026-12-24', TODAY];

async function openComparison({ dates = PHOTO_DATES, outcome } = {}) {
  const context = await createPregnancyContext({ outcome });
  for (const date of dates) await addEntry(context, { date, photoCount: 1 });
  await launchApp(context.services, '/compare');
  return context.services;
}

describe('the bump comparison', () => {
  it('has an empty state with one photo', async () => {
    await openComparison({ dates: [TODAY] });
    expect(screen.getByText('It takes two photos')).toBeOnTheScreen();
  });

  it('starts with the first and the last photo', async () => {
    await openComparison();
    expect(getPreviewDescription()).toContain('Week 8, a blueberry, Jan 9, 2027, Week 14, a lemon');
  });

  it('replaces one photo', async () => {
    await openComparison();
    await pressButton('Change the left photo, Week 8');
    await pressControl('checkbox', /Week 12$/);

    expect(getPreviewDescription()).toContain('Week 12, a fig, Jan 9, 2027, Week 14, a lemon');
  });

  it('keeps the earlier photo on the left', async () => {
    await openComparison();
    await pressButton('Change the right photo, Week 14');
    await pressControl('checkbox', /Week 12$/);
    await pressButton('Change the left photo, Week 8');
    await pressControl('checkbox', /Week 14$/);

    expect(
      screen.getByRole('button', { name: 'Change the left photo, Week 12' }),
    ).toBeOnTheScreen();
  });

  it('does not allow one photo on both sides', async () => {
    await openComparison();
    await pressButton('Change the left photo, Week 8');

    expect(screen.getByRole('checkbox', { name: /Week 14$/ })).toBeDisabled();
  });

  it('shares a post of 1080x1350 pixels', async () => {
    const services = await openComparison();
    await exportWithButton('Share');

    const [uri] = services.sharing.shareFile.mock.lastCall;
    expect(await readImageSize(services, uri)).toEqual({ width: 1080, height: 1350 });
  });

  it.each(['ended', 'paused'])('shows no size with the outcome %s', async (type) => {
    await openComparison({ outcome: { type, date: TODAY } });
    expect(getPreviewDescription()).toBe(
      'Preview: Side by side, Pip · 6 weeks apart, Nov 26, 2026, Week 8, Jan 9, 2027, Week 14',
    );
  });
});
