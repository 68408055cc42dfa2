import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { ActionButton } from './ActionButton';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

/** A labelled header action that shrinks to its icon on a narrow screen. */
export function HeaderButton(props: { label: string; icon: IconName; onPress(): void }) {
  return useIsCompactLayout() ? (
    <IconButton {...props} color="teal" />
  ) : (
    <ActionButton {...props} variant="tonal" size="small" />
  );
}
