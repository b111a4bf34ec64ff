import {randomUUID} from 'node:crypto';
import {createTestBusiness, createTestMember, runOperationAs} from './server';

/** Returns `{business, owner, member}`. The member is Sam Carter. */
export async function createTestCrew(context, businessOverrides) {
  const {business, owner} = await createTestBusiness(
    context,
    businessOverrides,
  );
  return {business, owner, member: await createTestMember(context, business)};
}

/** Returns `{inviteId}`. */
export function inviteTestUser(context, owner, {email}, overrides) {
  return runOperationAs(context, owner, 'inviteMember', {
    name: 'Priya Shah',
    email,
    role: 'crew',
    requestId: randomUUID(),
    ...overrides,
  });
}
