import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/theme';
import { useAppContext } from '@/hooks/useAppContext';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { ModalOverlay } from './ModalOverlay';
import { SurfaceCard } from './SurfaceCard';

/** The one host for `useConfirmation`. */
export function ConfirmationModal() {
  const { request, resolveConfirmation } = useStore(useAppContext().stores.confirmation);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  if (!request) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    isRepeated,
  } = request;

  return (
    <ModalOverlay label={title} position="center" onDismiss={() => resolveConfirmation(false)}>
      <ScrollView
        style={[styles.scrollView, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <EntranceView key={title}>
          <SurfaceCard style={styles.card}>
            <Column gap="sm" align="center">
              <IconTile
                icon={isDestructive ? 'trash-2' : 'help-circle'}
                tone={isDestructive ? 'error' : 'teal'}
              />
              <AppText role="heading" variant="headline" align="center">
                {title}
              </AppText>
              <AppText color="textMuted" align="center">
                {message}
              </AppText>
            </Column>
            <Column gap="sm" style={isRepeated && styles.reversed}>
              <ActionButton
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                onPress={() => resolveConfirmation(true)}
              />
              <ActionButton
                label={cancelLabel}
                variant="neutral"
                onPress={() => resolveConfirmation(false)}
              />
            </Column>
          </SurfaceCard>
        </EntranceView>
      </ScrollView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  card: { margin: SPACING.xxl, padding: SPACING.xxl, gap: SPACING.xl },
  reversed: { flexDirection: 'column-reverse' },
});
