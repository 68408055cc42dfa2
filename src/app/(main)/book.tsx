import { useLocalSearchParams } from 'expo-router';

import { BookScreen } from '@/components/book/BookScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { useStoredData } from '@/hooks/useStoredData';

export default function BookRoute() {
  const { pregnancyId } = useLocalSearchParams<{ pregnancyId?: string }>();
  const activePregnancyId = useStoredData((data) => data.pregnancyList.activePregnancyId);
  const view = usePregnancyView(pregnancyId ?? activePregnancyId);

  return view ? <BookScreen key={view.id} view={view} /> : <NotFoundScreen />;
}
