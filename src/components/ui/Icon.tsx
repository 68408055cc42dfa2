import Feather from '@expo/vector-icons/Feather';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT_ASSETS = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Feather aria-hidden name={name} size={size} color={useColors()[color]} />;
}
