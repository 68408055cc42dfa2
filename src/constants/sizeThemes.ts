import animalIllustrations from '@/assets/illustrations/animals';
import craftIllustrations from '@/assets/illustrations/crafts';
import fastFoodIllustrations from '@/assets/illustrations/fastfood';
import fruitIllustrations from '@/assets/illustrations/fruit';
import type { SizeThemeId } from '@/types/settings';

import animals from './content/themes/animals.json';
import crafts from './content/themes/crafts.json';
import fastFood from './content/themes/fastfood.json';
import fruit from './content/themes/fruit.json';

interface SizeTheme {
  name: string;
  objects: { week: number; objectName: string; illustrationAsset: string }[];
  illustrations: Record<string, number>;
}

export const FREE_THEME_ID = 'fruit';

export const SIZE_THEMES: Record<SizeThemeId, SizeTheme> = {
  fruit: { name: 'Fruit', objects: fruit, illustrations: fruitIllustrations },
  animals: { name: 'Animals', objects: animals, illustrations: animalIllustrations },
  crafts: { name: 'Crafts', objects: crafts, illustrations: craftIllustrations },
  fastfood: { name: 'Fast food', objects: fastFood, illustrations: fastFoodIllustrations },
};
