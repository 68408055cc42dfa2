import { useLocalSearchParams } from 'expo-router';

import { ContentSources } from '@/components/settings/ContentSources';
import { PrivacyStatement } from '@/components/settings/PrivacyStatement';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';

export default function AboutRoute() {
  const showsSources = useLocalSearchParams().section === 'sources';
  return (
    <Screen header={<PageHeader title={showsSources ? 'Sources' : 'Privacy'} />}>
      {showsSources ? <ContentSources /> : <PrivacyStatement />}
    </Screen>
  );
}
