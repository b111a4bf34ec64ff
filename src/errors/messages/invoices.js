export const INVOICE_ERROR_MESSAGES = {
  'client-has-no-email':
    'This client has no email. Add one, or share the link instead.',
  'draft-has-payments':
    'This draft has a deposit. Reverse the deposit before you delete it.',
  'has-online-payment': 'This invoice was paid online, so it can’t be voided.',
  'invoice-not-sent':
    'This invoice hasn’t been sent. Delete the draft instead.',
  'invoice-paid': 'This invoice has been paid, so it can’t be changed.',
  'invoice-sent':
    'This invoice has been sent. To correct it, use Void and duplicate.',
  'invoice-void': 'This invoice has been voided.',
  'online-payment': 'This was paid online. Refund it in Stripe instead.',
  'version-mismatch':
    'This was changed on another device. Check it, then send it again.',
};
