import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getSizeComparison } from '@/lib/content/sizeComparison';

import { launchApp, pressButton, pressControl } from '../support/app';
import { addEntry, addPregnancy, createPregnancyContext } from '../support/builders';

const DECEMBER_PHOTO = 'Photo from December 5, 2026';

async function launchGallery(pregnancyOptions) {
  const context = await createPregnancyContext(pregnancyOptions);
  await addEntry(context, { date: '2026-11-05', photoCount: 1 });
  await addEntry(context, { date: '2026-12-05', title: 'First scan', photoCount: 1 });
  await addEntry(context, { date: '2027-01-08', photoCount: 1 });
  await launchApp(context.services, '/gallery');
}

const getPhotoTiles = () => screen.getAllByRole('button', { name: /^Photo from/ });
const listPhotoLabels = () => getPhotoTiles().map((tile) => tile.props.accessibilityLabel);
const getImage = (element) => within(element).UNSAFE_getByType(Image);

describe('the gallery', () => {
  it('lists photos newest first', async () => {
    await launchGallery();
    expect(listPhotoLabels()).toEqual([
      'Photo from January 8, 2027',
      'Photo from December 5, 2026',
      'Photo from November 5, 2026',
    ]);
  });

  it('loads thumbnails only', async () => {
    await launchGallery();
    for (const tile of getPhotoTiles()) {
      expect(getImage(tile).props.source.uri).toContain('/thumbnails/');
    }
  });

  it('uses the filter selected in Journal', async () => {
    await launchGallery();
    await pressControl('tab', 'Journal');
    await pressControl('radio', 'T2');
    await pressControl('tab', 'Gallery');
    expect(listPhotoLabels()).toEqual(['Photo from January 8, 2027']);
  });

  it('names a filter that matches no photo', async () => {
    await launchGallery();
    await pressControl('radio', 'T3');
    expect(screen.getByText('No photos in the third trimester')).toBeOnTheScreen();
  });

  it('shows a placeholder for a file that cannot be loaded', async () => {
    await launchGallery();
    fireEvent(getImage(getPhotoTiles()[0]), 'error');
    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });

  it.each([
    [1, 0],
    [2, 1],
  ])('with photoCount %i has %i Compare buttons', async (photoCount, expectedCount) => {
    const context = await createPregnancyContext();
    await addEntry(context, { photoCount });
    await launchApp(context.services, '/gallery');
    expect(screen.queryAllByRole('button', { name: 'Compare' })).toHaveLength(expectedCount);
  });

  it.each([
    [{ type: 'expecting' }, true],
    [{ type: 'ended', date: '2027-01-09' }, false],
    [{ type: 'paused', date: '2027-01-09' }, false],
  ])('with outcome %j shows the size drawing: %p', async (outcome, expected) => {
    await launchGallery({ outcome });
    const sources = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source);
    expect(sources.includes(getSizeComparison('fruit', 14).illustration)).toBe(expected);
  });

  it('gives no week to photos from after the pregnancy ended', async () => {
    await launchGallery({ outcome: { type: 'ended', date: '2026-12-20' } });
    const headings = screen.getAllByRole('heading', { name: /^(Week|Since)/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Since then',
      'Week 9',
      'Week 5',
    ]);
  });
});

describe('the viewer', () => {
  it('shows the week and the date', async () => {
    await launchGallery();
    await pressButton(DECEMBER_PHOTO);
    expect(screen.getByText('Week 9')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Dec 5' })).toBeOnTheScreen();
  });

  it('pages through the filtered photos', async () => {
    await launchGallery();
    await pressControl('radio', 'T1');
    await pressButton(DECEMBER_PHOTO);
    await pressButton('Next photo');
    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('links to the entry', async () => {
    await launchGallery();
    await pressButton(DECEMBER_PHOTO);
    await pressButton('Open entry');
    expect(screen.getByRole('heading', { name: 'First scan' })).toBeOnTheScreen();
  });

  it('pages through one entry of an archived pregnancy', async () => {
    const context = await createPregnancyContext();
    await addEntry(context, { photoCount: 1 });
    const entry = await addEntry(context, { photoCount: 2 });
    await addPregnancy(context);
    await launchApp(context.services, `/entry/${entry.id}`);

    await pressButton('Open photo 2 of 2');
    await pressButton('Previous photo');

    expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
  });
});
