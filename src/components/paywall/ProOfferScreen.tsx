import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { EntranceView } from '@/components/ui/EntranceView';
import { Column } from '@/components/ui/Layout';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { FREE_THEME_ID } from '@/constants/sizeThemes';
import { SPACING } from '@/constants/theme';
import { useProPrice } from '@/hooks/billing/useProPrice';
import type { ProPurchase } from '@/hooks/billing/useProPurchase';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { sizeThemeIdSchema } from '@/types/settings';

import { PurchaseActions } from './PurchaseActions';
import { StoreResultNotice } from './StoreResultNotice';
import { ThemePreviewCard } from './ThemePreviewCard';

const PRO_THEME_IDS = sizeThemeIdSchema.options.filter((themeId) => themeId !== FREE_THEME_ID);
const MAX_HEADING_NAME_LENGTH = 10;
// Below these screen heights, the three previews would not fit above the buttons.
const MIN_HEIGHT_FOR_HEADING = 660;
const MIN_HEIGHT_FOR_LARGE_TILES = 810;

function getTileSize(screenHeight: number, hasNotice: boolean): number {
  if (screenHeight < MIN_HEIGHT_FOR_LARGE_TILES) return 68;
  return hasNotice ? 80 : 100;
}

export function ProOfferScreen({ purchase }: { purchase: ProPurchase }) {
  const { priceState, priceFailure, reloadPrice } = useProPrice();
  const result = purchase.result ?? priceFailure;
  const babyName = useActivePregnancyView()?.babyName;
  const subject = babyName && babyName.length <= MAX_HEADING_NAME_LENGTH ? babyName : 'your baby';
  const { height } = useSafeAreaFrame();
  const hasHeading = height >= MIN_HEIGHT_FOR_HEADING;
  const tileSize = getTileSize(height, result !== null);

  function retryPrice() {
    purchase.clearResult();
    reloadPrice();
  }

  const header = hasHeading ? (
    <PageHeader navigation="close" actions={<Tag label="Plumlet Pro" />} />
  ) : (
    <PageHeader navigation="close" title="Plumlet Pro" />
  );
  const footer = (
    <>
      {result && <StoreResultNotice result={result} />}
      <PurchaseActions purchase={purchase} priceState={priceState} onRetry={retryPrice} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column style={styles.introduction}>
        {hasHeading && (
          <AppText role="heading" variant="display" align="center">
            {`Three more ways\nto picture ${subject}`}
          </AppText>
        )}
        <AppText color="textMuted" align="center">
          120 more drawings. Pay once, keep them for every pregnancy.
        </AppText>
      </Column>
      <Column gap="md">
        {PRO_THEME_IDS.map((themeId, index) => (
          <EntranceView key={themeId} index={index}>
            <ThemePreviewCard themeId={themeId} tileSize={tileSize} />
          </EntranceView>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xxl },
});
