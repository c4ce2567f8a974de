export const plan = {
  title: 'Plan',
  names: { free: 'Free', premium: 'Premium' },
  usageLabel: 'Free AI applications used',
  usage: '{{used}}/{{limit}}',
  usageSummary: '{{used}} of {{limit}} AI applications used',
  usageExplanation:
    'An application counts once it is sent, and only if AI found the job or drafted an answer.',
  price: 'Premium is {{price}}',
  priceAtCheckout: "You'll see the price before you pay.",
  upgrade: 'Upgrade',
  manage: 'Manage',
  restore: 'Restore purchase',
  offline: 'Reconnect to change your plan.',
  badges: {
    active: 'Active',
    pastDue: 'Payment due',
    canceled: 'Canceled',
    expired: 'Premium ended',
  },
  states: {
    free: 'No card needed',
    active: 'Renews {{date}}',
    pastDue: 'Payment due by {{date}}',
    canceled: 'Ends {{date}}',
    expired: 'Since {{date}}',
  },
  notices: {
    pastDue:
      "Your last payment didn't go through. Update it under Manage to keep Premium.",
    canceled: "You keep Premium until it ends, and won't be charged again.",
    expired: 'Your profile, answers and applications are all still here.',
  },
  paywall: {
    title: 'Apply to more with Premium',
    cappedTitle: 'Keep applying with Premium',
    footnote: 'Basic autofill stays free, with no limit.',
  },
  comparison: {
    autofill: 'Basic autofill',
    queue: 'One-Click Apply queue',
    ai: 'AI-assisted applications',
    applyForMe: 'Apply For Me',
    unlimited: 'Unlimited',
    batchLimit: '200 jobs a\u00A0month',
    included: 'Included',
    notIncluded: 'Not included',
    rowLabel: '{{feature}}. Free: {{free}}. Premium: {{premium}}.',
  },
  outcomes: {
    purchased: 'Welcome to Premium',
    restored: 'Premium is restored',
    pending:
      'Finish your purchase in the checkout. Your plan changes once it goes through.',
    refused: "The purchase didn't go through. Your plan hasn't changed.",
    unavailable:
      "Upgrades aren't available right now. Your plan hasn't changed.",
    timeout: "The store is taking too long. Your plan hasn't changed.",
    failed: "We couldn't reach the store. Your plan hasn't changed.",
    nothingToRestore: "We didn't find an active subscription for this account.",
  },
} as const;
