import { accountRoutes } from './account/accountRoutes.js';
import { deletionPageRoutes } from './account/deletionPage/pageRoutes.js';
import { deletionSignInRoutes } from './account/deletionPage/signInRoutes.js';
import { assistantRoute } from './assistant/assistantRoute.js';
import { appleNotificationRoute } from './auth/appleNotificationRoute.js';
import { relayRoutes } from './auth/relayRoutes.js';
import { sessionRoutes } from './auth/sessionRoutes.js';
import { cvRoutes } from './cvs/cvRoutes.js';
import { purchaseRoute } from './entitlements/purchaseRoute.js';
import { healthRoute } from './http/healthRoute.js';
import type { Route } from './http/route.js';
import { importRoute } from './import/importRoute.js';

export const routes: Route[] = [
  healthRoute,
  ...relayRoutes,
  ...sessionRoutes,
  appleNotificationRoute,
  ...accountRoutes,
  ...deletionPageRoutes,
  ...deletionSignInRoutes,
  ...cvRoutes,
  purchaseRoute,
  assistantRoute,
  importRoute,
];
