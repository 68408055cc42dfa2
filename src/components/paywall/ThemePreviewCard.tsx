import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useThemePreview } from '@/hooks/billing/useThemePreview';
import type { SizeThemeId } from '@/types/settings';

import { ThemeTile } from './ThemeTile';

export function ThemePreviewCard({
  themeId,
  tileSize,
}: {
  themeId: SizeThemeId;
  tileSize: number;
}) {
  const { name, caption } = useThemePreview(themeId);
  return (
    <SurfaceCard style={styles.card}>
      <ThemeTile themeId={themeId} size={tileSize} />
      <Column fill accessible>
        <AppText variant="figure">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Column>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
});
