import escape from 'lodash/escape';

import type { BookPage } from '../buildPages';
import type { Paper } from '../paper';
import { DIVIDER_STYLES } from './dividerStyles';
import { JOURNAL_STYLES } from './journalStyles';
import { buildPageStyles } from './pageStyles';
import { renderJournalPage, type PhotoSources } from './renderJournalPage';
import { renderTitlePage } from './renderTitlePage';
import { renderTrimesterPage } from './renderTrimesterPage';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

interface BookDocument {
  title: string;
  paper: Paper;
  pages: BookPage[];
  /** The CSS rules that inline the fonts and the drawings. */
  assetStyles: string;
  photoSources: PhotoSources;
}

function renderPage(page: BookPage, pageNumber: number, photoSources: PhotoSources): string {
  switch (page.type) {
    case 'title':
      return renderTitlePage(page);
    case 'trimester':
      return renderTrimesterPage(page);
    case 'journal':
      return renderJournalPage(page, pageNumber, photoSources);
  }
}

export function renderDocument(book: BookDocument): string {
  const pages = book.pages.map((page, index) => renderPage(page, index + 1, book.photoSources));
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>${escape(book.title)}</title>
  <style>${book.assetStyles}</style>
  <style>${buildPageStyles(book.paper)}${DIVIDER_STYLES}${JOURNAL_STYLES}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
}
