import { SizeThemePicker } from '@/components/settings/SizeThemePicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import type { StoreResult } from '@/lib/billing/purchase';

import { StoreResultNotice } from './StoreResultNotice';

export function ProUnlockedScreen({ result }: { result: StoreResult | null }) {
  return (
    <Screen
      footer={
        <>
          {result && <StoreResultNotice result={result} />}
          <ActionButton label="Done" size="large" onPress={navigateBack} />
        </>
      }
    >
      <EmptyView
        illustration="gift"
        title="Plumlet Pro is yours"
        message="All four themes are unlocked. Switch whenever you like."
      />
      <SurfaceCard style={{ padding: SPACING.lg }}>
        <SizeThemePicker />
      </SurfaceCard>
    </Screen>
  );
}
