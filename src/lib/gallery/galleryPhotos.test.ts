import { buildBirth, buildEntry, buildView } from '../../../test/support/builders';
import { buildGalleryCells, listGalleryPhotos } from './galleryPhotos';

function buildPhotoEntry(id, date, takenAt = `${date}T12:00:00`) {
  return buildEntry({ date, photos: [{ id, takenAt }] });
}

function listCellKeys(entries, view = buildView()) {
  return buildGalleryCells(view, listGalleryPhotos(entries)).map(({ key }) => key);
}

it('lists the newest week first, with one week cell for each week that has photos', () => {
  const entries = [
    buildEntry({ date: '2026-12-01' }),
    buildPhotoEntry('a', '2027-01-06'),
    buildPhotoEntry('b', '2027-01-07'),
    buildPhotoEntry('c', '2027-01-08'),
  ];
  expect(listCellKeys(entries)).toEqual(['week:14', 'c', 'b', 'week:13', 'a']);
});

it('orders the photos of one day by capture time', () => {
  const entries = [
    buildPhotoEntry('morning', '2027-01-07', '2027-01-07T08:00:00'),
    buildPhotoEntry('evening', '2027-01-07', '2027-01-07T20:00:00'),
  ];
  expect(listCellKeys(entries)).toEqual(['week:14', 'evening', 'morning']);
});

it('lists a photo under the date of its entry', () => {
  const entries = [buildPhotoEntry('a', '2027-01-07', '2020-05-01T12:00:00')];
  expect(listCellKeys(entries)).toEqual(['week:14', 'a']);
});

it('assigns no week from the day of birth', () => {
  const view = buildView({ outcome: buildBirth({ date: '2027-07-01' }) });
  const entries = [buildPhotoEntry('a', '2027-06-30'), buildPhotoEntry('b', '2027-07-01')];
  expect(listCellKeys(entries, view)).toEqual(['week:null', 'b', 'week:38', 'a']);
});
