import { router, useLocalSearchParams } from 'expo-router';

import { PhotoViewer } from '@/components/gallery/PhotoViewer';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useGalleryPhotos } from '@/hooks/gallery/useGalleryPhotos';
import { useEntry } from '@/hooks/journal/useEntries';
import { useActivePregnancyView, usePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { listEntryPhotos } from '@/lib/gallery/galleryPhotos';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

function EntryPhotoViewer({ entryId, photoId }: { entryId: string; photoId: string }) {
  const entry = useEntry(entryId);
  const view = usePregnancyView(entry?.pregnancyId);
  if (!entry || !view) return <NotFoundScreen />;
  return (
    <PhotoViewer
      view={view}
      photos={listEntryPhotos(entry)}
      initialPhotoId={photoId}
      onOpenEntry={() => router.dismissTo(`/entry/${entryId}`)}
    />
  );
}

function GalleryPhotoViewer({ view, photoId }: { view: PregnancyView; photoId: string }) {
  const photos = useGalleryPhotos(view);
  return (
    <PhotoViewer
      view={view}
      photos={photos}
      initialPhotoId={photoId}
      onOpenEntry={(entryId) => router.navigate(`/entry/${entryId}`)}
    />
  );
}

export default function PhotoRoute() {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  const activeView = useActivePregnancyView();
  if (entryId) return <EntryPhotoViewer entryId={entryId} photoId={id} />;
  return activeView ? <GalleryPhotoViewer view={activeView} photoId={id} /> : <NotFoundScreen />;
}
