export const CLIENT_ERROR_MESSAGES = {
  'client-has-documents':
    'This client has quotes, invoices or work orders. Archive the client instead.',
};
