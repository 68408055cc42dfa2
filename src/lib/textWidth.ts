import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

/** Widths are in em. The first matching pattern applies. */
export type CharacterWidths = [pattern: RegExp, width: number][];

/** The width of an emoji, for a character that matches no pattern. */
const FALLBACK_WIDTH = 1.3;

/** Returns a function that estimates the width of a text in em. */
export function createWidthEstimator(characterWidths: CharacterWidths): (text: string) => number {
  const getCharacterWidth = memoize((character: string): number => {
    const match = characterWidths.find(([pattern]) => pattern.test(character));
    return match?.[1] ?? FALLBACK_WIDTH;
  });
  return (text) => sumBy([...text], getCharacterWidth);
}
