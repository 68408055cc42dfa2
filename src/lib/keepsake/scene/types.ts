import type { Size } from '@/types/common';
import type { Photo } from '@/types/journal';

import type { FormatId } from '../formats';
import type { Box } from './geometry';

export type FontRole = 'heading' | 'body';

/** One line. `box` is its estimated extent. */
export interface TextLayer {
  text: string;
  font: FontRole;
  fontSize: number;
  color: string;
  align: 'left' | 'center';
  box: Box;
}

export interface DrawingLayer {
  illustration: number;
  box: Box;
  isMirrored?: boolean;
}

/** The attributes of an SVG path. */
export interface ShapeLayer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
}

export interface PhotoFrame {
  box: Box;
  /** Clockwise from the top left corner. */
  cornerRadii: [number, number, number, number];
  /** A paper border inside `box`. */
  border?: { color: string; shadowColor: string; width: number; bottomWidth: number };
}

export interface PhotoLayer extends PhotoFrame {
  photo: Photo;
  /** The visible part of the photo, relative to `box`. */
  clipBox: Box;
}

/** A complete image as data. The layers are listed from back to front. */
export interface Scene extends Size {
  gradient: readonly [string, string, ...string[]];
  backShapes: ShapeLayer[];
  photos: PhotoLayer[];
  frontShapes: ShapeLayer[];
  drawings: DrawingLayer[];
  texts: TextLayer[];
}

export interface Layout {
  heading: Box;
  photos: Box[];
  /** One box, or one beneath each photo of a comparison. */
  captions: Box[];
  /** A square for the large drawing that replaces the photos when there are none. */
  hero?: Box;
  /** The position of the template's main decoration. */
  ornament?: Box;
}

interface FormatLayouts {
  byPhotoCount: [Layout, Layout, Layout, Layout, Layout];
  comparison: Layout;
}

export interface TextColors {
  title: string;
  subtitle: string;
  overline: string;
  label: string;
  detail: string;
}

export interface DecorationContext {
  canvas: Box;
  layout: Layout;
  /** The text and its drawings, each with a margin that decorations stay out of. */
  contentBoxes: Box[];
  isQuiet: boolean;
}

export type Decoration = Pick<Scene, 'backShapes' | 'frontShapes' | 'drawings'>;

export interface Template {
  name: string;
  gradient: Scene['gradient'];
  textColors: TextColors;
  layouts: Record<FormatId, FormatLayouts>;
  /** The width of the large drawing, as a fraction of the width of `Layout.hero`. */
  heroScale: number;
  buildPhotoFrame(box: Box, layout: Layout): PhotoFrame;
  buildDecoration(context: DecorationContext): Decoration;
}
