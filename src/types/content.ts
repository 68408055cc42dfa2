export interface WeekContent {
  week: number;
  lengthCm: number | null;
  weightG: number | null;
  development: string;
  milestones: string[];
  tips: string[];
  fact: string;
}

export interface SizeComparison {
  week: number;
  /** Includes its article: "an avocado". */
  objectName: string;
  illustrationAsset: string;
  /** The bundled image module. */
  illustration: number;
  /** Weeks 1 and 2 precede conception. Every surface must say that they compare the egg cell. */
  comparesEggCell: boolean;
}
