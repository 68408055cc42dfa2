import {
  addEntry,
  addPregnancy,
  buildEntry,
  createFilledDraft,
  createPregnancyContext,
} from '../../../test/support/builders';
import { createPickedPhoto } from '../../../test/support/images';
import { putEntries, readPhoto } from '../../../test/support/storage';
import { deleteEntry } from '../journal/deleteEntry';
import { createDraft } from '../journal/draftRules';
import { addPhotoToDraft, discardDraft, saveDraft } from '../journal/drafts';
import { saveEntry } from '../journal/saveEntry';
import { deletePregnancy } from '../pregnancy/deletePregnancy';

let context;

beforeEach(async () => {
  context = await createPregnancyContext();
});

describe('a photo file that two records refer to', () => {
  let entry;
  let photo;

  beforeEach(async () => {
    entry = await addEntry(context, { photoCount: 1 });
    [photo] = entry.photos;
  });

  async function addSecondEntry(pregnancyId = context.pregnancyId) {
    const secondEntry = buildEntry({ pregnancyId, photos: [photo] });
    await putEntries(context, [secondEntry]);
    return secondEntry;
  }

  async function addSecondDraft() {
    const draft = await createFilledDraft(context, { addedPhotos: [photo] });
    await saveDraft(context, draft);
    return draft;
  }

  it('survives the deletion of one entry', async () => {
    await addSecondEntry();
    await deleteEntry(context, entry.id);
    expect(readPhoto(context, photo)).toBeDefined();
  });

  it('survives its removal from one entry', async () => {
    await addSecondEntry();
    await saveEntry(context, { ...createDraft(entry), removedPhotoIds: [photo.id] });
    expect(readPhoto(context, photo)).toBeDefined();
  });

  it('survives the deletion of one pregnancy', async () => {
    await addSecondEntry(await addPregnancy(context));
    await deletePregnancy(context, context.pregnancyId);
    expect(readPhoto(context, photo)).toBeDefined();
  });

  it('survives the deletion of the entry while a draft refers to it', async () => {
    await addSecondDraft();
    await deleteEntry(context, entry.id);
    expect(readPhoto(context, photo)).toBeDefined();
  });

  it('survives discarding the draft', async () => {
    await discardDraft(context, (await addSecondDraft()).entryId);
    expect(readPhoto(context, photo)).toBeDefined();
  });

  it('is deleted with the last reference', async () => {
    await deleteEntry(context, (await addSecondEntry()).id);
    await deleteEntry(context, entry.id);
    expect(readPhoto(context, photo)).toBeUndefined();
  });
});

describe('a draft snapshot from before a photo was added', () => {
  let snapshot;
  let photo;

  const addPhoto = async () =>
    addPhotoToDraft(context, snapshot, await createPickedPhoto(context.services), 'library');

  beforeEach(async () => {
    snapshot = await createFilledDraft(context);
    photo = await addPhoto();
  });

  it('keeps the photo when it is autosaved', async () => {
    await saveDraft(context, snapshot);
    expect(context.database.getData().drafts[0].addedPhotos).toEqual([photo]);
  });

  it('keeps the photo when another is added', async () => {
    const secondPhoto = await addPhoto();
    expect(context.database.getData().drafts[0].addedPhotos).toEqual([photo, secondPhoto]);
  });

  it('keeps the photo when it is saved as an entry', async () => {
    expect((await saveEntry(context, snapshot)).photos).toEqual([photo]);
  });
});
