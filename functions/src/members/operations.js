import {z} from 'zod/v3';
import {idSchema} from '../../domain/schemas/fields.js';
import {roleSchema} from '../../domain/schemas/invite.js';
import {changeMemberRole} from './changeMemberRole.js';
import {deactivateMember} from './deactivateMember.js';
import {leaveBusiness} from './leaveBusiness.js';
import {reactivateMember} from './reactivateMember.js';

const memberRequestSchema = z.object({memberId: idSchema});

export const MEMBER_OPERATIONS = {
  // No subscription: a last owner must promote someone before they can leave.
  changeMemberRole: {
    schema: memberRequestSchema.extend({role: roleSchema}),
    access: 'owner',
    requiresSubscription: false,
    handler: changeMemberRole,
  },
  deactivateMember: {
    schema: memberRequestSchema,
    access: 'owner',
    requiresSubscription: false,
    handler: deactivateMember,
  },
  leaveBusiness: {
    schema: z.object({}),
    access: 'member',
    requiresSubscription: false,
    handler: leaveBusiness,
  },
  reactivateMember: {
    schema: memberRequestSchema,
    access: 'owner',
    requiresSubscription: true,
    handler: reactivateMember,
  },
};
