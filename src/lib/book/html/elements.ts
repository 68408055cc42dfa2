import escape from 'lodash/escape';

import type { Drawing } from '../drawings';

/** Escapes `text`. Empty text renders no element. */
export function renderText(tagName: string, className: string, text: string): string {
  return text === '' ? '' : `<${tagName} class="${className}">${escape(text)}</${tagName}>`;
}

/** For text that the user wrote. Each line takes the direction of its own script. */
export function renderUserText(tagName: string, className: string, text: string): string {
  if (text === '') return '';
  const lines = text
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => `<span dir="auto">${escape(line) || '<br>'}</span>`);
  return `<${tagName} class="user-text ${className}">${lines.join('')}</${tagName}>`;
}

export function getDrawingClassName({ id }: Drawing): string {
  return `drawing-${id}`;
}

/** The image is a CSS background, so a drawing that appears several times is inlined once. */
export function renderDrawing(drawing: Drawing, style = ''): string {
  return `<div class="drawing ${getDrawingClassName(drawing)}" style="${style}"></div>`;
}

/** A drawing on a round background. */
export function renderBadge(drawing: Drawing): string {
  return `<div class="badge">${renderDrawing(drawing)}</div>`;
}
