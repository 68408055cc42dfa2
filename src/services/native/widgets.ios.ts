import { parseISO } from 'date-fns/parseISO';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import omitBy from 'lodash/omitBy';

import { IosWidget, type IosWidgetProps } from '@/widgets/IosWidget';
import { getWidgetColors, WIDGET_METRICS, WIDGET_URL } from '@/widgets/widgetStyle';

import type { Services } from '..';
import type { WidgetProps, Widgets } from '../widgets';

type ImageServices = Pick<Services, 'device' | 'fileStore' | 'imageProcessor'>;

/** As declared in app.json. */
const WIDGET_NAME = 'ThisWeek';
const IMAGE_SIZE = 256;

function getImageName(props: WidgetProps): string {
  return `${props.illustrationAsset}.png`;
}

function getImageUri(imageName: string): string {
  return `${widgetsDirectory}${imageName}`;
}

/** The extension cannot read the app's bundle, so it gets a small copy in the app group. */
async function writeImage(services: ImageServices, illustration: number, imageName: string) {
  const { device, fileStore, imageProcessor } = services;
  const image = await imageProcessor.decodeImage(await device.getAssetUri(illustration));
  try {
    const options = { format: 'png', quality: 1, width: IMAGE_SIZE, height: IMAGE_SIZE } as const;
    await fileStore.moveFile(await image.encode(options), getImageUri(imageName));
  } finally {
    image.release();
  }
}

function createLayoutProps(props: WidgetProps): IosWidgetProps {
  return {
    // The timeline is stored in UserDefaults, which raises an exception for a null.
    content: omitBy(props, (value) => value === null) as WidgetProps,
    imageUri: getImageUri(getImageName(props)),
    url: WIDGET_URL,
    metrics: WIDGET_METRICS,
    colorsByScheme: { light: getWidgetColors('light'), dark: getWidgetColors('dark') },
  };
}

export function createNativeWidgets(services: ImageServices): Widgets {
  const { fileStore } = services;
  return {
    async updateTimeline(timeline) {
      const images = new Map(
        timeline.map(({ props }) => [getImageName(props), props.illustration]),
      );
      try {
        const storedNames = await fileStore.listFileNames(widgetsDirectory);
        for (const imageName of storedNames) {
          if (!images.has(imageName)) await fileStore.deleteFile(getImageUri(imageName));
        }
        for (const [imageName, illustration] of images) {
          if (!storedNames.includes(imageName)) await writeImage(services, illustration, imageName);
        }
      } finally {
        // A failed image write must not leave the previous timeline on the home screen.
        createWidget(WIDGET_NAME, IosWidget).updateTimeline(
          timeline.map(({ date, props }) => ({
            date: parseISO(date),
            props: createLayoutProps(props),
          })),
        );
      }
    },
  };
}
