import { ActionButton } from '@/components/ui/ActionButton';
import { useProPrice } from '@/hooks/useProPrice';
import type { ProPurchase } from '@/hooks/useProPurchase';

import { StoreResultNotice } from './StoreResultNotice';

export function PurchaseActions({ purchase }: { purchase: ProPurchase }) {
  const { priceState, reloadPrice } = useProPrice();
  const { status } = priceState;
  const priceFailure = status === 'offline' || status === 'unavailable' ? status : null;
  const result = purchase.result ?? priceFailure;
  const isBuying = purchase.runningOperation === 'buy';
  const isRestoring = purchase.runningOperation === 'restore';

  function retryPrice() {
    purchase.clearResult();
    reloadPrice();
  }

  return (
    <>
      {result && <StoreResultNotice result={result} />}
      {status === 'available' ? (
        <ActionButton
          label={isBuying ? 'Waiting for the store…' : `Buy for ${priceState.price}`}
          size="large"
          isLoading={isBuying}
          disabled={isRestoring}
          onPress={() => purchase.runOperation('buy')}
        />
      ) : (
        <ActionButton
          label={status === 'loading' ? 'Getting the price…' : 'Try again'}
          icon="refresh-cw"
          size="large"
          isLoading={status === 'loading'}
          onPress={retryPrice}
        />
      )}
      <ActionButton
        label="Restore purchase"
        variant="text"
        size="small"
        isLoading={isRestoring}
        disabled={isBuying}
        onPress={() => purchase.runOperation('restore')}
      />
    </>
  );
}
