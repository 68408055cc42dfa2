import { ReminderSettingsGroup } from '@/components/reminders/ReminderSettingsGroup';
import { AppVersion } from '@/components/settings/AppVersion';
import { DisplayGroup } from '@/components/settings/DisplayGroup';
import { HelpGroup } from '@/components/settings/HelpGroup';
import { JournalGroup } from '@/components/settings/JournalGroup';
import { PrivacyGroup } from '@/components/settings/PrivacyGroup';
import { SizeThemeGroup } from '@/components/settings/SizeThemeGroup';
import { DisclaimerCard } from '@/components/shell/DisclaimerCard';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useIsAppQuiet } from '@/hooks/pregnancy/usePregnancyView';

export default function SettingsRoute() {
  const isQuiet = useIsAppQuiet();
  return (
    <Screen header={<PageHeader title="Settings" />}>
      {!isQuiet && <SizeThemeGroup />}
      <JournalGroup />
      <DisplayGroup />
      <ReminderSettingsGroup />
      <PrivacyGroup />
      <HelpGroup />
      <DisclaimerCard />
      <AppVersion />
    </Screen>
  );
}
