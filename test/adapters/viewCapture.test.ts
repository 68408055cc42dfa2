import { captureRef } from 'react-native-view-shot';

import { nativeViewCapture } from '@/services/native/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe('captureView', () => {
  const view = {};

  it('passes no size, which iOS would read as points and Android as pixels', async () => {
    captureRef.mockResolvedValue('/tmp/capture.png');
    await nativeViewCapture.captureView(view);

    expect(captureRef).toHaveBeenLastCalledWith(view, { format: 'png', result: 'tmpfile' });
  });

  it.each([
    ['iOS', '/tmp/capture.png'],
    ['Android', 'file:///tmp/capture.png'],
  ])('converts the result of %s to a file URI', async (_platformName, result) => {
    captureRef.mockResolvedValue(result);
    expect(await nativeViewCapture.captureView(view)).toBe('file:///tmp/capture.png');
  });
});
