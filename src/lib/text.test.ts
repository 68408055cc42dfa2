import { isolateText, normalizeDigits } from './text';

it.each([
  ['نور', '\u2068نور\u2069'],
  ['Pip', 'Pip'],
])('isolates only right-to-left text: %s', (text, expected) => {
  expect(isolateText(text)).toBe(expected);
});

it.each([
  ['٣٤٠٠', '3400'],
  ['۵۰٫۵', '50.5'],
  ['50,5', '50.5'],
])('reads %s as %s', (text, expected) => {
  expect(normalizeDigits(text)).toBe(expected);
});
