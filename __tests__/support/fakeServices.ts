import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { createFakeSecretStore } from '../../dev/fakes/createFakeSecretStore';
import type { Services } from '../../src/adapters/services';

export function createFakeNetwork(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createFakeDevice() {
  const listeners = new Set<() => void>();
  return {
    getPreferredLanguage: jest.fn(() => 'en'),
    setAppearance: jest.fn(),
    openAppSettings: jest.fn(async () => {}),
    openSubscriptionSettings: jest.fn(async () => {}),
    subscribeToForeground(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    enterForeground() {
      listeners.forEach(listener => listener());
    },
  };
}

/**
 * Storage, secrets and files work in memory. Everything that shows system UI is a `jest.fn`,
 * so a test scripts it with `mockResolvedValue`. Pass the same result again to model a relaunch.
 */
export function createFakeServices(overrides: Partial<Services> = {}) {
  return {
    apiBaseUrl: 'http://api.test',
    authorizer: {
      authorize: jest.fn(async () => ({ status: 'authorized', idToken: 'id-token' })),
    },
    billing: {
      getPlans: jest.fn(async () => []),
      purchase: jest.fn(async () => ({ status: 'cancelled' })),
      restore: jest.fn(async () => null),
      getEntitlement: jest.fn(async () => null),
    },
    device: createFakeDevice(),
    files: createFakeFileStore(),
    haptics: { playEffect: jest.fn() },
    keyValueStore: createFakeKeyValueStore(),
    network: createFakeNetwork(),
    pdfPicker: { pickPdf: jest.fn(async () => null) },
    PdfView: jest.fn(() => null),
    photoPicker: { pickPhoto: jest.fn(async () => ({ status: 'cancelled' })) },
    secretStore: createFakeSecretStore(),
    sharing: { shareFile: jest.fn(async () => {}), saveFile: null },
    ...overrides,
  };
}
