import { PixelRatio } from 'react-native';

import { launchApp, pressButton, pressControl } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import {
  completeCapture,
  exportWithButton,
  getCaptureSize,
  readImageSize,
  setCaptureResult,
} from '../support/keepsakes';

describe('Acceptance check 7: a story keepsake of week 20', () => {
  let services;

  beforeEach(async () => {
    const context = await createPregnancyContext({ lmpDate: '2026-08-19' });
    await addEntry(context, { photoCount: 2 });
    services = context.services;
    await launchApp(services, '/journal');
    await pressButton('Make a keepsake of week 20');
    await pressControl('radio', 'Story');
  });

  afterEach(() => PixelRatio.get.mockRestore?.());

  it('opens the share sheet', async () => {
    await exportWithButton('Share');

    expect(services.sharing.shareFile.mock.calls).toEqual([
      ['file:///container-a/cache/exports/plumlet-week-20-scrapbook-story.jpg', 'jpeg'],
    ]);
  });

  it('shares a file of 1080x1920 pixels, even when the capture is off by a pixel', async () => {
    setCaptureResult(services, { width: 1081, height: 1919 });
    await exportWithButton('Share');

    const [uri] = services.sharing.shareFile.mock.lastCall;
    expect(await readImageSize(services, uri)).toEqual({ width: 1080, height: 1920 });
  });

  it.each([1, 2.625, 3])('renders 1080x1920 pixels at a pixel ratio of %d', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    await pressButton('Share');

    expect(await getCaptureSize()).toEqual({ width: 1080, height: 1920 });
    await completeCapture();
  });
});
