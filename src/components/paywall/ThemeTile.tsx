import { Illustration } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Layout';
import { RADIUS, type ColorName } from '@/constants/theme';
import { useThemePreview } from '@/hooks/billing/useThemePreview';
import { useAppColorScheme, useColors } from '@/hooks/useTheme';
import type { SizeThemeId } from '@/types/settings';

const LIGHT_BACKGROUNDS: Record<SizeThemeId, ColorName> = {
  fruit: 'amberContainer',
  animals: 'terracottaContainer',
  crafts: 'tealContainer',
  fastfood: 'amberContainer',
};

/** A theme's preview drawing on a tinted background. It stretches to the width of a column. */
export function ThemeTile({ themeId, size }: { themeId: SizeThemeId; size: number }) {
  const { illustration } = useThemePreview(themeId);
  // The dark tints are too close to the outlines of the drawings.
  const isDark = useAppColorScheme() === 'dark';
  const backgroundColor =
    useColors()[isDark ? 'illustrationBackground' : LIGHT_BACKGROUNDS[themeId]];

  return (
    <Column
      align="center"
      justify="center"
      style={{ minWidth: size, height: size, borderRadius: RADIUS.button, backgroundColor }}
    >
      <Illustration source={illustration} size={size * 0.9} />
    </Column>
  );
}
