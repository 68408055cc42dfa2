import * as z from 'zod';

import { timestampSchema } from './common';

export const sizeThemeIdSchema = z.enum(['fruit', 'animals', 'crafts', 'fastfood']);
export type SizeThemeId = z.infer<typeof sizeThemeIdSchema>;

export const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']),
  themeId: sizeThemeIdSchema,
  appearance: z.enum(['system', 'light', 'dark']),
  remindersOn: z.boolean(),
  /** Local time, `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }),
  discreetReminders: z.boolean(),
  reminderOfferDismissed: z.boolean(),
  analyticsOn: z.boolean(),
  disclaimerAccepted: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];

export const entitlementSchema = z.object({
  proUnlocked: z.boolean(),
  lastVerifiedAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
