import type { Language } from '../http/commonSchemas.js';
import type { ProblemCode } from '../http/problems.js';
import { renderPage } from './layout.js';

type ErrorText = Record<Language, { title: string; advice: string }>;

const DEFAULT_TEXT: ErrorText = {
  en: { title: 'Something went wrong', advice: 'Go back and try again in a moment.' },
  tr: { title: 'Bir sorun oluştu', advice: 'Geri dönüp biraz sonra yeniden deneyin.' },
};

const TEXT_BY_CODE: Partial<Record<ProblemCode, ErrorText>> = {
  sign_in_failed: {
    en: {
      title: 'This sign-in has expired',
      advice: 'Go back to where you started and sign in again.',
    },
    tr: { title: 'Giriş süresi doldu', advice: 'Başladığınız yere dönüp yeniden giriş yapın.' },
  },
  rate_limited: {
    en: { title: 'Too many attempts', advice: 'Wait a minute, then try again.' },
    tr: { title: 'Çok fazla deneme yapıldı', advice: 'Bir dakika bekleyip yeniden deneyin.' },
  },
  route_not_found: {
    en: { title: 'Page not found', advice: 'Check the address and try again.' },
    tr: { title: 'Sayfa bulunamadı', advice: 'Adresi kontrol edip yeniden deneyin.' },
  },
};

/** What a browser gets in place of a problem document, during sign-in or on the deletion page. */
export function renderErrorPage(code: ProblemCode, language: Language): string {
  const { title, advice } = (TEXT_BY_CODE[code] ?? DEFAULT_TEXT)[language];
  return renderPage({ language, title, content: `<p class="lead">${advice}</p>` });
}
