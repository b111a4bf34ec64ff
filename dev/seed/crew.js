import {randomUUID} from 'node:crypto';
import {runOperation} from '../../functions/src/operations/runOperation.js';
import {TEST_LOGINS} from '../testLogins.js';
import {runOwnerOperation} from './operations.js';

async function addMember(context, login) {
  const {name, email, role} = login;
  const {inviteId} = await runOwnerOperation(context, 'inviteMember', {
    name,
    email,
    role,
    requestId: randomUUID(),
  });
  await runOperation(context, login, {name: 'acceptInvite', input: {inviteId}});
}

export const CREW_STEPS = Object.values(TEST_LOGINS)
  .filter(login => login.role === 'crew')
  .map(login => ({daysAgo: 220, run: context => addMember(context, login)}));
