import {randomUUID} from 'node:crypto';
import {INITIAL_BUSINESS_FIELDS} from '~server/businesses/initialFields';
import {TEST_BUSINESS_CONTENT} from '../businessContent';
import {createTestRecord} from './records';

/** Test files that share a project or an inbox must not share an address. */
export function createTestEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an Auth user without a business, and returns `{uid, email}`. */
export async function createTestUser({auth}, email = createTestEmail()) {
  const {uid} = await auth.createUser({email, emailVerified: true});
  return {uid, email};
}

/** Creates an active crew member and its Auth user. */
export async function createTestMember(context, business, overrides = {}) {
  const {uid, email} = await createTestUser(context, overrides.email);
  return createTestRecord(context, 'members', {
    id: uid,
    businessId: business.id,
    authUserId: uid,
    name: 'Sam Carter',
    email,
    role: 'crew',
    active: true,
    ...overrides,
  });
}

/** Returns `{business, owner}`. The subscription is active by default. */
export async function createTestBusiness(context, overrides = {}) {
  const {id = randomUUID()} = overrides;
  const owner = await createTestMember(
    context,
    {id},
    {name: 'Dana Reyes', role: 'owner'},
  );
  const business = await createTestRecord(context, 'businesses', {
    ...TEST_BUSINESS_CONTENT,
    ...INITIAL_BUSINESS_FIELDS,
    id,
    businessId: id,
    ownerId: owner.id,
    subscriptionActive: true,
    ...overrides,
  });
  return {business, owner};
}

export function createTestClient(context, business, overrides = {}) {
  return createTestRecord(context, 'clients', {
    businessId: business.id,
    ownerId: business.ownerId,
    name: 'Maria Lopez',
    email: createTestEmail('client'),
    phone: '(512) 555-0142',
    address: '18 Oak Street, Austin, TX 78704',
    archived: false,
    ...overrides,
  });
}
