import type { Page } from '@playwright/test';

/** Every key and value of the fakes for AsyncStorage, the keychain and files, as one string. */
export async function readPhoneStorage(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}
