import { z } from 'zod';
import { isSameSecret } from '../../auth/crypto.js';
import { FORM_BODY } from '../../http/bodyFormats.js';
import { languageSchema } from '../../http/commonSchemas.js';
import { definePublicRoute } from '../../http/route.js';
import { getPreferredLanguage } from '../../pages/layout.js';
import { deleteAccount } from '../accountDeletion.js';
import { clearDeletionCookie, readDeletionCookie } from './cookies.js';
import { DELETION_PATH, noticeSchema } from './paths.js';
import { findDeletionSummary } from './summary.js';
import { isConfirmationWord } from './text.js';
import { renderConfirmationPage, renderDeletedPage, renderSignInPage } from './views.js';

/** People type and edit this address, so an unknown value counts as absent. */
const pageQuerySchema = z.object({
  language: languageSchema.optional().catch(undefined).meta({ type: 'string' }),
  notice: noticeSchema.optional().catch(undefined).meta({ type: 'string' }),
});

const HTML_RESPONSE = { status: 200, mediaType: 'text/html', schema: z.string() };

const getPageRoute = definePublicRoute({
  method: 'get',
  path: DELETION_PATH,
  operationId: 'getDeletionPage',
  summary: 'The web page for deleting an account without the app',
  query: pageQuerySchema,
  response: { ...HTML_RESPONSE, description: 'The sign-in step, or the confirmation step' },
  async handle({ query, request }, dependencies) {
    const language = query.language ?? getPreferredLanguage(request);
    const cookie = await readDeletionCookie(dependencies, request);
    if (cookie?.step !== 'confirm') {
      return renderSignInPage(language, query.notice);
    }
    const summary = await findDeletionSummary(dependencies, cookie.userId);
    return summary
      ? renderConfirmationPage(language, { ...summary, ...cookie, isWordWrong: false })
      : renderSignInPage(language, query.notice);
  },
});

const submitPageRoute = definePublicRoute({
  method: 'post',
  path: DELETION_PATH,
  operationId: 'submitDeletionPage',
  summary: 'Confirm or cancel the deletion',
  rateLimit: 'signIn',
  query: pageQuerySchema,
  bodyFormat: FORM_BODY,
  body: z.object({
    csrfToken: z.string(),
    word: z.string(),
    isCancelled: z.literal('true').optional(),
  }),
  response: {
    ...HTML_RESPONSE,
    description:
      'The result. HTML with 403 for a bad cookie or csrfToken, and 422 for a wrong word',
  },
  async handle({ query, body, request, response }, dependencies) {
    const language = query.language ?? getPreferredLanguage(request);
    const cookie = await readDeletionCookie(dependencies, request);
    if (cookie?.step !== 'confirm' || !isSameSecret(body.csrfToken, cookie.csrfToken)) {
      response.status(403);
      return renderSignInPage(language, 'expired');
    }
    if (body.isCancelled) {
      clearDeletionCookie(dependencies, response);
      return renderSignInPage(language, undefined);
    }
    const summary = await findDeletionSummary(dependencies, cookie.userId);
    if (summary && !isConfirmationWord(body.word, language)) {
      response.status(422);
      return renderConfirmationPage(language, { ...summary, ...cookie, isWordWrong: true });
    }
    // The cookie stays, so that a resubmission shows the same result. It names a deleted user.
    await deleteAccount(dependencies, cookie.userId);
    return renderDeletedPage(language);
  },
});

export const deletionPageRoutes = [getPageRoute, submitPageRoute];
