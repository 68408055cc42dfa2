import { COLORS } from './theme';

const TONES = ['teal', 'terracotta', 'amber', 'rose', 'error'];
const CONTAINERS = TONES.map((tone) => `${tone}Container`);

const TEXT_PAIRS = [
  ...['text', 'textMuted'].flatMap((color) =>
    ['background', 'surface', 'inputBackground', 'track', ...CONTAINERS].map((background) => [
      color,
      background,
    ]),
  ),
  ...TONES.flatMap((tone) =>
    ['background', 'surface', `${tone}Container`].map((background) => [tone, background]),
  ),
  ['onAccent', 'accent'],
  ['text', 'selectedSegment'],
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'])(
  'every %s text color has a contrast of 4.5 on its backgrounds',
  (scheme) => {
    const colors = COLORS[scheme];
    expect(
      TEXT_PAIRS.filter(
        ([color, background]) => calculateContrast(colors[color], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  },
);
