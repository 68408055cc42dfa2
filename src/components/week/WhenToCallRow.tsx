import { router } from 'expo-router';

import { LinkRow } from '@/components/ui/ListRow';

export function WhenToCallRow() {
  return (
    <LinkRow
      icon="phone"
      tone="rose"
      title="When to call your doctor or midwife"
      onPress={() => router.navigate('/when-to-call')}
    />
  );
}
