import { renderPage } from '../../src/pages/layout.js';
import { TEST_LOGINS } from '../testLogins.js';

const STYLES = `<style>
.card button { all: unset; flex: 1; cursor: pointer; }
.card button:active { opacity: 0.6; }
.card button:focus-visible { outline: 2px solid var(--link); }
.card b { display: block; font-weight: 600; }
.card small { color: var(--muted); font-size: 0.8125rem; }
.card li::after { content: '›'; color: var(--muted); font-size: 1.5rem; }
</style>`;

/** The forms post to the page's own URL, which keeps the authorization request in the query. */
export function renderLoginPage(providerName: string, cancelUrl: string): string {
  const logins = Object.values(TEST_LOGINS).map(
    ({ subject, label, description }) =>
      `<li><button name="subject" value="${subject}"><b>${label}</b> <small>${description}</small></button></li>`,
  );
  return renderPage({
    language: 'en',
    title: 'Choose a test login',
    headerLink: `<a href="${cancelUrl}">Cancel</a>`,
    content: `${STYLES}
<p class="lead">In development, this page takes the place of ${providerName}.</p>
<form method="post"><ul class="card">${logins.join('')}</ul></form>
<form method="post">
<label for="subject">Subject</label>
<input id="subject" name="subject" required autocapitalize="none" autocomplete="off" placeholder="Any text makes a new account">
<button class="button primary">Continue</button>
</form>`,
  });
}
