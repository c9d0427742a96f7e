import type { Request } from 'express';
import type { Language } from '../http/commonSchemas.js';
import { LOGO } from './icons.js';
import { PAGE_STYLES } from './styles.js';

interface Page {
  language: Language;
  title: string;
  content: string;
  headerLink?: string;
}

export function getPreferredLanguage(request: Request): Language {
  return request.acceptsLanguages('en', 'tr') === 'tr' ? 'tr' : 'en';
}

/** Nothing is escaped: every argument must be the server's own HTML, and never request input. */
export function renderPage({ language, title, content, headerLink = '' }: Page): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Sayfa</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<header>${LOGO}<strong>Sayfa</strong>${headerLink}</header>
<main>
<h1>${title}</h1>
${content}
</main>
</body>
</html>`;
}
