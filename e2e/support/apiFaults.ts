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
  const pattern = `${getServerUrls().apiUrl}${path}`;
  function handleMatch(match: Route) {
    return match.request().method() === method ? handleRoute(match) : match.fallback();
  }
  await page.route(pattern, handleMatch);
  return () => page.unroute(pattern, handleMatch);
}

export function dropRequest(route: Route) {
  return route.abort();
}

export async function dropResponse(route: Route) {
  await route.fetch();
  await route.abort();
}

export function stallRequest() {}
