import { IllustratedText } from '@/components/ui/IllustratedText';
import { Notice } from '@/components/ui/Notice';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BookFile } from '@/lib/book/createBook';
import { formatDate } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/text';
import type { CalendarDate } from '@/types/common';

const TITLE = 'Your book is ready';

function describeMissingPhotos(dates: CalendarDate[]): string {
  const dateList = [...new Set(dates)].map((date) => formatDate(date, 'long')).join(', ');
  return `Left out: ${formatCount(dates.length, 'photo')} that couldn’t be loaded, from ${dateList}.`;
}

export function BookResultCard({ file, isQuiet }: { file: BookFile; isQuiet: boolean }) {
  useAnnouncement(TITLE);
  return (
    <SurfaceCard>
      {file.missingPhotoDates.length > 0 && (
        <Notice message={describeMissingPhotos(file.missingPhotoDates)} />
      )}
      <IllustratedText
        illustration={isQuiet ? 'notebook' : 'storybook'}
        title={TITLE}
        message={`${formatCount(file.pageCount, 'page')}. Share it to save it to your files, print it or send it to a print shop.`}
      />
    </SurfaceCard>
  );
}
