const RECEIVED_NOTICE = {
  tone: 'green',
  title: 'Payment received',
  message: 'Thank you. We’re emailing your receipt.',
};

const PROCESSING_NOTICE = {
  tone: 'grey',
  title: 'Your payment is processing',
  message:
    'There’s no need to pay again. We’ll email your receipt once it goes through.',
  isAwaitingResult: true,
};

const UNCONFIRMED_NOTICE = {
  tone: 'grey',
  title: 'We can’t confirm your payment yet',
  message:
    'If you paid, there’s no need to pay again. We’ll email your receipt once it’s confirmed.',
  isAwaitingResult: true,
};

const FAILED_NOTICE = {
  tone: 'red',
  title: 'Your payment didn’t go through',
  message: 'You weren’t charged. Try again, or use another card.',
};

/** By the `notice` query parameter that a failed checkout request redirects to. */
const REQUEST_NOTICES = {
  changed: {
    tone: 'grey',
    title: 'This invoice was just updated',
    message: 'Check the amount before you pay.',
  },
  unavailable: {
    tone: 'red',
    title: 'We couldn’t open the checkout',
    message: 'The card service isn’t responding. Try again in a minute.',
    isRetryable: true,
  },
  rejected: {
    tone: 'red',
    title: 'This can’t be paid by card right now',
    message: 'Please contact us to pay another way.',
    isRetryable: true,
  },
};

/** Returns the notice of an invoice's page, or null. */
export function describePaymentNotice({status, checkout}, noticeName) {
  if (checkout?.status === 'processing') {
    return PROCESSING_NOTICE;
  }
  if (noticeName === 'returned' && checkout?.status === 'paid') {
    return RECEIVED_NOTICE;
  }
  if (status === 'paid') {
    return null;
  }
  if (noticeName === 'unconfirmed' && checkout?.status === 'open') {
    return UNCONFIRMED_NOTICE;
  }
  if (Object.hasOwn(REQUEST_NOTICES, noticeName)) {
    return REQUEST_NOTICES[noticeName];
  }
  return checkout?.status === 'failed' ? FAILED_NOTICE : null;
}
