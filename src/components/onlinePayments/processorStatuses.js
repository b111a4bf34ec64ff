/** By `processorStatus`. `setupLabel` names the button that opens onboarding. */
export const PROCESSOR_STATUSES = {
  not_connected: {
    label: 'Not connected',
    tone: 'grey',
    title: 'Get paid by card',
    message:
      'Connect Stripe and every invoice link gets a Pay button. The money goes to your bank, and the invoice is marked paid for you.',
    setupLabel: 'Connect Stripe',
  },
  incomplete: {
    label: 'Setup incomplete',
    tone: 'orange',
    title: 'Finish setting up',
    message:
      'Stripe needs more details, or is still checking the ones you gave. Until then, clients see your payment instructions.',
    setupLabel: 'Continue setup',
  },
  active: {
    label: 'Active',
    tone: 'green',
    title: 'Clients can pay by card',
    message:
      'Your invoice links have a Pay button. Payouts and refunds are in your Stripe dashboard.',
    hasDashboard: true,
  },
  restricted: {
    label: 'Restricted',
    tone: 'red',
    title: 'Card payments are paused',
    message:
      'Stripe has restricted your account and can tell you why. For now, clients see your payment instructions.',
    setupLabel: 'Resolve with Stripe',
    hasDashboard: true,
  },
};
