/** `offline`: the store could not be reached. `unavailable`: it cannot sell Pro on this device. */
export type StoreFailure = 'offline' | 'unavailable';

/** `price` is formatted by the store, in the currency of the user's store account. */
export type PriceResult = { status: 'available'; price: string } | { status: StoreFailure };

/**
 * `pending`: the purchase awaits approval or payment and does not unlock Pro yet.
 * `refused`: the store declined the payment or does not allow this user to buy.
 */
export type PurchaseResult =
  'purchased' | 'alreadyOwned' | 'pending' | 'cancelled' | 'refused' | StoreFailure;

/** `cancelled`: the user dismissed the store's sign-in prompt. */
export type RestoreResult = 'restored' | 'nothingToRestore' | 'cancelled' | StoreFailure;

/** `unknown`: the store gave no reliable answer. It must never revoke Pro. */
export type EntitlementStatus = 'owned' | 'notOwned' | 'unknown';

/** The one-time Pro purchase. No method rejects: each failure is a result value. */
export interface Billing {
  /** Requests the price of Pro. The caller applies the timeout. */
  getPrice(): Promise<PriceResult>;
  /** Opens the store's purchase sheet and resolves when it closes. */
  buy(): Promise<PurchaseResult>;
  /** Looks for an earlier purchase. It can prompt for sign-in, so call it only on user request. */
  restore(): Promise<RestoreResult>;
  /** Checks ownership without a prompt. A refunded purchase is `notOwned`. */
  getEntitlement(): Promise<EntitlementStatus>;
  /**
   * Calls `listener` when ownership may have changed, such as on approval of a pending purchase.
   * Returns the function that unsubscribes.
   */
  subscribeToPurchaseUpdates(listener: () => void): () => void;
}
