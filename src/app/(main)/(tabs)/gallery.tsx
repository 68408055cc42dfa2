import { GalleryScreen } from '@/components/gallery/GalleryScreen';
import { NoPregnancyScreen } from '@/components/shell/NoPregnancyScreen';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function GalleryRoute() {
  const view = useActivePregnancyView();
  return view ? <GalleryScreen key={view.id} view={view} /> : <NoPregnancyScreen title="Gallery" />;
}
