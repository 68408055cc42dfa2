import { Redirect } from 'expo-router';

import { ImportScreen } from '@/components/import/ImportScreen';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function ImportRoute() {
  const view = useActivePregnancyView();
  return view ? <ImportScreen key={view.id} view={view} /> : <Redirect href="/journal" />;
}
