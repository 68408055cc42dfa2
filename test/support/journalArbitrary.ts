import * as fc from 'fast-check';

// The signatures of a data descriptor, a local header and an end record.
const ZIP_SIGNATURES = Buffer.from('504b0708504b0304504b0506', 'hex');

const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((value) => value.slice(0, 10));
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constant('\ud83d \r\n\ufeff'));
const measurement = fc.option(fc.double({ min: 0.1, max: 9000, noNaN: true }));

const settings = fc.record({
  units: fc.constantFrom('imperial', 'metric'),
  themeId: fc.constantFrom('fruit', 'animals', 'crafts', 'fastfood'),
  appearance: fc.constantFrom('system', 'light', 'dark'),
  remindersOn: fc.boolean(),
  reminderTime: timestamp.map((value) => value.slice(11, 16)),
  discreetReminders: fc.boolean(),
  reminderOfferDismissed: fc.boolean(),
  analyticsOn: fc.boolean(),
  disclaimerAccepted: fc.constant(true),
});

const photo = fc.record({
  takenAt: timestamp.map((value) => value.slice(0, 19)),
  width: fc.integer({ min: 1, max: 4096 }),
  height: fc.integer({ min: 1, max: 4096 }),
  source: fc.constantFrom('camera', 'library', 'import'),
  contentHash: fc.string(),
  bytes: fc.uint8Array().map((bytes) => Buffer.concat([bytes, ZIP_SIGNATURES, bytes])),
});

const entry = fc.record({
  date,
  title: text,
  body: text,
  photos: fc.array(photo, { maxLength: 3 }),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const pregnancy = fc.record({
  label: text,
  babyName: text,
  dateType: fc.constantFrom('due', 'conception', 'lmp', 'ivf', 'scan'),
  enteredDate: date,
  lmpDate: date,
  outcome: fc.oneof(
    fc.constant({ type: 'expecting' }),
    fc.record({
      type: fc.constant('born'),
      date,
      name: text,
      weightG: measurement,
      lengthCm: measurement,
    }),
    fc.record({ type: fc.constantFrom('ended', 'paused'), date }),
  ),
  createdAt: timestamp,
  updatedAt: timestamp,
  entries: fc.array(entry, { maxLength: 5 }),
});

function assembleJournal([generatedPregnancies, activeIndex, generatedSettings]) {
  let idCount = 0;
  const createId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;

  const pregnancies = generatedPregnancies.map((fields) => ({ ...fields, id: createId() }));
  const entries = pregnancies.flatMap(({ id: pregnancyId, entries: generatedEntries }) =>
    generatedEntries.map((fields) => ({
      ...fields,
      id: createId(),
      pregnancyId,
      photos: fields.photos.map((photoFields) => ({
        ...photoFields,
        id: createId(),
        fileName: `${fields.date}_${createId()}.jpg`,
      })),
    })),
  );
  const activePregnancyId = pregnancies[activeIndex]?.id ?? null;
  return {
    pregnancyList: { pregnancies, activePregnancyId, pendingDeletionIds: [] },
    settings: generatedSettings,
    entries,
    photoFiles: entries.flatMap(({ photos }) => photos),
  };
}

/** Any valid journal. The schemas strip the extra `entries` and `bytes` fields on writing. */
export const journalArbitrary = fc
  .tuple(fc.array(pregnancy, { maxLength: 3 }), fc.nat(3), settings)
  .map(assembleJournal);
