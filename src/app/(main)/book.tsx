import { useLocalSearchParams } from 'expo-router';

import { BookScreen } from '@/components/book/BookScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useRoutePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function BookRoute() {
  const { pregnancyId } = useLocalSearchParams<{ pregnancyId?: string }>();
  const view = useRoutePregnancyView(pregnancyId);

  return view ? <BookScreen key={view.id} view={view} /> : <NotFoundScreen />;
}
