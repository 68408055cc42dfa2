const PHOTOS = {
  earlyBump: require('../samples/photo-01.jpg') as number,
  midBump: require('../samples/photo-02.jpg') as number,
  lateBump: require('../samples/photo-03.jpg') as number,
  finalBump: require('../samples/photo-04.jpg') as number,
  scan: require('../samples/photo-05.jpg') as number,
  nursery: require('../samples/photo-06.jpg') as number,
  clothes: require('../samples/photo-07.jpg') as number,
  beach: require('../samples/photo-08.jpg') as number,
  cake: require('../samples/photo-09.jpg') as number,
  picnic: require('../samples/photo-10.jpg') as number,
};

export interface SampleEntry {
  gestationalDay: number;
  title: string;
  body: string;
  photoAssets: number[];
}

export const SAMPLE_ENTRIES: SampleEntry[] = [
  {
    gestationalDay: 33,
    title: 'Two lines',
    body: 'I checked three times, then sat on the edge of the bath and laughed.',
    photoAssets: [],
  },
  {
    gestationalDay: 58,
    title: 'Our secret',
    body: 'Nothing to see yet. Living on crackers and ginger tea.',
    photoAssets: [PHOTOS.earlyBump],
  },
  {
    gestationalDay: 88,
    title: 'We saw you wave',
    body: 'You would not hold still for the scan. We both cried a little.',
    photoAssets: [PHOTOS.scan],
  },
  {
    gestationalDay: 99,
    title: 'The jeans have retired',
    body: 'Stretchy everything from here on. We celebrated with a picnic.',
    photoAssets: [PHOTOS.midBump, PHOTOS.picnic],
  },
  {
    gestationalDay: 142,
    title: 'Halfway',
    body: 'First real kick, right as the sun went down. Then we came home and started on your room.',
    photoAssets: [PHOTOS.beach, PHOTOS.nursery],
  },
  {
    gestationalDay: 205,
    title: 'So much cake',
    body: 'Everyone who already loves you, in one kitchen.',
    photoAssets: [PHOTOS.lateBump, PHOTOS.cake, PHOTOS.clothes],
  },
  {
    gestationalDay: 262,
    title: 'Bag by the door',
    body: 'Ready when you are.',
    photoAssets: [PHOTOS.finalBump],
  },
  {
    gestationalDay: 274,
    title: 'Home',
    body: 'You slept the whole way. We drove very, very slowly.',
    photoAssets: [],
  },
];

export const LONG_TEXT_ENTRIES: SampleEntry[] = [
  {
    gestationalDay: 98,
    title: 'はじめての胎動 🥹 أول حركة · Первое шевеление · पहली हलचल',
    body: '今日、はじめてあなたが動くのを感じました。🍋✨ شعرت بك تتحرك اليوم. Café, crème brûlée, Łódź.',
    photoAssets: [],
  },
  {
    gestationalDay: 99,
    title: 'A title that goes on for the whole eighty characters that the editor will accept',
    body: 'There is so much to tell you about these weeks. '.repeat(110).slice(0, 5000),
    photoAssets: Object.values(PHOTOS),
  },
];
