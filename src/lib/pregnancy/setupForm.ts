import { z } from 'zod/v3';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { calendarDateSchema, type CalendarDate } from '@/types/common';
import { dateTypeSchema, type Pregnancy } from '@/types/pregnancy';

import { createTextSchema } from '../text';
import { getDatingInput, validateDating } from './dating';
import type { PregnancyView } from './pregnancyView';

const setupValuesSchema = z.object({
  dateType: dateTypeSchema,
  enteredDate: calendarDateSchema.nullable(),
  embryoAgeDays: z.number(),
  scanWeeks: z.string(),
  scanDays: z.string(),
  babyName: createTextSchema(MAX_NAME_LENGTH),
  label: createTextSchema(MAX_NAME_LENGTH),
});
export type SetupValues = z.infer<typeof setupValuesSchema>;

export type PregnancyDetails = Pick<
  Pregnancy,
  'dateType' | 'enteredDate' | 'lmpDate' | 'babyName' | 'label'
>;

export function getInitialSetupValues(view: PregnancyView | null): SetupValues {
  return {
    ...getDatingInput(view?.pregnancy),
    babyName: view?.babyName ?? '',
    label: view?.pregnancy.label ?? '',
  };
}

export function createSetupSchema(today: CalendarDate, editedPregnancy: Pregnancy | undefined) {
  return setupValuesSchema.transform((values, context): PregnancyDetails => {
    const dating = validateDating(values, today, editedPregnancy);
    if (!dating.isValid) {
      context.addIssue({ code: 'custom', path: [dating.field], message: dating.message });
      return z.NEVER;
    }
    return {
      dateType: values.dateType,
      enteredDate: dating.enteredDate,
      lmpDate: dating.lmpDate,
      babyName: values.babyName.trim(),
      label: values.label.trim(),
    };
  });
}
