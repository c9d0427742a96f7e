import type { Provider } from '../../generated';

export type AuthorizationResult =
  { status: 'authorized'; idToken: string } | { status: 'cancelled' };

export interface Authorizer {
  /** Runs the provider's OAuth flow. Rejects on every failure other than a cancellation. */
  authorize(provider: Provider): Promise<AuthorizationResult>;
}
