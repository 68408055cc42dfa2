import { COLORS } from '@/constants/theme';

/** Paper does not follow the appearance setting. */
export const BOOK_COLORS = COLORS.light;

/** Stronger than the screen's container colors, which are hardly visible in print. */
export const PANEL_COLORS = {
  teal: '#D3E9E2',
  terracotta: '#F8DFCD',
  amber: '#F8E6BC',
  rose: '#F7DCD9',
};

export type PanelTone = keyof typeof PANEL_COLORS;
