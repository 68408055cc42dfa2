import { SettingsButton } from '@/components/shell/SettingsButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates/formatDate';

export function TodayHeader({ title }: { title: string }) {
  const caption = formatDate(useToday(), 'weekday');
  return (
    <PageHeader navigation="none" caption={caption} title={title} actions={<SettingsButton />} />
  );
}
