import { ActionButton } from '@/components/ui/ActionButton';
import { navigateBack } from '@/components/ui/navigateBack';
import type { PriceState } from '@/hooks/billing/useProPrice';
import type { ProPurchase } from '@/hooks/billing/useProPurchase';

interface PurchaseActionsProps {
  purchase: ProPurchase;
  priceState: PriceState;
  onRetry(): void;
}

export function PurchaseActions({ purchase, priceState, onRetry }: PurchaseActionsProps) {
  const isPriceLoading = priceState.status === 'loading';
  const isBuying = purchase.runningOperation === 'buy';
  const isRestoring = purchase.runningOperation === 'restore';

  if (purchase.result === 'pending') {
    return <ActionButton label="Done" size="large" onPress={navigateBack} />;
  }
  return (
    <>
      {priceState.status === 'available' ? (
        <ActionButton
          label={isBuying ? 'Waiting for the store…' : `Buy for ${priceState.price}`}
          size="large"
          isLoading={isBuying}
          disabled={isRestoring}
          onPress={() => purchase.runOperation('buy')}
        />
      ) : (
        <ActionButton
          label={isPriceLoading ? 'Getting the price…' : 'Try again'}
          icon="refresh-cw"
          size="large"
          isLoading={isPriceLoading}
          onPress={onRetry}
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
