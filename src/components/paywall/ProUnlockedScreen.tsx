import { SizeThemePicker } from '@/components/settings/SizeThemePicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StoreResult } from '@/lib/billing/purchase';

import { describeStoreResult } from './StoreResultNotice';

const TITLE = 'Plumlet Pro is yours';

export function ProUnlockedScreen({ result }: { result: StoreResult | null }) {
  useAnnouncement(TITLE);
  return (
    <Screen footer={<ActionButton label="Done" size="large" onPress={navigateBack} />}>
      <EmptyView
        illustration="gift"
        title={TITLE}
        message={describeStoreResult(result ?? 'purchased')}
      />
      <SurfaceCard style={{ padding: SPACING.lg }}>
        <SizeThemePicker />
      </SurfaceCard>
    </Screen>
  );
}
