import type { Settings } from '@/types/settings';

import type { AppContext } from '../appContext';

export function updateSettings(
  { database }: AppContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write((writer, { settings }) =>
    writer.putRecord({ kind: 'settings', data: { ...settings, ...changes } }),
  );
}
