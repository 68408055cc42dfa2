import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '../support/app';
import { addEntry, addPregnancy, buildBirth, createPregnancyContext } from '../support/builders';
import { TODAY } from '../support/clock';
import { getPreviewDescription } from '../support/keepsakes';

async function openBuilder(query, { photoCount, ...pregnancyOptions } = {}) {
  const context = await createPregnancyContext(pregnancyOptions);
  await addEntry(context, { photoCount });
  await launchApp(context.services, `/keepsake?${query}`);
}

const countSelectedPhotos = () => screen.queryAllByRole('checkbox', { checked: true }).length;

describe('the scope', () => {
  it.each(['week=41', 'birth=true', 'week=14&pregnancyId=unknown'])(
    'is not found for %s',
    async (query) => {
      await openBuilder(query);
      expect(screen.getByText('This page isn’t here')).toBeOnTheScreen();
    },
  );

  it.each([
    ['Week 12', '12 weeks'],
    ['Trimester 1', 'First trimester'],
  ])('changes to %s', async (optionName, expectedTitle) => {
    await openBuilder('week=14');
    await pressButton('Week 14');
    await pressControl('radio', optionName);

    expect(getPreviewDescription()).toContain(expectedTitle);
  });

  it('can belong to an archived pregnancy', async () => {
    const context = await createPregnancyContext();
    await addPregnancy(context, { babyName: 'Bean' });
    await launchApp(context.services, `/keepsake?week=12&pregnancyId=${context.pregnancyId}`);

    expect(getPreviewDescription()).toContain('12 weeks, of growing Pip');
  });
});

describe('the photos', () => {
  it('come only from the scope', async () => {
    await openBuilder('week=13', { photoCount: 1 });
    expect(screen.getByText('No photos in week 13')).toBeOnTheScreen();
  });

  it('can be deselected', async () => {
    await openBuilder('week=14', { photoCount: 2 });
    await pressControl('checkbox', 'Photo 1 of 2, Week 14');

    expect(countSelectedPhotos()).toBe(1);
  });

  it('are limited to four', async () => {
    await openBuilder('week=14', { photoCount: 5 });
    await pressButton('Choose photos');

    expect(screen.getByRole('checkbox', { checked: false })).toBeDisabled();
  });

  it('can be replaced in the grid', async () => {
    await openBuilder('week=14', { photoCount: 5 });
    await pressButton('Choose photos');
    await pressButton('Clear');
    await pressControl('checkbox', 'Photo 3 of 5, Week 14');
    await pressButton('Done');

    expect(countSelectedPhotos()).toBe(1);
  });

  it('return to the default selection in another scope', async () => {
    await openBuilder('week=14', { photoCount: 2 });
    await pressControl('checkbox', 'Photo 1 of 2, Week 14');
    await pressButton('Week 14');
    await pressControl('radio', 'Trimester 2');

    expect(countSelectedPhotos()).toBe(2);
  });
});

describe('after the birth', () => {
  const options = {
    lmpDate: '2026-05-01',
    outcome: buildBirth({ name: 'Pippa', weightG: 3350, lengthCm: 50.5 }),
  };

  it('This Week leads to the announcement', async () => {
    await launchApp((await createPregnancyContext(options)).services);
    await pressButton('Make a birth announcement');

    expect(getPreviewDescription()).toBe(
      'Preview: Welcome to the world, Pippa, born on, January 9, 2027, 19.9 in · 7 lb 6.2 oz',
    );
  });

  it('the third trimester ends with the week of the birth', async () => {
    await openBuilder('trimester=3', options);
    expect(getPreviewDescription()).toContain('week 28 to week 36');
  });
});

describe.each(['ended', 'paused'])('with the outcome %s', (type) => {
  beforeEach(() => openBuilder('week=14', { outcome: { type, date: TODAY } }));

  it('shows dates in place of the size', () => {
    expect(getPreviewDescription()).toBe('Preview: Week 14, Pip, Jan 7 – Jan 13, 2027');
  });

  it('offers no future week or trimester', async () => {
    await pressButton('Week 14');
    expect(screen.queryByRole('radio', { name: /Week 15|Trimester 3/ })).toBeNull();
  });
});
