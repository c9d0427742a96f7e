export const settings = {
  title: 'Settings',
  plan: {
    free: 'Free plan',
    pro: { monthly: 'Pro, monthly', yearly: 'Pro, yearly', none: 'Pro' },
    signedInWith: { platform: 'Signed in with Apple', google: 'Signed in with Google' },
    renews: 'Renews on {{date}} unless you cancel.',
    manage: 'Manage',
    assistantMessages: 'Assistant messages',
    pdfImports: 'PDF imports',
    remaining: '{{remaining}} of {{limit}} left',
    loadFailed: "Couldn't load your plan.",
    storeFailed: "Couldn't open the store. Find Subscriptions in your store account.",
  },
  language: 'Language',
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  account: 'Account',
  download: {
    action: 'Download my data',
    failed: "Couldn't prepare your data. Try again.",
    fromCacheTitle: 'This copy may be incomplete',
    fromCacheMessage:
      "We couldn't sync first, so the file has only what's on this phone. Download it again online to include changes from your other phones.",
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your CVs stay in your account and are removed from this phone.',
    unsyncedTitle: "Some changes haven't synced",
    unsyncedMessage_one:
      'Changes to {{count}} CV are only on this phone. If you sign out now, they will be lost.',
    unsyncedMessage_other:
      'Changes to {{count}} CVs are only on this phone. If you sign out now, they will be lost.',
    unsyncedAction: 'Sign out anyway',
  },
  about: 'About',
  version: 'Version',
  licences: {
    title: 'Licences',
    fonts: 'Fonts',
    libraries: 'Libraries',
  },
};
