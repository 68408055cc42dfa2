import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { openBook, openKeepsake } from '@/components/journal/journalRoutes';
import { AppText } from '@/components/ui/AppText';
import { EntranceView } from '@/components/ui/EntranceView';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useStoredData } from '@/hooks/useStoredData';
import { useToday } from '@/hooks/useToday';
import { formatLength, formatWeight } from '@/lib/content/measurements';
import { formatDate } from '@/lib/dates/formatDate';
import { formatBabyAge } from '@/lib/pregnancy/babyAge';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Birth } from '@/types/pregnancy';

import { PregnancyLinks } from './PregnancyLinks';
import { TodayHeader } from './TodayHeader';
import { WriteEntryButton } from './WriteEntryButton';

export function BirthScreen({ view, birth }: { view: PregnancyView; birth: Birth }) {
  const today = useToday();
  const units = useStoredData((data) => data.settings.units);
  const illustrationSize = useSafeAreaFrame().width / 2;

  return (
    <Screen header={<TodayHeader title={formatBabyAge(birth.date, today)} />}>
      <EntranceView>
        <SurfaceCard>
          <IllustrationBadge source="bassinet" size={illustrationSize} />
          <Column>
            <AppText variant="label" color="terracotta" align="center">
              Welcome to the world
            </AppText>
            <AppText variant="display" align="center">
              {view.babyName || 'little one'}
            </AppText>
            <AppText color="textMuted" align="center">
              Born {formatDate(birth.date, 'weekdayWithYear')}
            </AppText>
          </Column>
          {(birth.weightG !== null || birth.lengthCm !== null) && (
            <Row gap="sm" align="stretch">
              {birth.weightG !== null && (
                <StatTile value={formatWeight(birth.weightG, units)} label="weight" />
              )}
              {birth.lengthCm !== null && (
                <StatTile value={formatLength(birth.lengthCm, units)} label="length" />
              )}
            </Row>
          )}
        </SurfaceCard>
      </EntranceView>
      <EntranceView index={1}>
        <WriteEntryButton view={view} />
      </EntranceView>
      <EntranceView index={2}>
        <ListGroup>
          <LinkRow
            icon="gift"
            tone="terracotta"
            title="Make a birth announcement"
            onPress={() => openKeepsake(view.id, { birth: 'true' })}
          />
          <LinkRow
            icon="book-open"
            tone="amber"
            title="Make a printable book"
            onPress={() => openBook(view.id)}
          />
        </ListGroup>
      </EntranceView>
      <PregnancyLinks />
    </Screen>
  );
}
