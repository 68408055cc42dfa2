import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { FREE_THEME_ID } from '@/constants/sizeThemes';
import { useThemePreview } from '@/hooks/billing/useThemePreview';
import { useSetting } from '@/hooks/settings/useSetting';
import { useStoredData } from '@/hooks/useStoredData';
import { getEffectiveThemeId } from '@/lib/content/sizeComparison';
import { sizeThemeIdSchema, type SizeThemeId } from '@/types/settings';

import { SizeThemeOption } from './SizeThemeOption';

/** A locked theme opens the paywall. */
export function SizeThemePicker() {
  const proUnlocked = useStoredData((data) => data.entitlement.proUnlocked);
  const selectedThemeId = useStoredData(getEffectiveThemeId);
  const [, setThemeId] = useSetting('themeId');
  const { caption } = useThemePreview(selectedThemeId);
  const isThemeLocked = (themeId: SizeThemeId) => !proUnlocked && themeId !== FREE_THEME_ID;

  function selectTheme(themeId: SizeThemeId) {
    if (isThemeLocked(themeId)) router.navigate({ pathname: '/paywall', params: { themeId } });
    else void setThemeId(themeId);
  }

  return (
    <Column gap="sm">
      <Row wrap gap="sm" align="flex-start" role="radiogroup" aria-label="Size theme">
        {sizeThemeIdSchema.options.map((themeId) => (
          <SizeThemeOption
            key={themeId}
            themeId={themeId}
            isSelected={themeId === selectedThemeId}
            isLocked={isThemeLocked(themeId)}
            onPress={() => selectTheme(themeId)}
          />
        ))}
      </Row>
      <AppText variant="caption" color="textMuted" align="center">
        {caption}
      </AppText>
    </Column>
  );
}
