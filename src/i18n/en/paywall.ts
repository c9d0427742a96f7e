export const paywall = {
  allowanceReset: {
    today: 'Your allowance resets today at {{time}}.',
    tomorrow: 'Your allowance resets tomorrow at {{time}}.',
  },
  reasons: {
    template: {
      title: 'Share in every design',
      message: '{{template}} is one of {{premiumCount}} Pro templates.',
    },
    assistant: {
      title: 'Keep the assistant going',
      message: "You've used today's free messages.",
    },
    import: {
      title: 'Import more PDFs',
      message: "You've used today's free imports.",
    },
    upgrade: {
      title: 'Get more with Sayfa Pro',
      message: 'Every template, and more help each day.',
    },
  },
  expiredOn: 'Pro ended on {{date}}.',
  comparison: {
    free: 'Free',
    templates: 'Templates to share',
    assistant: 'Assistant messages a day',
    import: 'PDF imports a day',
    rowLabel: '{{feature}}: {{free}} on Free, {{pro}} on Pro',
  },
  plans: {
    label: 'Plan',
    loading: 'Loading prices',
    monthly: 'Monthly',
    yearly: 'Yearly',
    saving: 'Save {{percent}}%',
    monthlyEquivalent: '{{price}} a month',
    cancelAnyTime: 'Cancel any time',
  },
  renewalTerms: {
    monthly: 'Renews monthly until you cancel in the store.',
    yearly: 'Renews yearly until you cancel in the store.',
  },
  buy: {
    monthly: 'Buy monthly · {{price}}',
    yearly: 'Buy yearly · {{price}}',
  },
  subscribe: 'Subscribe',
  purchasing: 'Completing purchase…',
  restore: 'Restore purchase',
  freeTemplates: 'Free templates',
  activate: 'Activate Pro',
  activating: 'Activating Pro…',
  chooseFreeTemplate: 'Choose a free template',
  offline: "You're offline. Connect to buy or restore Pro.",
  plansFailed: "Couldn't load the prices.",
  outcomes: {
    cancelled: "Purchase cancelled. You haven't been charged.",
    purchaseFailed: "The purchase didn't go through. Try again.",
    restoreFailed: "Couldn't reach the store. Try again.",
    nothingToRestore: 'This store account has no purchase to restore.',
    expired: 'Your earlier subscription has ended.',
    unconfirmed:
      "Your payment went through, but Pro isn't active yet. Your purchase is safe and you won't pay twice.",
    unreachable: "Couldn't check your earlier purchase. Try again in a moment.",
    inUse: 'This purchase belongs to another Sayfa account. Sign in with that account to use it.',
    invalid:
      "The store didn't confirm this purchase. If you were charged, try Restore purchase or ask the store for a refund.",
  },
  success: {
    title: 'You have Sayfa Pro',
    message: 'All {{templateCount}} templates and the higher daily allowance are yours.',
    continue: 'Continue',
  },
  noStore: {
    title: "Subscriptions aren't available",
    template:
      "{{template}} needs Pro, which can't be bought in this version. You can share the same CV in any of the {{freeCount}} free templates.",
    allowance: "Pro can't be bought in this version.",
    upgrade:
      "Pro can't be bought in this version. The {{freeCount}} free templates and your daily allowance are yours to use.",
  },
};
