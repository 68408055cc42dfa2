import type { Photo } from '@/types/journal';

import type { KeepsakeContent } from './content';
import { KEEPSAKE_FORMATS, type FormatId } from './formats';
import { createBox, createSquare, expandBox } from './scene/geometry';
import { layoutFigure } from './scene/layoutFigure';
import { layoutText } from './scene/layoutText';
import type { Layout, PhotoFrame, PhotoLayer, Scene, Template } from './scene/types';
import { TEMPLATES, type TemplateId } from './templates';

interface Keepsake {
  content: KeepsakeContent;
  photos: Photo[];
  templateId: TemplateId;
  formatId: FormatId;
}

const TITLE_FONT_SIZE = 180;
const SUBTITLE_FONT_SIZE = 52;
const CONTENT_MARGIN = 16;

function layoutHeading(content: KeepsakeContent, layout: Layout, { textColors }: Template) {
  const subtitleStyle = {
    font: 'body',
    fontSize: Math.min(SUBTITLE_FONT_SIZE, layout.heading.width / 9),
    color: textColors.subtitle,
  } as const;
  const titleSize = Math.min(TITLE_FONT_SIZE, layout.heading.width / 2.8);
  return layoutText(
    [
      { ...subtitleStyle, text: content.overline },
      { text: content.title, font: 'heading', fontSize: titleSize, color: textColors.title },
      { ...subtitleStyle, text: content.subtitle },
    ],
    layout.heading,
  );
}

function layoutCaptions({ figures }: KeepsakeContent, layout: Layout, { textColors }: Template) {
  return layout.captions.flatMap((box, index) => {
    const figure = figures[index];
    if (!figure) return [];
    // The large drawings are not repeated beside their text.
    return layoutFigure(layout.hero ? { ...figure, illustrations: [] } : figure, box, textColors);
  });
}

function layoutHero({ figures }: KeepsakeContent, { hero }: Layout, { heroScale }: Template) {
  const [first, second] = figures[0].illustrations;
  if (!hero || first === undefined) return [];
  const box = expandBox(hero, (hero.width * (heroScale - 1)) / 2);
  if (second === undefined) return [{ illustration: first, box }];
  const { x, y, width: size } = box;
  return [
    { illustration: first, box: createSquare(x + size * 0.15, y + size * 0.62, size * 0.38) },
    { illustration: second, box: createSquare(x + size * 0.67, y + size * 0.49, size * 0.72) },
  ];
}

function createPhotoLayer(photo: Photo, frame: PhotoFrame): PhotoLayer {
  const { width: inset = 0, bottomWidth = 0 } = frame.border ?? {};
  const { width, height } = frame.box;
  const clipBox = createBox(inset, inset, width - 2 * inset, height - inset - bottomWidth);
  return { ...frame, photo, clipBox };
}

export function buildScene({ content, photos, templateId, formatId }: Keepsake): Scene {
  const template = TEMPLATES[templateId];
  const { width, height } = KEEPSAKE_FORMATS[formatId];
  const { comparison, byPhotoCount } = template.layouts[formatId];
  const layout = content.figures.length === 2 ? comparison : byPhotoCount[photos.length];
  if (!layout) throw new RangeError(`photos.length must be from 0 to 4, received ${photos.length}`);

  const captions = layoutCaptions(content, layout, template);
  const texts = [
    ...layoutHeading(content, layout, template),
    ...captions.flatMap((caption) => caption.texts),
  ];
  const drawings = [
    ...layoutHero(content, layout, template),
    ...captions.flatMap((caption) => caption.drawings),
  ];
  const decoration = template.buildDecoration({
    canvas: createBox(0, 0, width, height),
    layout,
    contentBoxes: [...texts, ...drawings].map(({ box }) => expandBox(box, CONTENT_MARGIN)),
    isQuiet: content.isQuiet ?? false,
  });

  return {
    width,
    height,
    gradient: template.gradient,
    backShapes: decoration.backShapes,
    photos: layout.photos.flatMap((box, index) => {
      const photo = photos[index];
      return photo ? [createPhotoLayer(photo, template.buildPhotoFrame(box, layout))] : [];
    }),
    frontShapes: [...decoration.frontShapes, ...captions.flatMap((caption) => caption.shapes)],
    drawings: [...decoration.drawings, ...drawings],
    texts,
  };
}
