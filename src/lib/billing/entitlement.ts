import { FREE_THEME_ID } from '@/constants/sizeThemes';
import type { Entitlement } from '@/types/settings';

import type { AppContext } from '../appContext';
import { createTimestamp } from '../dates/timestamp';
import type { DataRecord } from '../storage/records';

function createEntitlementRecord(proUnlocked: boolean): DataRecord {
  return { kind: 'entitlement', data: { proUnlocked, lastVerifiedAt: createTimestamp() } };
}

export function unlockPro({ database }: AppContext): Promise<void> {
  return database.write((writer) => writer.putRecord(createEntitlementRecord(true)));
}

/** Does nothing when a purchase or a restore has replaced `checkedEntitlement` in the meantime. */
function revokePro({ database }: AppContext, checkedEntitlement: Entitlement): Promise<void> {
  return database.write(async (writer, { entitlement, settings }) => {
    if (entitlement !== checkedEntitlement) return;
    await writer.putRecord(createEntitlementRecord(false));
    await writer.putRecord({ kind: 'settings', data: { ...settings, themeId: FREE_THEME_ID } });
  });
}

/** Stores the app store's answer. An `unknown` answer changes nothing. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const { entitlement } = context.database.getData();
  const status = await context.services.billing.getEntitlement();
  if (status === 'owned') await unlockPro(context);
  if (status === 'notOwned' && entitlement.proUnlocked) await revokePro(context, entitlement);
}
