import type { Decoration } from '../decorations';
import { getTitleFontSize } from '../titlePageMetrics';
import type { TitlePage } from '../titlePages';
import { renderDrawing, renderText, renderUserText } from './elements';

/** Converts a percentage of the page width to a CSS length. */
export function formatPageLength(percentage: number): string {
  return `calc(${percentage.toFixed(2)} * var(--page-percent))`;
}

function renderDecoration({ drawing, x, y, size, rotation }: Decoration): string {
  const declarations = [
    `width:${formatPageLength(size)}`,
    `height:${formatPageLength(size)}`,
    `margin-left:${formatPageLength(x - size / 2)}`,
    `margin-top:${formatPageLength(y - size / 2)}`,
    `transform:rotate(${rotation}deg)`,
  ];
  return renderDrawing(drawing, declarations.join(';'));
}

export function renderTitlePage(page: TitlePage): string {
  return `<section class="page title-page ${page.tone}">
    <div class="panel"></div>
    <div class="circle" style="font-size:${formatPageLength(getTitleFontSize(page.title))}">
      ${renderText('p', 'caption', page.caption)}
      ${renderUserText('h1', 'title', page.title)}
    </div>
    ${page.decorations.map(renderDecoration).join('')}
    <div class="subtitles">
      ${renderText('p', 'subtitle', page.subtitle)}
      ${renderText('p', 'details', page.details)}
    </div>
  </section>`;
}
