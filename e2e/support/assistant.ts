import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function openAssistant(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('editor.assistant') }).click();
}

export async function closeAssistant(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('common.close') }).click();
}

export async function sendMessage(page: Page, t: TFunction, text: string) {
  await page.getByRole('textbox', { name: t('assistant.message') }).fill(text);
  await page.getByRole('button', { name: t('assistant.send') }).click();
}
