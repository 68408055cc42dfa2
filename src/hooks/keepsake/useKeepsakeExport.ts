import { useState } from 'react';
import type { View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';
import { describeError } from '@/lib/errors';
import { exportKeepsake } from '@/lib/keepsake/exportKeepsake';
import type { Scene } from '@/lib/keepsake/scene/types';

const ERROR_MESSAGE = 'Your picture couldn’t be made. Please try again.';

/** Asks the screen to mount a `CaptureView`. */
export interface CaptureRequest {
  scene: Scene;
  photoUris: string[];
  onReady(view: View): void;
  onError(error: Error): void;
}

export type ExportFailure = { type: 'denied' } | { type: 'failed'; message: string };

export function useKeepsakeExport(scene: Scene, fileName: string) {
  const { services } = useAppContext();
  const showSnackbar = useSnackbar();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  // A failure is shown only until the user changes the scene that it occurred with.
  const [lastFailure, setLastFailure] = useState<(ExportFailure & { scene: Scene }) | null>(null);

  async function captureScene(photoUris: string[]): Promise<string> {
    try {
      const view = await new Promise<View>((onReady, onError) =>
        setCaptureRequest({ scene, photoUris, onReady, onError }),
      );
      return await services.viewCapture.captureView(view);
    } finally {
      setCaptureRequest(null);
    }
  }

  function createFile(): Promise<string> {
    setLastFailure(null);
    return exportKeepsake(services, { scene, fileName }, captureScene);
  }

  function showFailure(error: unknown) {
    setLastFailure({ type: 'failed', message: describeError(error, ERROR_MESSAGE), scene });
  }

  const saveAction = useAction(async () => {
    if (!(await services.photoLibrary.requestWritePermission())) {
      setLastFailure({ type: 'denied', scene });
      return;
    }
    await services.photoLibrary.saveImage(await createFile());
    showSnackbar('Saved to your photos');
  }, showFailure);

  const shareAction = useAction(
    async () => services.sharing.shareFile(await createFile(), 'jpeg'),
    showFailure,
  );

  const failure = lastFailure?.scene === scene ? lastFailure : null;
  return { saveAction, shareAction, captureRequest, failure };
}
