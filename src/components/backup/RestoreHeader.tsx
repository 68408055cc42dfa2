import { useStore } from 'zustand';

import { PageHeader } from '@/components/ui/PageHeader';
import { useAppContext } from '@/hooks/useAppContext';
import type { DatabaseState } from '@/lib/storage/database';

/** Restore also opens from Recovery and Welcome, while the route guards exclude This Week. */
function getFallbackHref({ status, data }: DatabaseState): string {
  if (status === 'failed') return '/recovery';
  return data.settings.disclaimerAccepted ? '/' : '/welcome';
}

export function RestoreHeader() {
  const fallbackHref = useStore(useAppContext().database.store, getFallbackHref);
  return <PageHeader title="Restore" fallbackHref={fallbackHref} />;
}
