import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StoreResult } from '@/lib/billing/purchase';

const NOTICES: Record<StoreResult, { tone: Tone; icon: IconName; message: string }> = {
  purchased: { tone: 'teal', icon: 'heart', message: 'Thank you for supporting Plumlet.' },
  restored: { tone: 'teal', icon: 'check', message: 'Your purchase has been restored.' },
  alreadyOwned: {
    tone: 'teal',
    icon: 'check',
    message: 'You already own Pro, so you weren’t charged again.',
  },
  pending: {
    tone: 'amber',
    icon: 'clock',
    message: 'Your purchase is waiting for approval. The themes unlock as soon as it goes through.',
  },
  cancelled: { tone: 'amber', icon: 'info', message: 'Canceled. You haven’t been charged.' },
  nothingToRestore: {
    tone: 'amber',
    icon: 'search',
    message: 'No purchase was found. Check that you’re using the same store account.',
  },
  refused: {
    tone: 'rose',
    icon: 'credit-card',
    message: 'The store declined the purchase. Check your payment settings and try again.',
  },
  offline: { tone: 'terracotta', icon: 'wifi-off', message: "You're offline, try again later" },
  unavailable: {
    tone: 'rose',
    icon: 'alert-circle',
    message: 'Purchases are unavailable on this phone right now. Please try again later.',
  },
};

export function describeStoreResult(result: StoreResult): string {
  return NOTICES[result].message;
}

export function StoreResultNotice({ result }: { result: StoreResult }) {
  useAnnouncement(describeStoreResult(result));
  return <Notice {...NOTICES[result]} />;
}
