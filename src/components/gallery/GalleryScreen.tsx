import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterBar } from '@/components/journal/FilterBar';
import { IMPORT_ACTION } from '@/components/journal/journalRoutes';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { ScreenFrame } from '@/components/ui/Screen';
import { SCREEN_GUTTER } from '@/constants/theme';
import { useGalleryPhotos } from '@/hooks/gallery/useGalleryPhotos';
import { useEntries } from '@/hooks/journal/useEntries';
import { useJournalFilter } from '@/hooks/journal/useJournalFilter';
import { formatEmptyTitle } from '@/lib/journal/filterEntries';
import { countPhotos } from '@/lib/journal/journalCounts';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { formatCount } from '@/lib/text';

import { GalleryGrid } from './GalleryGrid';

function EmptyGallery({ hasHiddenPhotos }: { hasHiddenPhotos: boolean }) {
  const { filter, setFilter } = useJournalFilter();
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <EmptyView
        illustration={hasHiddenPhotos ? 'picture-frame' : 'camera'}
        title={formatEmptyTitle('photos', filter)}
        message={
          hasHiddenPhotos
            ? 'Your photos are from other weeks.'
            : 'Your photos will gather here, week by week.'
        }
      >
        {hasHiddenPhotos ? (
          <ActionButton
            label="Show all photos"
            variant="tonal"
            onPress={() => setFilter({ type: 'all' })}
          />
        ) : (
          <ActionButton {...IMPORT_ACTION} />
        )}
      </EmptyView>
    </ScrollView>
  );
}

export function GalleryScreen({ view }: { view: PregnancyView }) {
  const { filter, setFilter } = useJournalFilter();
  const photos = useGalleryPhotos(view);
  const totalCount = countPhotos(useEntries(view.id));
  const totalText = formatCount(totalCount, 'photo');

  return (
    <ScreenFrame>
      <PageHeader
        navigation="none"
        caption={photos.length === totalCount ? totalText : `${photos.length} of ${totalText}`}
        title="Gallery"
        actions={
          <>
            {totalCount >= 2 && (
              <HeaderButton
                label="Compare"
                icon="columns"
                onPress={() => router.navigate('/compare')}
              />
            )}
            {totalCount > 0 && <IconButton {...IMPORT_ACTION} color="teal" />}
          </>
        }
      />
      <FilterBar view={view} filter={filter} onChange={setFilter} />
      {photos.length > 0 ? (
        // The key opens each filter at the top.
        <GalleryGrid key={JSON.stringify(filter)} view={view} photos={photos} />
      ) : (
        <EmptyGallery hasHiddenPhotos={totalCount > 0} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER },
});
