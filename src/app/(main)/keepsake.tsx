import { useLocalSearchParams } from 'expo-router';

import { KeepsakeBuilder } from '@/components/keepsake/KeepsakeBuilder';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { useStoredData } from '@/hooks/useStoredData';
import { formatScope, parseKeepsakeScope, type ScopeParams } from '@/lib/keepsake/scope';

export default function KeepsakeRoute() {
  const params = useLocalSearchParams<ScopeParams & { pregnancyId?: string }>();
  const activePregnancyId = useStoredData((data) => data.pregnancyList.activePregnancyId);
  const view = usePregnancyView(params.pregnancyId ?? activePregnancyId);
  const scope = view && parseKeepsakeScope(view, params);

  if (!view || !scope) return <NotFoundScreen />;
  return (
    <KeepsakeBuilder key={`${view.id} ${formatScope(scope)}`} view={view} initialScope={scope} />
  );
}
