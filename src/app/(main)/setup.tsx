import { useLocalSearchParams } from 'expo-router';

import { SetupForm } from '@/components/setup/SetupForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function SetupRoute() {
  const { pregnancyId } = useLocalSearchParams<{ pregnancyId?: string }>();
  const view = usePregnancyView(pregnancyId);

  if (pregnancyId && (!view || view.isArchived)) return <NotFoundScreen />;
  return <SetupForm key={pregnancyId} editedView={view} />;
}
