/** `unverified` occurs only on iOS, when a transaction fails StoreKit's signature check. */
type PurchaseState = 'purchased' | 'pending' | 'unverified' | 'none';

/**
 * The `code` of a rejection that comes from the store. On Android, `ERR_NOT_ALLOWED` covers both a
 * declined payment and a device without a usable Play Store.
 */
export type BillingErrorCode =
  'ERR_ALREADY_OWNED' | 'ERR_CANCELLED' | 'ERR_NETWORK' | 'ERR_NOT_ALLOWED' | 'ERR_STORE';

/** The contract that modules/store-billing implements in Swift and Kotlin. */
export interface StoreBillingModule {
  /** Resolves with the localized price. Rejects when the store does not list `productId`. */
  getPrice(productId: string): Promise<string>;
  /** Never prompts. The store may answer from its on-device cache. */
  getPurchaseState(productId: string): Promise<PurchaseState>;
  /** Settles when the purchase sheet closes. Calls must not overlap. */
  purchaseProduct(productId: string): Promise<PurchaseState>;
  /** Android only. Idempotent. Google refunds a purchase left unacknowledged for three days. */
  acknowledgePurchases?(productId: string): Promise<void>;
  /** iOS only. Prompts for sign-in, then refreshes the on-device cache. */
  syncPurchases?(): Promise<void>;
  addListener(eventName: 'onPurchaseUpdate', listener: () => void): { remove(): void };
}
