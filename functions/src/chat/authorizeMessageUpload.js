import {idSchema} from '../../domain/schemas/fields.js';
import {authorizeCaller} from '../operations/authorizeCaller.js';
import {parseInput} from '../operations/parseInput.js';
import {assertChannelAccess} from './assertChannelAccess.js';

/** Gives a photo the readers of its channel: the team's without a `workOrderId`. */
export async function authorizeMessageUpload(context, user, query) {
  const {member} = await authorizeCaller(context, user, {
    access: 'member',
    requiresSubscription: true,
  });
  const {businessId} = member;
  const workOrderId = parseInput(idSchema.optional(), query.workOrderId);
  if (!workOrderId) {
    return {businessId, scope: 'member'};
  }
  await assertChannelAccess({...context, member}, workOrderId);
  return {businessId, scope: 'workOrder', workOrderId};
}
