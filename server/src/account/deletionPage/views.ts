import type { Language } from '../../http/commonSchemas.js';
import { renderIcon } from '../../pages/icons.js';
import { renderPage } from '../../pages/layout.js';
import { createPageUrl, DELETION_PATH, type Notice } from './paths.js';
import type { DeletionSummary } from './summary.js';
import { DELETION_TEXT } from './text.js';

const PROVIDER_NAMES = { platform: 'Apple', google: 'Google' };
const APP_STORE_LINK = '<a href="https://apps.apple.com/account/subscriptions">App Store</a>';
const GOOGLE_PLAY_LINK =
  '<a href="https://play.google.com/store/account/subscriptions">Google Play</a>';

interface Confirmation extends DeletionSummary {
  csrfToken: string;
  isWordWrong: boolean;
}

function renderLanguageLink(language: Language): string {
  const other = language === 'en' ? 'tr' : 'en';
  return `<a href="${createPageUrl(other)}" lang="${other}">${DELETION_TEXT[other].languageName}</a>`;
}

function renderErasedData(language: Language, cvLabel: string, photoLabel?: string): string {
  return `<ul class="card">
<li>${renderIcon('page')}${cvLabel}</li>
${photoLabel ? `<li>${renderIcon('photo')}${photoLabel}</li>` : ''}
<li>${renderIcon('key')}${DELETION_TEXT[language].history}</li>
</ul>`;
}

export function renderSignInPage(language: Language, notice: Notice | undefined): string {
  const text = DELETION_TEXT[language];
  const signInUrl = `${DELETION_PATH}/sign-in?language=${language}&amp;provider=`;
  return renderPage({
    language,
    title: text.signInTitle,
    headerLink: renderLanguageLink(language),
    content: `<p class="lead">${text.signInLead}</p>
${notice ? `<p class="banner error" role="alert">${text.notices[notice]}</p>` : ''}
<h2>${text.erasedHeading}</h2>
${renderErasedData(language, text.allCvs, text.allPhotos)}
<p class="note">${text.keptRecord}</p>
<a class="button primary" href="${signInUrl}platform">${text.continueWith.platform}</a>
<a class="button" href="${signInUrl}google">${text.continueWith.google}</a>`,
  });
}

function renderConfirmationForm(language: Language, { csrfToken, isWordWrong }: Confirmation) {
  const text = DELETION_TEXT[language];
  const errorAttributes = 'aria-invalid="true" aria-describedby="word-error" autofocus';
  const errorText = text.wrongWord(text.confirmationWord);
  return `<form method="post" action="${createPageUrl(language)}">
<input type="hidden" name="csrfToken" value="${csrfToken}">
<label for="word">${text.confirmationLabel(`<strong>${text.confirmationWord}</strong>`)}</label>
<input id="word" name="word" required autocomplete="off" autocapitalize="characters" spellcheck="false" ${isWordWrong ? errorAttributes : ''}>
${isWordWrong ? `<p id="word-error" class="field-error" role="alert">${errorText}</p>` : ''}
<button class="button danger">${text.delete}</button>
<button class="button plain" name="isCancelled" value="true" formnovalidate>${text.keep}</button>
</form>`;
}

export function renderConfirmationPage(language: Language, confirmation: Confirmation): string {
  const text = DELETION_TEXT[language];
  const { provider, cvCount, photoCount, isSubscriber } = confirmation;
  const photoLabel = photoCount > 0 ? text.photoCount(photoCount) : undefined;
  return renderPage({
    language,
    title: text.confirmTitle,
    headerLink: renderLanguageLink(language),
    content: `<p class="lead">${text.confirmLead(PROVIDER_NAMES[provider])}</p>
${renderErasedData(language, text.cvCount(cvCount), photoLabel)}
<p class="note">${text.keptRecord} ${text.downloadFirst}</p>
${isSubscriber ? `<p class="banner">${text.subscription(APP_STORE_LINK, GOOGLE_PLAY_LINK)}</p>` : ''}
${renderConfirmationForm(language, confirmation)}`,
  });
}

export function renderDeletedPage(language: Language): string {
  const text = DELETION_TEXT[language];
  return renderPage({
    language,
    title: text.deletedTitle,
    content: `<div class="success">${renderIcon('check')}</div>
<p class="lead">${text.deletedLead}</p>
<p class="note">${text.keptRecord}</p>`,
  });
}
