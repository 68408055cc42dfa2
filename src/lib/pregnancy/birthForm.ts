import { z } from 'zod/v3';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { calendarDateSchema, type CalendarDate, type DateRange } from '@/types/common';
import type { Birth } from '@/types/pregnancy';
import type { Units } from '@/types/settings';

import {
  CENTIMETERS_PER_INCH,
  convertToPoundsAndOunces,
  GRAMS_PER_OUNCE,
  OUNCES_PER_POUND,
} from '../content/measurements';
import { isDateInRange } from '../dates/calendarDate';
import { createTextSchema, normalizeDigits } from '../text';
import type { PregnancyView } from './pregnancyView';

const WEIGHT_RANGE_G = { min: 100, max: 8000 };
const LENGTH_RANGE_CM = { min: 10, max: 70 };

// Empty text is `null`.
const decimalTextSchema = z
  .string()
  .trim()
  .transform(normalizeDigits)
  .refine((text) => /^(\d+\.?\d*|\.\d+)?$/.test(text), 'Enter a number.')
  .transform((text) => (text === '' ? null : Number(text)));

const birthValuesSchema = z.object({
  date: calendarDateSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
  /** Grams or pounds, by the units setting. */
  weight: decimalTextSchema,
  ounces: decimalTextSchema.refine(
    (ounces) => (ounces ?? 0) < OUNCES_PER_POUND,
    'Enter less than 16.',
  ),
  /** Centimeters or inches, by the units setting. */
  bodyLength: decimalTextSchema,
});
type BirthValues = z.input<typeof birthValuesSchema>;

function calculateWeightG(
  weight: number | null,
  ounces: number | null,
  units: Units,
): number | null {
  if (units === 'metric' || (weight === null && ounces === null)) return weight;
  return ((weight ?? 0) * OUNCES_PER_POUND + (ounces ?? 0)) * GRAMS_PER_OUNCE;
}

function getCentimetersPerUnit(units: Units): number {
  return units === 'metric' ? 1 : CENTIMETERS_PER_INCH;
}

function isOutOfRange(value: number | null, { min, max }: { min: number; max: number }): boolean {
  return value !== null && (value < min || value > max);
}

export function createBirthSchema(dateRange: DateRange, units: Units) {
  return birthValuesSchema.transform(
    ({ date, name, weight, ounces, bodyLength }, context): Birth => {
      const addIssue = (field: keyof BirthValues, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const weightG = calculateWeightG(weight, ounces, units);
      const lengthCm = bodyLength === null ? null : bodyLength * getCentimetersPerUnit(units);

      if (!isDateInRange(date, dateRange))
        addIssue('date', 'Choose a day between the start of this pregnancy and today.');
      if (isOutOfRange(weightG, WEIGHT_RANGE_G)) {
        addIssue(
          'weight',
          `Check the weight. It’s in ${units === 'metric' ? 'grams, such as 3400' : 'pounds, such as 7'}.`,
        );
      }
      if (isOutOfRange(lengthCm, LENGTH_RANGE_CM)) {
        addIssue(
          'bodyLength',
          `Check the length. It’s in ${units === 'metric' ? 'centimeters, such as 50' : 'inches, such as 20'}.`,
        );
      }
      return { type: 'born', date, name: name.trim(), weightG, lengthCm };
    },
  );
}

function formatInputNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

function getWeightValues(
  weightG: number | null,
  units: Units,
): Pick<BirthValues, 'weight' | 'ounces'> {
  if (weightG === null) return { weight: '', ounces: '' };
  if (units === 'metric') return { weight: String(Math.round(weightG)), ounces: '' };
  const { pounds, ounces } = convertToPoundsAndOunces(weightG);
  return { weight: String(pounds), ounces: String(ounces) };
}

export function getInitialBirthValues(
  view: PregnancyView,
  today: CalendarDate,
  units: Units,
): BirthValues {
  const birth = view.birth ?? view.pregnancy.previousBirth;
  return {
    date: birth?.date ?? today,
    name: birth?.name || view.babyName,
    ...getWeightValues(birth?.weightG ?? null, units),
    bodyLength: birth?.lengthCm
      ? formatInputNumber(birth.lengthCm / getCentimetersPerUnit(units))
      : '',
  };
}
