import { Redirect, useLocalSearchParams } from 'expo-router';

import { ProOfferScreen } from '@/components/paywall/ProOfferScreen';
import { ProUnlockedScreen } from '@/components/paywall/ProUnlockedScreen';
import { useProPurchase } from '@/hooks/billing/useProPurchase';
import { useIsAppQuiet } from '@/hooks/pregnancy/usePregnancyView';
import { sizeThemeIdSchema } from '@/types/settings';

export default function PaywallRoute() {
  const themeId = sizeThemeIdSchema.safeParse(useLocalSearchParams().themeId).data;
  const purchase = useProPurchase(themeId);
  const isQuiet = useIsAppQuiet();

  if (isQuiet) return <Redirect href="/settings" />;
  if (purchase.proUnlocked) return <ProUnlockedScreen result={purchase.result} />;
  return <ProOfferScreen purchase={purchase} />;
}
