import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EntranceView } from '@/components/ui/EntranceView';
import { Column } from '@/components/ui/Layout';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { FREE_THEME_ID } from '@/constants/sizeThemes';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useActivePregnancyView } from '@/hooks/usePregnancy';
import type { ProPurchase } from '@/hooks/useProPurchase';
import { sizeThemeIdSchema } from '@/types/settings';

import { PurchaseActions } from './PurchaseActions';
import { ThemePreviewCard } from './ThemePreviewCard';

const PRO_THEME_IDS = sizeThemeIdSchema.options.filter((themeId) => themeId !== FREE_THEME_ID);

export function ProOfferScreen({ purchase }: { purchase: ProPurchase }) {
  const babyName = useActivePregnancyView()?.babyName || 'your baby';
  const isCompact = useIsCompactLayout();

  return (
    <Screen
      header={<PageHeader navigation="close" actions={<Tag label="Plumlet Pro" tone="teal" />} />}
      footer={<PurchaseActions purchase={purchase} />}
    >
      <Column style={styles.introduction}>
        <AppText role="heading" variant={isCompact ? 'headline' : 'display'} align="center">
          {`Three more ways\nto picture ${babyName}`}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" align="center">
          120 more drawings. Pay once, keep them for every pregnancy.
        </AppText>
      </Column>
      <Column gap="md">
        {PRO_THEME_IDS.map((themeId, index) => (
          <EntranceView key={themeId} index={index}>
            <ThemePreviewCard themeId={themeId} />
          </EntranceView>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xxl },
});
