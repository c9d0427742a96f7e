import { readFile, writeFile } from 'node:fs/promises';
import { expect, test, type Page, type Route } from '@playwright/test';
import type { FakeOptions } from '../../dev/browser/fakes/fakeOptions';
import { fetchTestIdToken } from '../../server/dev/signInClient';
import type { Account } from './account';
import { readPhoneStorage } from './phoneStorage';
import { createSamplePhoto } from './samplePhoto';
import { getServerUrls } from './serverUrls';

type Action = () => Promise<unknown>;

/** A file's path, or its name and content. */
type PickedFile = string | { name: string; buffer: Buffer };

/** Playwright hands the browser a path at once, but takes seconds to copy in a large buffer. */
async function saveToDisk(file: PickedFile): Promise<string> {
  if (typeof file === 'string') {
    return file;
  }
  const filePath = test.info().outputPath(file.name);
  await writeFile(filePath, file.buffer);
  return filePath;
}

function abortRequest(route: Route) {
  return route.abort('internetdisconnected');
}

/** The app in one browser context: what a user does to the device rather than inside a screen. */
export class Phone {
  private readonly apiPattern = `${getServerUrls().apiUrl}/**`;
  private readonly signInButton;
  private fakeOptions: FakeOptions = {};

  constructor(readonly page: Page) {
    this.signInButton = page.getByRole('button', { name: /Google/ });
  }

  async open() {
    await this.page.goto(`${getServerUrls().previewUrl}/`);
  }

  /** Force-quits and relaunches: memory is lost, storage stays. */
  async reopen() {
    await this.page.reload();
  }

  /** The app shows a fetched list before it has stored it, so this waits for that write first. */
  async reopenOffline() {
    await expect.poll(() => readPhoneStorage(this.page)).toContain('isListComplete');
    await this.goOffline();
    await this.reopen();
  }

  /** Opens the app if necessary and signs in without the identity provider's page. */
  async signIn({ subject }: Pick<Account, 'subject'>) {
    const idToken = await fetchTestIdToken({ baseUrl: getServerUrls().apiUrl, subject });
    await this.setFakeOptions({ idToken });
    await this.signInButton.click();
    await this.waitForSignIn();
    await this.setFakeOptions({ idToken: undefined });
  }

  /** Presses the Google button and resolves to the identity provider's page. */
  async openProviderPage(): Promise<Page> {
    await this.openOnce();
    const [providerPage] = await Promise.all([
      this.page.context().waitForEvent('page'),
      this.signInButton.click(),
    ]);
    return providerPage;
  }

  async signInThroughProvider({ subject }: Pick<Account, 'subject'>) {
    const providerPage = await this.openProviderPage();
    await providerPage.getByRole('textbox', { name: 'Subject' }).fill(subject);
    await providerPage.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
    await this.waitForSignIn();
  }

  /** Cuts off only the API: the browser's own offline mode would stop the app from reopening. */
  async goOffline() {
    await this.page.context().route(this.apiPattern, abortRequest);
    await this.setFakeOptions({ isOffline: true });
  }

  async goOnline() {
    await this.page.context().unroute(this.apiPattern, abortRequest);
    await this.setFakeOptions({ isOffline: false });
  }

  async setFakeOptions(options: FakeOptions) {
    this.fakeOptions = { ...this.fakeOptions, ...options };
    await this.openOnce();
    await this.page.evaluate(json => {
      localStorage.setItem('fakeOptions', json);
      // The browser fires this event only in other tabs.
      window.dispatchEvent(new StorageEvent('storage'));
    }, JSON.stringify(this.fakeOptions));
  }

  /** Answers the photo or document picker that `action` opens. */
  async chooseFile(action: Action, file: PickedFile) {
    const filePath = await saveToDisk(file);
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await fileChooser.setFiles(filePath);
  }

  /** Picks a sample photo in the picker that `action` opens, and stops at the crop screen. */
  async openCropScreen(action: Action) {
    const buffer = await createSamplePhoto();
    await this.chooseFile(action, { name: 'photo.jpg', buffer });
    await expect(this.page.locator('.crop-mask')).toBeVisible();
  }

  async pickPhoto(action: Action) {
    await this.openCropScreen(action);
    await this.page.locator('.system-dialog button.primary').click();
  }

  /** Resolves to the file that `action` shares or saves. */
  async receiveFile(action: Action) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  private async openOnce() {
    if (this.page.url() === 'about:blank') {
      await this.open();
    }
  }

  private async waitForSignIn() {
    await expect(this.signInButton).toHaveCount(0);
  }
}
