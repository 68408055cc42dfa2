import { useEffect, useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { requestPrice } from '@/lib/billing/purchase';
import type { PriceResult } from '@/services/billing';

export type PriceState = PriceResult | { status: 'loading' };

export function useProPrice() {
  const context = useAppContext();
  const [priceState, setPriceState] = useState<PriceState>({ status: 'loading' });
  const { status } = priceState;

  useEffect(() => {
    if (status === 'loading') void requestPrice(context).then(setPriceState);
  }, [context, status]);

  return {
    priceState,
    priceFailure: status === 'offline' || status === 'unavailable' ? status : null,
    reloadPrice: () => setPriceState({ status: 'loading' }),
  };
}
