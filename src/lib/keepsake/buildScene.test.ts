import { buildBirth, buildView } from '../../../test/support/builders';
import { buildScene } from './buildScene';
import { buildComparisonContent } from './comparisonContent';
import { buildKeepsakeContent } from './content';
import { FORMAT_IDS } from './formats';
import { expandBox, getBounds, hasOverlap } from './scene/geometry';
import { TEMPLATE_IDS } from './templates';

const BABY_NAMES = [
  'Pip',
  'Our Very Small And Very Loved Plumlet 小梅',
  '梅'.repeat(40),
  'عبد الرحمن بن محمد 🍼',
];
const SCOPES = [
  { type: 'week', week: 1 },
  { type: 'week', week: 30 },
  { type: 'trimester', trimester: 1 },
  { type: 'trimester', trimester: 3 },
  { type: 'birth', birth: buildBirth({ weightG: 3350, lengthCm: 50.5 }) },
];
const PAIR = [
  { date: '2026-10-08', week: 1 },
  { date: '2027-04-29', week: 30 },
];
// Distinguishes the drawings of the content from the decorations.
const CONTENT_ILLUSTRATION = -1;

function listContents() {
  return BABY_NAMES.flatMap((babyName) => {
    // This theme has the longest object names.
    const context = { view: buildView({ babyName }), themeId: 'fastfood', units: 'imperial' };
    const keepsakes = SCOPES.flatMap((scope) =>
      [0, 1, 2, 3, 4].map((photoCount) => [buildKeepsakeContent(context, scope), photoCount]),
    );
    return [...keepsakes, [buildComparisonContent(context, PAIR), 2]];
  });
}

function buildScenes(templateId, formatId) {
  return listContents().map(([content, photoCount]) => {
    const figures = content.figures.map((figure) => ({
      ...figure,
      illustrations: figure.illustrations.map(() => CONTENT_ILLUSTRATION),
    }));
    const photos = Array.from({ length: photoCount }, (_, id) => ({ id }));
    return {
      photoCount,
      ...buildScene({ content: { ...content, figures }, photos, templateId, formatId }),
    };
  });
}

/** Names each line of text for which `isInvalid(line, scene)` is true. */
function findInvalidLines(scenes, isInvalid) {
  const names = scenes.flatMap((scene) =>
    scene.texts
      .filter((line) => isInvalid(line, scene))
      .map(({ text }) => `${scene.photoCount} photos: ${text}`),
  );
  return [...new Set(names)];
}

function isOutsideMargin(box, scene) {
  const { x, y, width, height } = getBounds(box);
  return Math.min(x, y, scene.width - x - width, scene.height - y - height) < 12;
}

function overlapsLayer(line, layers) {
  // Adjacent lines share an edge.
  return layers.some((layer) => layer !== line && hasOverlap(expandBox(line.box, -1), layer.box));
}

function getContentDrawings(scene) {
  return scene.drawings.filter(({ illustration }) => illustration === CONTENT_ILLUSTRATION);
}

describe.each(TEMPLATE_IDS)('the %s template', (templateId) => {
  describe.each(FORMAT_IDS)('in the %s format', (formatId) => {
    const scenes = buildScenes(templateId, formatId);

    it('has a frame for every photo', () => {
      expect(scenes.every(({ photos, photoCount }) => photos.length === photoCount)).toBe(true);
    });

    it('includes the drawing with every photo count', () => {
      expect(scenes.every((scene) => getContentDrawings(scene).length > 0)).toBe(true);
    });

    it('keeps the photos inside the image', () => {
      const photos = scenes.flatMap((scene) =>
        scene.photos.filter(({ box }) => isOutsideMargin(box, scene)),
      );
      expect(photos).toEqual([]);
    });

    it('keeps the text inside the image', () => {
      expect(findInvalidLines(scenes, ({ box }, scene) => isOutsideMargin(box, scene))).toEqual([]);
    });

    it('keeps the text clear of the photos', () => {
      expect(findInvalidLines(scenes, (line, { photos }) => overlapsLayer(line, photos))).toEqual(
        [],
      );
    });

    it('keeps the text clear of the size drawings', () => {
      expect(
        findInvalidLines(scenes, (line, scene) => overlapsLayer(line, getContentDrawings(scene))),
      ).toEqual([]);
    });

    it('keeps each line clear of the others', () => {
      expect(findInvalidLines(scenes, (line, { texts }) => overlapsLayer(line, texts))).toEqual([]);
    });

    it('has no font size below 18 pixels', () => {
      expect(findInvalidLines(scenes, ({ fontSize }) => fontSize < 18)).toEqual([]);
    });
  });

  it('keeps the text of a story out of the top and bottom 250 pixels', () => {
    const isCovered = ({ box }) => box.y < 250 || box.y + box.height > 1670;
    expect(findInvalidLines(buildScenes(templateId, 'story'), isCovered)).toEqual([]);
  });
});
