import type { Analytics } from './analytics';
import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { Device } from './device';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { ImageProcessor } from './imageProcessor';
import type { KeyValueStore } from './keyValueStore';
import type { PhotoLibrary } from './photoLibrary';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { ViewCapture } from './viewCapture';
import type { Widgets } from './widgets';

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  analytics: Analytics;
  authentication: Authentication;
  billing: Billing;
  device: Device;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  printer: Printer;
  reminders: Reminders;
  sharing: Sharing;
  viewCapture: ViewCapture;
  widgets: Widgets;
}
