import { AppText } from '@/components/ui/AppText';
import { EntranceView } from '@/components/ui/EntranceView';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { AddWidgetCard } from '@/components/widgets/AddWidgetCard';
import { HomeScreenPreview } from '@/components/widgets/HomeScreenPreview';

export default function WidgetsRoute() {
  return (
    <Screen header={<PageHeader title="Widgets" />}>
      <EntranceView>
        <HomeScreenPreview />
      </EntranceView>
      <AppText variant="caption" color="textMuted" align="center">
        Others may see your home screen, so a widget never shows a name or a photo.
      </AppText>
      <EntranceView index={1}>
        <AddWidgetCard />
      </EntranceView>
    </Screen>
  );
}
