import { useLocalSearchParams } from 'expo-router';

import { KeepsakeBuilder } from '@/components/keepsake/KeepsakeBuilder';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { formatScope, parseKeepsakeScope, type ScopeParams } from '@/lib/keepsake/scope';

export default function KeepsakeRoute() {
  const params = useLocalSearchParams<ScopeParams & { pregnancyId?: string }>();
  const view = useRoutePregnancyView(params.pregnancyId);
  const scope = view && parseKeepsakeScope(view, params);

  if (!view || !scope) return <NotFoundScreen />;
  return (
    <KeepsakeBuilder key={`${view.id} ${formatScope(scope)}`} view={view} initialScope={scope} />
  );
}
