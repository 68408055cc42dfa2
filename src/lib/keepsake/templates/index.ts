import { GARDEN_TEMPLATE } from './garden';
import { NIGHT_SKY_TEMPLATE } from './nightSky';
import { SCRAPBOOK_TEMPLATE } from './scrapbook';

// A template has its own colors, because an export must not depend on the app's appearance.
export const TEMPLATES = {
  scrapbook: SCRAPBOOK_TEMPLATE,
  garden: GARDEN_TEMPLATE,
  nightSky: NIGHT_SKY_TEMPLATE,
};

export type TemplateId = keyof typeof TEMPLATES;

export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];
