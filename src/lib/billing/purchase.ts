import type { PriceResult, PurchaseResult, RestoreResult } from '@/services/billing';
import type { SizeThemeId } from '@/types/settings';

import type { AppContext } from '../appContext';
import { updateSettings } from '../settings/updateSettings';
import { unlockPro } from './entitlement';

export type StoreResult = PurchaseResult | RestoreResult;

const PRICE_TIMEOUT_MS = 8000;

export function isOwnedResult(result: StoreResult): boolean {
  return result === 'purchased' || result === 'alreadyOwned' || result === 'restored';
}

/** A reply that takes longer than `PRICE_TIMEOUT_MS` counts as `offline`. */
export function requestPrice({ services }: AppContext): Promise<PriceResult> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<PriceResult>((resolve) => {
    timer = setTimeout(() => resolve({ status: 'offline' }), PRICE_TIMEOUT_MS);
  });
  return Promise.race([services.billing.getPrice(), timeout]).finally(() => clearTimeout(timer));
}

async function applyStoreResult(
  context: AppContext,
  result: StoreResult,
  themeId: SizeThemeId | undefined,
): Promise<StoreResult> {
  const isOwned = isOwnedResult(result);
  if (isOwned) await unlockPro(context);
  // The theme of a pending purchase has no effect until the approval unlocks Pro.
  if (themeId && (isOwned || result === 'pending')) await updateSettings(context, { themeId });
  return result;
}

/** Selects `themeId` on success. There is no timeout, because an open sheet can still charge. */
export async function buyPro(context: AppContext, themeId?: SizeThemeId): Promise<StoreResult> {
  return applyStoreResult(context, await context.services.billing.buy(), themeId);
}

/** Selects `themeId` on success. */
export async function restorePro(context: AppContext, themeId?: SizeThemeId): Promise<StoreResult> {
  return applyStoreResult(context, await context.services.billing.restore(), themeId);
}
