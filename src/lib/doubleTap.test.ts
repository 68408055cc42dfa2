import { isUnintendedTap } from './doubleTap';

const FIRST_TAP = { controlId: 'remove-1', x: 100, y: 100, timeMs: 0 };

it.each([
  ['on another control at the same position', { controlId: 'remove-2' }, true],
  ['on the same control', {}, false],
  ['at another position', { controlId: 'remove-2', x: 200 }, false],
  ['after a pause', { controlId: 'remove-2', timeMs: 500 }, false],
])('a second tap %s, %j, is unintended: %s', (_description, changes, expected) => {
  expect(isUnintendedTap({ ...FIRST_TAP, timeMs: 200, ...changes }, FIRST_TAP)).toBe(expected);
});
