import { NoPregnancyScreen } from '@/components/shell/NoPregnancyScreen';
import { BirthScreen } from '@/components/week/BirthScreen';
import { QuietScreen } from '@/components/week/QuietScreen';
import { WeekGuideScreen } from '@/components/week/WeekGuideScreen';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function ThisWeekRoute() {
  const view = useActivePregnancyView();

  if (!view) return <NoPregnancyScreen title="This Week" />;
  if (view.birth) return <BirthScreen view={view} birth={view.birth} />;
  if (!view.countdown) return <QuietScreen view={view} />;
  // The key ends browsing when the current week or the pregnancy changes.
  return (
    <WeekGuideScreen
      key={`${view.id}:${view.countdown.age.week}`}
      view={view}
      countdown={view.countdown}
    />
  );
}
