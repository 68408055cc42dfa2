import type { Units } from '@/types/settings';

export const CENTIMETERS_PER_INCH = 2.54;
export const GRAMS_PER_OUNCE = 28.3495;
export const OUNCES_PER_POUND = 16;

const decimalFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });

/** A positive `value` never reads "0.0". */
function formatDecimal(value: number, unit: string): string {
  if (value < 0.05) return `under ${decimalFormat.format(0.1)} ${unit}`;
  return `${decimalFormat.format(value)} ${unit}`;
}

/** Rounds to a tenth of an ounce before dividing, so `ounces` is never 16. */
export function convertToPoundsAndOunces(weightG: number): { pounds: number; ounces: number } {
  const tenthsPerPound = OUNCES_PER_POUND * 10;
  const tenths = Math.round((weightG / GRAMS_PER_OUNCE) * 10);
  return { pounds: Math.floor(tenths / tenthsPerPound), ounces: (tenths % tenthsPerPound) / 10 };
}

export function formatLength(lengthCm: number | null, units: Units): string {
  if (lengthCm === null) return 'too small to measure';
  if (units === 'metric') return formatDecimal(lengthCm, 'cm');
  return formatDecimal(lengthCm / CENTIMETERS_PER_INCH, 'in');
}

export function formatWeight(weightG: number | null, units: Units): string {
  if (weightG === null) return 'too small to weigh';
  if (units === 'metric') return `${integerFormat.format(weightG)} g`;
  const { pounds, ounces } = convertToPoundsAndOunces(weightG);
  if (pounds === 0) return formatDecimal(ounces, 'oz');
  return ounces === 0 ? `${pounds} lb` : `${pounds} lb ${formatDecimal(ounces, 'oz')}`;
}
