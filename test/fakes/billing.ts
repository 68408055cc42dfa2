import type { Billing } from '@/services/billing';

/** The app store's side. It outlives a reinstall when the same object is passed again. */
export interface FakeStoreAccount {
  behavior: 'purchased' | 'cancelled' | 'refused' | 'pending' | 'offline' | 'unavailable' | 'slow';
  ownsPro: boolean;
}

export function createFakeBilling(
  account: FakeStoreAccount = { behavior: 'purchased', ownsPro: false },
): Billing & { account: FakeStoreAccount; approvePendingPurchase(): void } {
  const listeners = new Set<() => void>();
  const getFailure = () =>
    account.behavior === 'offline' || account.behavior === 'unavailable' ? account.behavior : null;

  return {
    account,
    async getPrice() {
      if (account.behavior === 'slow') return new Promise(() => {});
      const failure = getFailure();
      return failure ? { status: failure } : { status: 'available', price: '$4.99' };
    },
    async buy() {
      if (account.behavior === 'slow') return 'offline';
      if (account.behavior !== 'purchased') return account.behavior;
      if (account.ownsPro) return 'alreadyOwned';
      account.ownsPro = true;
      return 'purchased';
    },
    restore: async () => getFailure() ?? (account.ownsPro ? 'restored' : 'nothingToRestore'),
    async getEntitlement() {
      if (getFailure()) return 'unknown';
      return account.ownsPro ? 'owned' : 'notOwned';
    },
    subscribeToPurchaseUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approvePendingPurchase() {
      account.ownsPro = true;
      listeners.forEach((listener) => listener());
    },
  };
}
