import {DATE_RANGE_PARAM, JSON_PARAM, TRANSIENT_PARAM} from './paramTypes';

const DOCUMENT_PARAMS = {newDraft: JSON_PARAM, isRevision: JSON_PARAM};
const SETUP_TITLE = 'Set up your business';

const TAB_ROUTES = {
  Home: {path: '', title: 'Home'},
  Archive: {path: 'archive', title: 'Archive'},
  Catalog: {path: 'price-book', title: 'Price book'},
  Chat: {path: 'chat', title: 'Chat'},
  Clients: {path: 'clients', title: 'Clients'},
  Invoices: {path: 'invoices', title: 'Invoices'},
  Quotes: {path: 'quotes', title: 'Quotes'},
  Reports: {path: 'reports', title: 'Reports'},
  Schedule: {path: 'schedule', title: 'Schedule'},
  Settings: {path: 'settings', title: 'Settings'},
  WorkOrders: {path: 'work-orders', title: 'Work orders'},
};

const SETUP_ROUTES = {
  SetupProfile: {path: 'setup', title: SETUP_TITLE},
  SetupBilling: {path: 'setup/billing', title: SETUP_TITLE},
  SetupDocuments: {path: 'setup/documents', title: SETUP_TITLE},
};

/** Screen name in src/routes → `{path, title, params}`, or a navigator's `screens`. */
export const ROUTES = {
  Tabs: {screens: TAB_ROUTES},
  ArchiveItem: {path: 'archive/:itemId', title: 'Archive'},
  BillingSettings: {path: 'settings/billing', title: 'Tax and terms'},
  BusinessProfile: {path: 'settings/business', title: 'Business profile'},
  Client: {path: 'clients/:clientId', title: 'Client'},
  Crew: {path: 'settings/crew', title: 'Crew'},
  CsvImport: {path: 'import/:table(clients|catalogItems)', title: 'Import'},
  DeleteAccount: {path: 'settings/delete-account', title: 'Delete account'},
  DocumentPreview: {
    path: 'preview/:kind(quote|invoice)/:documentId',
    title: 'Preview',
    params: DOCUMENT_PARAMS,
  },
  DocumentSettings: {path: 'settings/documents', title: 'Template and numbers'},
  ImportExport: {path: 'settings/import-export', title: 'Import and export'},
  Invoice: {
    path: 'invoices/:invoiceId',
    title: 'Invoice',
    params: DOCUMENT_PARAMS,
  },
  Notifications: {path: 'notifications', title: 'Notifications'},
  OnlinePayments: {path: 'settings/online-payments', title: 'Online payments'},
  Paywall: {
    path: 'plan',
    title: 'Plan',
    params: {hasInterruptedAction: TRANSIENT_PARAM},
  },
  Quote: {path: 'quotes/:quoteId', title: 'Quote', params: DOCUMENT_PARAMS},
  QuoteApproval: {path: 'quotes/:quoteId/approve', title: 'Approve quote'},
  QuoteReport: {
    path: 'reports/quotes/:range',
    title: 'Quote report',
    params: {range: DATE_RANGE_PARAM},
  },
  ReceivablesReport: {path: 'reports/outstanding', title: 'Outstanding report'},
  RejectedChanges: {path: 'changes-not-saved', title: 'Changes not saved'},
  ReminderSettings: {path: 'settings/reminders', title: 'Payment reminders'},
  RevenueReport: {
    path: 'reports/revenue/:range',
    title: 'Revenue report',
    params: {range: DATE_RANGE_PARAM},
  },
  SignOff: {path: 'work-orders/:workOrderId/sign-off', title: 'Sign-off'},
  Subscription: {path: 'settings/subscription', title: 'Subscription'},
  Thread: {path: 'chat/:channel', title: 'Chat'},
  WorkOrder: {path: 'work-orders/:workOrderId', title: 'Work order'},
  WorkOrderForm: {
    path: 'work-orders/edit',
    title: 'Work order',
    params: {start: JSON_PARAM, assigneeIds: JSON_PARAM},
  },

  SignIn: {path: 'sign-in', title: 'Sign in'},
  SignInCode: {
    path: 'sign-in/code',
    title: 'Sign in',
    params: {email: TRANSIENT_PARAM, resendAt: TRANSIENT_PARAM},
  },
  ...SETUP_ROUTES,
  Deactivated: {path: 'account', title: 'Account'},
  Setup: {path: 'new-business', screens: SETUP_ROUTES},
};
