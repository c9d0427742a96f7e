export const signIn = {
  headline: "A CV you'll be\nglad to send.",
  description: 'Enter your details once, pick a design and share a clean A4\u00A0PDF.',
  continueWith: { platform: 'Continue with Apple', google: 'Continue with Google' },
  offline: 'Connect to sign in',
  failed: "Couldn't sign you in.",
  notices: {
    accountDeleted: 'Your account and all its data have been deleted.',
    sessionExpired: 'Your session has ended. Sign in again to pick up where you left off.',
  },
  privacy: 'No ads. Your data is never sold.',
};
