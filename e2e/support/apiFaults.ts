import type { Page, Route } from '@playwright/test';
import { getServerUrls } from './serverUrls';

/**
 * Passes the app's requests for `route`, such as `DELETE /account`, to `handleRoute` in place of
 * the server. A `*` stands for one path segment. Resolves to a function that ends the interception.
 */
export async function interceptApi(
  page: Page,
  route: string,
  handleRoute: (route: Route) => unknown,
) {
  const [method, path] = route.split(' ');
  let isActive = true;
  await page.route(`${getServerUrls().apiUrl}${path}`, match =>
    isActive && match.request().method() === method ? handleRoute(match) : match.fallback(),
  );
  // `page.unroute` would release a request that `handleRoute` is still working on.
  return async () => {
    isActive = false;
  };
}

export function dropRequest(route: Route) {
  return route.abort();
}

export async function dropResponse(route: Route) {
  await route.fetch();
  await route.abort();
}

export function stallRequest() {}
