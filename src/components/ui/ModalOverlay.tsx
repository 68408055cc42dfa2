import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { LockBoundary } from '@/components/lock/LockBoundary';
import { useColors } from '@/hooks/useTheme';

interface ModalOverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A dimmed modal layer, open while mounted. The backdrop and Android Back dismiss it. It has no
 * native animation, because iOS ignores a presentation that starts while another modal closes.
 */
export function ModalOverlay({ label, position, onDismiss, children }: ModalOverlayProps) {
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <LockBoundary>
        <View
          // The escape gesture reaches only a native ancestor.
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={{ flex: 1, justifyContent: position, backgroundColor: colors.scrim }}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </LockBoundary>
    </Modal>
  );
}
