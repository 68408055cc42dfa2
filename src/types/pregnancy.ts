import { z } from 'zod/v3';

import { calendarDateSchema, idSchema, timestampSchema } from './common';

export const dateTypeSchema = z.enum(['due', 'conception', 'lmp', 'ivf', 'scan']);
export type DateType = z.infer<typeof dateTypeSchema>;

const birthSchema = z.object({
  type: z.literal('born'),
  date: calendarDateSchema,
  name: z.string(),
  weightG: z.number().positive().nullable(),
  lengthCm: z.number().positive().nullable(),
});
export type Birth = z.infer<typeof birthSchema>;

/** Interpreted only by `buildPregnancyView`. */
const outcomeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('expecting') }),
  birthSchema,
  // `date` is the day on which the user made the choice.
  z.object({ type: z.enum(['ended', 'paused']), date: calendarDateSchema }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const pregnancySchema = z.object({
  id: idSchema,
  label: z.string(),
  babyName: z.string(),
  dateType: dateTypeSchema,
  enteredDate: calendarDateSchema,
  /** Day 0 of gestation. It is the user's actual last period only when `dateType` is `lmp`. */
  lmpDate: calendarDateSchema,
  outcome: outcomeSchema,
  /** The birth that another outcome replaced, kept so that the change can be undone. */
  previousBirth: birthSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Pregnancy = z.infer<typeof pregnancySchema>;

export const pregnancyListSchema = z.object({
  pregnancies: z.array(pregnancySchema),
  /** Every other pregnancy is archived. */
  activePregnancyId: idSchema.nullable(),
  /** Deleted pregnancies whose entries and photos may not all be removed yet. */
  pendingDeletionIds: z.array(idSchema),
});
export type PregnancyList = z.infer<typeof pregnancyListSchema>;

export type Trimester = 1 | 2 | 3;
