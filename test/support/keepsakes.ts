import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import sharp from 'sharp';

import { pressButton } from './app';
import { createJpeg } from './images';

function findCaptureView() {
  return screen.findByTestId('keepsake-capture');
}

/** The pixel size that a phone would capture, from the view's layout size. */
export async function getCaptureSize() {
  const canvas = (await findCaptureView()).findByProps({ 'aria-hidden': true });
  const { width, height } = StyleSheet.flatten(canvas.props.style);
  return {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  };
}

export async function findCaptureImages() {
  return (await findCaptureView()).findAllByType(Image);
}

/** Reports every image of the capture view as loaded, and waits for the export to end. */
export async function completeCapture() {
  for (const image of await findCaptureImages()) fireEvent(image, 'load');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
}

export async function exportWithButton(buttonName) {
  await pressButton(buttonName);
  await completeCapture();
}

export function setCaptureResult({ viewCapture, fileStore }, size) {
  viewCapture.captureView.mockImplementation(async () =>
    fileStore.writeCacheFile(await createJpeg(size)),
  );
}

export async function readImageSize({ fileStore }, uri) {
  const { width, height } = await sharp(fileStore.readFile(uri)).metadata();
  return { width, height };
}

export function getPreviewDescription() {
  return screen.getByRole('img', { name: /^Preview/ }).props['aria-label'];
}
