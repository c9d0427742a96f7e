import type { ServerConfig } from '../config';
import { createNativeAuthorizer } from './authorizer/nativeAuthorizer';
import type { Billing } from './billing/types';
import { nativeDevice } from './device/nativeDevice';
import { nativeFileStore } from './files/nativeFileStore';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeKeyValueStore } from './keyValueStore/nativeKeyValueStore';
import { createNativeNetworkMonitor } from './network/nativeNetworkMonitor';
import { nativePdfPicker } from './pdfPicker/nativePdfPicker';
import { NativePdfView } from './pdfView/nativePdfView';
import { nativePhotoPicker } from './photoPicker/nativePhotoPicker';
import { nativeSecretStore } from './secretStore/nativeSecretStore';
import type { Services } from './services';
import { createNativeSharing } from './sharing/nativeSharing';

export function createNativeServices(config: ServerConfig, billing: Billing): Services {
  return {
    apiBaseUrl: config.apiBaseUrl,
    authorizer: createNativeAuthorizer(config),
    billing,
    device: nativeDevice,
    files: nativeFileStore,
    haptics: nativeHaptics,
    keyValueStore: nativeKeyValueStore,
    network: createNativeNetworkMonitor(),
    pdfPicker: nativePdfPicker,
    PdfView: NativePdfView,
    photoPicker: nativePhotoPicker,
    secretStore: nativeSecretStore,
    sharing: createNativeSharing(nativeFileStore),
  };
}
