import { z } from 'zod/v3';

import { timestampSchema } from './common';

export const sizeThemeIdSchema = z.enum(['fruit', 'animals', 'crafts', 'fastfood']);
export type SizeThemeId = z.infer<typeof sizeThemeIdSchema>;

export const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']),
  themeId: sizeThemeIdSchema,
  appearance: z.enum(['system', 'light', 'dark']),
  remindersOn: z.boolean(),
  /** Local time, `HH:mm`. */
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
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
