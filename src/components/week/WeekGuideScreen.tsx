import { useDeferredValue, useState } from 'react';

import { SettingsButton } from '@/components/shell/SettingsButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EntranceView } from '@/components/ui/EntranceView';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatDateRange } from '@/lib/dates/formatDate';
import { formatShortAge, getWeekDateRange } from '@/lib/pregnancy/gestation';
import type { Countdown, PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { ArchiveOfferCard } from './ArchiveOfferCard';
import { CountdownCard } from './CountdownCard';
import { SizeCard } from './SizeCard';
import { WeekDetails } from './WeekDetails';
import { WriteEntryButton } from './WriteEntryButton';

export function WeekGuideScreen({
  view,
  countdown,
}: {
  view: PregnancyView;
  countdown: Countdown;
}) {
  const today = useToday();
  const currentWeek = countdown.age.week;
  const [week, setWeek] = useState(currentWeek);
  const isCurrentWeek = week === currentWeek;
  // The cards below the first screenful render after the size card has been drawn.
  const detailsWeek = useDeferredValue<number | null>(week, null);
  const weekDates = getWeekDateRange(view.lmpDate, week);

  // A tap on a reminder or a widget must show the current week.
  useAppStateListener((status) => status === 'background' && setWeek(currentWeek));

  const header = (
    <PageHeader
      navigation="none"
      caption={isCurrentWeek ? formatDate(today, 'weekday') : formatDateRange(weekDates)}
      title={
        <>
          Week {week}
          {isCurrentWeek && countdown.stage !== 'archiveSuggested' && (
            <AppText variant="figure" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {` · ${formatShortAge(countdown.age)}`}
            </AppText>
          )}
        </>
      }
      actions={<SettingsButton />}
    />
  );

  return (
    <Screen header={header}>
      {countdown.stage === 'archiveSuggested' && <ArchiveOfferCard />}
      <EntranceView>
        <SizeCard
          week={week}
          currentWeek={currentWeek}
          babyName={view.babyName}
          onWeekChange={setWeek}
        />
      </EntranceView>
      {!isCurrentWeek && (
        <ActionButton
          label="Back to this week"
          icon="rotate-ccw"
          variant="tonal"
          onPress={() => setWeek(currentWeek)}
        />
      )}
      <EntranceView index={1}>
        <CountdownCard view={view} countdown={countdown} />
      </EntranceView>
      <EntranceView index={2}>
        <WriteEntryButton view={view} week={week} />
      </EntranceView>
      {detailsWeek !== null && <WeekDetails week={detailsWeek} />}
    </Screen>
  );
}
