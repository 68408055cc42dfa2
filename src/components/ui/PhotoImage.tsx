import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppContext } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import { getPhotoUri, getThumbnailUri } from '@/lib/storage/paths';
import type { Photo } from '@/types/journal';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';

interface PhotoImageProps {
  photo: Photo;
  /** Lists use thumbnails only. `full` is decoded at the size of the box, `zoomable` at its own. */
  resolution?: 'thumbnail' | 'full' | 'zoomable';
  style?: StyleProp<ViewStyle>;
}

const MIN_CAPTION_BOX_HEIGHT = 70;

function MissingPhoto() {
  const [hasSpaceForCaption, setHasRoomForCaption] = useState(true);
  return (
    <Column
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) =>
        setHasRoomForCaption(nativeEvent.layout.height >= MIN_CAPTION_BOX_HEIGHT)
      }
      style={StyleSheet.absoluteFill}
    >
      <Icon name="image" color="textMuted" />
      {hasSpaceForCaption && (
        <AppText variant="smallLabel" color="textMuted" align="center" maxFontSizeMultiplier={1}>
          Photo missing
        </AppText>
      )}
    </Column>
  );
}

/** A journal photo that covers its box, or a placeholder when the file cannot be loaded. */
export function PhotoImage({ photo, resolution = 'thumbnail', style }: PhotoImageProps) {
  const styles = useStyles();
  const { fileStore } = useAppContext().services;
  const getUri = resolution === 'thumbnail' ? getThumbnailUri : getPhotoUri;
  const uri = getUri(fileStore, photo.fileName);
  // A list recycles this component for other photos, so the state names the URI that failed.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View style={[styles.box, style]}>
      {failedUri === uri ? (
        <MissingPhoto />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          // The thumbnail stays visible while another resolution of the same photo loads.
          recyclingKey={photo.fileName}
          allowDownscaling={resolution !== 'zoomable'}
          // The disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          draggable={false}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
}));
