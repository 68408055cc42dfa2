import { BirthForm } from '@/components/pregnancies/BirthForm';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function BirthRoute() {
  const view = useActivePregnancyView();
  return view ? <BirthForm view={view} /> : <NotFoundScreen />;
}
