import { FONT_FAMILIES } from './theme';

export const FONT_ASSETS = {
  [FONT_FAMILIES.heading]:
    require('@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf') as number,
  [FONT_FAMILIES.body]:
    require('@expo-google-fonts/delius/400Regular/Delius_400Regular.ttf') as number,
};
