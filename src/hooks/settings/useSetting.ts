import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useStoredData } from '@/hooks/useStoredData';
import { updateSettings } from '@/lib/settings/updateSettings';
import type { Settings } from '@/types/settings';

/** Returns a stored setting and the function that saves a new value for it. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const context = useAppContext();
  const value = useStoredData((data) => data.settings[name]);
  const saveAction = useAction((newValue: Settings[Name]) =>
    updateSettings(context, { [name]: newValue }),
  );
  return [value, saveAction.run] as const;
}
