import type { Authorizer } from './authorizer/types';
import type { Billing } from './billing/types';
import type { Device } from './device/types';
import type { FileStore } from './files/types';
import type { Haptics } from './haptics/types';
import type { KeyValueStore } from './keyValueStore/types';
import type { NetworkMonitor } from './network/types';
import type { PdfPicker } from './pdfPicker/types';
import type { PdfViewComponent } from './pdfView/types';
import type { PhotoPicker } from './photoPicker/types';
import type { SecretStore } from './secretStore/types';
import type { Sharing } from './sharing/types';

/** Everything that the app needs from outside. An entry point builds it and passes it to `App`. */
export interface Services {
  apiBaseUrl: string;
  authorizer: Authorizer;
  billing: Billing;
  device: Device;
  files: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  network: NetworkMonitor;
  pdfPicker: PdfPicker;
  PdfView: PdfViewComponent;
  photoPicker: PhotoPicker;
  secretStore: SecretStore;
  sharing: Sharing;
}
