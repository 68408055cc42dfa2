import { OutcomeChoices } from '@/components/pregnancies/OutcomeChoices';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function UpdatePregnancyRoute() {
  const view = useActivePregnancyView();
  return view ? <OutcomeChoices view={view} /> : <NotFoundScreen />;
}
