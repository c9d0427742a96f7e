import { onTestFinished } from 'vitest';

/** Listens to an oauth2-mock-server event until the test ends. */
export function addProviderHook(service, event: string, listener: (...values) => void): void {
  service.on(event, listener);
  onTestFinished(() => void service.off(event, listener));
}

/** Records the refresh tokens that the fake Apple issues, and the requests to revoke one. */
export function observeApple(server) {
  const apple = { issuedTokens: [] as string[], revocations: [], revocationStatus: 200 };
  addProviderHook(server.identity.apple, 'beforeResponse', response => {
    apple.issuedTokens.push(response.body.refresh_token);
  });
  addProviderHook(server.identity.apple, 'beforeRevoke', (response, request) => {
    apple.revocations.push(request.body);
    response.statusCode = apple.revocationStatus;
  });
  return apple;
}
