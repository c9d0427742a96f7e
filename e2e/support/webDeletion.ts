import type { Page } from '@playwright/test';
import { getServerUrls } from './serverUrls';

export async function openDeletionPage(page: Page) {
  await page.goto(`${getServerUrls().apiUrl}/account/deletion`);
}

export async function openGoogleLogin(page: Page) {
  await page.getByRole('link', { name: /Google/ }).click();
}

export async function submitSubject(page: Page, subject: string) {
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function signInOnDeletionPage(page: Page, subject: string) {
  await openDeletionPage(page);
  await openGoogleLogin(page);
  await submitSubject(page, subject);
}

/** Submits with the Enter key, which must select the delete button and not the one that cancels. */
export async function submitConfirmationWord(page: Page, word: string) {
  await page.getByRole('textbox', { name: /DELETE|SİL/ }).fill(word);
  await page.keyboard.press('Enter');
}
