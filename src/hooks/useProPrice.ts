import { useEffect, useState } from 'react';

import { requestPrice } from '@/lib/billing/purchase';
import type { PriceResult } from '@/services/billing';

import { useAppContext } from './useAppContext';

export function useProPrice() {
  const context = useAppContext();
  const [priceState, setPriceState] = useState<PriceResult | { status: 'loading' }>({
    status: 'loading',
  });
  const isLoading = priceState.status === 'loading';

  useEffect(() => {
    if (isLoading) void requestPrice(context).then(setPriceState);
  }, [context, isLoading]);

  return { priceState, reloadPrice: () => setPriceState({ status: 'loading' }) };
}
