import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_EDITOR_PHOTO_COUNT } from '@/constants/limits';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { DraftPhotos } from '@/hooks/editor/useDraftPhotos';
import { createStylesHook, useColors } from '@/hooks/useTheme';

export function EditorPhotosCard({ draftPhotos }: { draftPhotos: DraftPhotos }) {
  const styles = useStyles();
  const colors = useColors();
  const { photos, errorMessages, isCameraDenied, isAdding, addPhotos, removePhoto } = draftPhotos;
  const isFull = photos.length >= MAX_EDITOR_PHOTO_COUNT;

  return (
    <SurfaceCard>
      <Row justify="space-between" wrap>
        <CardHeading icon="image" tone="terracotta" title="Photos" />
        <AppText variant="caption" color="textMuted">
          {isFull ? `${photos.length} photos` : `${photos.length} of ${MAX_EDITOR_PHOTO_COUNT}`}
        </AppText>
      </Row>
      {errorMessages.map((message) => (
        <Notice key={message} tone="error" message={message} />
      ))}
      {isCameraDenied && (
        <PermissionNotice message="Plumlet isn’t allowed to use the camera. You can still add photos from your library." />
      )}
      {(photos.length > 0 || isAdding) && (
        <Row wrap style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoImage photo={photo} style={styles.tile} />
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => removePhoto(photo.id)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon name="x" size={16} />
                </View>
              </Touchable>
            </View>
          ))}
          {isAdding && (
            <View style={styles.cell}>
              <View style={styles.tile}>
                <ActivityIndicator
                  aria-label="Adding photos"
                  color={colors.accent}
                  style={StyleSheet.absoluteFill}
                />
              </View>
            </View>
          )}
        </Row>
      )}
      {isFull ? (
        <AppText variant="caption" color="textMuted">
          This entry is full. Start another entry for more photos.
        </AppText>
      ) : (
        <Row gap="sm" wrap>
          <ActionButton
            label="Add photos"
            icon="plus"
            variant="tonal"
            size="small"
            disabled={isAdding}
            onPress={() => addPhotos('library')}
            style={styles.button}
          />
          <ActionButton
            label="Camera"
            icon="camera"
            variant="tonal"
            size="small"
            disabled={isAdding}
            onPress={() => addPhotos('camera')}
            style={styles.button}
          />
        </Row>
      )}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: { aspectRatio: 1, borderRadius: RADIUS.field, backgroundColor: colors.track },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  button: { flexGrow: 1 },
}));
