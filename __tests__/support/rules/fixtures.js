import {TEST_BUSINESS_CONTENT} from '../businessContent';

export const BUSINESS_ID = 'business';
export const OTHER_BUSINESS_ID = 'otherBusiness';
export const CREATED_AT = 1700000000000;
export const UPDATED_AT = 1700000060000;

export const COMMON_FIELDS = {
  businessId: BUSINESS_ID,
  createdAt: CREATED_AT,
  updatedAt: UPDATED_AT,
};

/** Keyed by uid. */
export const MEMBERS = {
  owner: {role: 'owner', active: true},
  secondOwner: {role: 'owner', active: true},
  assignedCrew: {role: 'crew', active: true},
  unassignedCrew: {role: 'crew', active: true},
  inactiveOwner: {role: 'owner', active: false},
  inactiveCrew: {role: 'crew', active: false},
  otherBusinessOwner: {
    role: 'owner',
    active: true,
    businessId: OTHER_BUSINESS_ID,
  },
};

export const CALLERS = [...Object.keys(MEMBERS), 'nonMember', 'signedOut'];
export const OWNERS = ['owner', 'secondOwner'];
export const OWNERS_AND_ASSIGNEES = [...OWNERS, 'assignedCrew'];
export const ACTIVE_MEMBERS = [...OWNERS_AND_ASSIGNEES, 'unassignedCrew'];

export const WORK_ORDER_ID = 'workOrder';
export const OTHER_BUSINESS_WORK_ORDER_ID = 'otherBusinessWorkOrder';

/** The last two assignees show that an assignment alone grants no access. */
export const WORK_ORDER = {
  title: 'Replace water heater',
  status: 'scheduled',
  assigneeIds: ['assignedCrew', 'inactiveCrew', 'otherBusinessOwner'],
};

/** Rules distinguish integers from floats, so `taxRatePct` is fractional. */
export const BUSINESS_CONTENT = {...TEST_BUSINESS_CONTENT, taxRatePct: 8.25};

export const CLIENT_CONTENT = {
  name: 'Dana Whitfield',
  email: 'dana@example.com',
  phone: '',
  address: '',
  archived: false,
};

export const LINE_ITEM = {
  id: 'lineItem',
  description: 'Labor',
  qty: 1.5,
  unitPrice: 8500,
  taxable: false,
  sort: 0,
};

const DOCUMENT_CONTENT = {
  clientId: 'client',
  lineItems: [LINE_ITEM],
  notes: '',
  subtotal: 12750,
  tax: 0,
  total: 12750,
};

export const QUOTE_CONTENT = {...DOCUMENT_CONTENT, validUntil: '2027-03-31'};

export const INVOICE_CONTENT = {
  ...DOCUMENT_CONTENT,
  dueDate: '2027-03-31',
  reminderDays: [-3, 0, 7],
};
