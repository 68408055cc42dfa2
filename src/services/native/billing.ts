import { requireOptionalNativeModule } from 'expo';

import type {
  Billing,
  EntitlementStatus,
  PriceResult,
  PurchaseResult,
  RestoreResult,
  StoreFailure,
} from '@/services/billing';

import type { BillingErrorCode, StoreBillingModule } from './storeBillingModule';

const PRO_PRODUCT_ID = 'plumlet_pro';

const UNAVAILABLE_BILLING: Billing = {
  getPrice: async () => ({ status: 'unavailable' }),
  buy: async () => 'unavailable',
  restore: async () => 'unavailable',
  getEntitlement: async () => 'unknown',
  subscribeToPurchaseUpdates: () => () => {},
};

function hasErrorCode(error: unknown, code: BillingErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

function getStoreFailure(error: unknown): StoreFailure {
  return hasErrorCode(error, 'ERR_NETWORK') ? 'offline' : 'unavailable';
}

function acknowledgeInBackground(store: StoreBillingModule): void {
  store.acknowledgePurchases?.(PRO_PRODUCT_ID).catch(() => {
    // The user has paid, so Pro stays unlocked. The next entitlement check retries.
  });
}

async function getPrice(store: StoreBillingModule): Promise<PriceResult> {
  try {
    return { status: 'available', price: await store.getPrice(PRO_PRODUCT_ID) };
  } catch (error) {
    return { status: getStoreFailure(error) };
  }
}

/** Rejects with the native error when the store cannot answer. */
async function queryEntitlement(store: StoreBillingModule): Promise<EntitlementStatus> {
  let state = await store.getPurchaseState(PRO_PRODUCT_ID);
  if (state !== 'purchased') {
    // Offline, an empty store cache is indistinguishable from a refund, so a product request must
    // succeed first. A purchase can complete during that request, so the state is read again.
    await store.getPrice(PRO_PRODUCT_ID);
    state = await store.getPurchaseState(PRO_PRODUCT_ID);
  }

  if (state === 'unverified') return 'unknown';
  if (state !== 'purchased') return 'notOwned';
  acknowledgeInBackground(store);
  return 'owned';
}

async function openPurchaseSheet(store: StoreBillingModule): Promise<PurchaseResult> {
  try {
    const state = await store.purchaseProduct(PRO_PRODUCT_ID);
    return state === 'purchased' || state === 'pending' ? state : 'unavailable';
  } catch (error) {
    if (hasErrorCode(error, 'ERR_CANCELLED')) return 'cancelled';
    if (hasErrorCode(error, 'ERR_ALREADY_OWNED')) return 'alreadyOwned';
    if (hasErrorCode(error, 'ERR_NOT_ALLOWED')) return 'refused';
    return getStoreFailure(error);
  }
}

/**
 * Checks for an existing purchase first, because StoreKit reports a repeated purchase as a new one
 * and Google Play can report a pending one as already owned.
 */
async function purchasePro(store: StoreBillingModule): Promise<PurchaseResult> {
  try {
    const state = await store.getPurchaseState(PRO_PRODUCT_ID);
    if (state === 'purchased') return 'alreadyOwned';
    if (state === 'pending') return 'pending';
  } catch (error) {
    return getStoreFailure(error);
  }
  return openPurchaseSheet(store);
}

async function restorePro(store: StoreBillingModule): Promise<RestoreResult> {
  try {
    await store.syncPurchases?.();
    const entitlement = await queryEntitlement(store);
    if (entitlement === 'unknown') return 'unavailable';
    return entitlement === 'owned' ? 'restored' : 'nothingToRestore';
  } catch (error) {
    return hasErrorCode(error, 'ERR_CANCELLED') ? 'cancelled' : getStoreFailure(error);
  }
}

/** Sells Pro through the App Store or Google Play. The native module is absent in Expo Go. */
export function createNativeBilling(): Billing {
  const store = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  if (!store) return UNAVAILABLE_BILLING;

  // Overlapping buy() calls share one purchase sheet.
  let activePurchase: Promise<PurchaseResult> | undefined;

  return {
    getPrice: () => getPrice(store),
    buy() {
      activePurchase ??= purchasePro(store).then((result) => {
        activePurchase = undefined;
        if (result === 'purchased' || result === 'alreadyOwned') acknowledgeInBackground(store);
        return result;
      });
      return activePurchase;
    },
    restore: () => restorePro(store),
    getEntitlement: () => queryEntitlement(store).catch(() => 'unknown'),
    subscribeToPurchaseUpdates(listener) {
      const subscription = store.addListener('onPurchaseUpdate', () => listener());
      return () => subscription.remove();
    },
  };
}
