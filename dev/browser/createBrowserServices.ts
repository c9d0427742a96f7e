import type { Services } from '../../src/adapters/services';
import { createFakeBilling } from '../billing/createFakeBilling';
import { createFakeFileStore } from '../fakes/createFakeFileStore';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createFakeSecretStore } from '../fakes/createFakeSecretStore';
import { DEV_SERVER_CONFIG } from '../serverConfig';
import { createFakeAuthorizer } from './fakes/createFakeAuthorizer';
import { createFakeDevice } from './fakes/createFakeDevice';
import { createFakeNetworkMonitor } from './fakes/createFakeNetworkMonitor';
import { createFakePdfPicker } from './fakes/createFakePdfPicker';
import { createFakePhotoPicker } from './fakes/createFakePhotoPicker';
import { createFakeSharing } from './fakes/createFakeSharing';
import { readFakeOptions } from './fakes/fakeOptions';
import { FakePdfView } from './fakes/FakePdfView';
import { getObjectUrl } from './fakes/objectUrls';
import { openPersistentStore } from './fakes/openPersistentStore';

export async function createBrowserServices(): Promise<Services> {
  const apiBaseUrl: string = import.meta.env.VITE_API_BASE_URL ?? DEV_SERVER_CONFIG.apiBaseUrl;
  const files = createFakeFileStore(await openPersistentStore('files'), getObjectUrl);
  const device = createFakeDevice();
  return {
    apiBaseUrl,
    authorizer: createFakeAuthorizer({ ...DEV_SERVER_CONFIG, apiBaseUrl }),
    billing: createFakeBilling({
      getScenario: () => readFakeOptions().billingScenario,
      keyValueStore: createFakeKeyValueStore(await openPersistentStore('billing')),
      language: device.getPreferredLanguage(),
    }),
    device,
    files,
    haptics: { playEffect() {} },
    keyValueStore: createFakeKeyValueStore(await openPersistentStore('keyValueStore')),
    network: createFakeNetworkMonitor(),
    pdfPicker: createFakePdfPicker(),
    PdfView: FakePdfView,
    photoPicker: createFakePhotoPicker(),
    secretStore: createFakeSecretStore(await openPersistentStore('secretStore')),
    sharing: createFakeSharing(files),
  };
}
