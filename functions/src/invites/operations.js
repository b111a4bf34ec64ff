import {z} from 'zod/v3';
import {idSchema} from '../../domain/schemas/fields.js';
import {inviteSchema} from '../../domain/schemas/invite.js';
import {acceptInvite} from './acceptInvite.js';
import {declineInvite} from './declineInvite.js';
import {inviteMember} from './inviteMember.js';
import {listReceivedInvites} from './listReceivedInvites.js';
import {revokeInvite} from './revokeInvite.js';
import {sendInvite} from './sendInvite.js';

const inviteRequestSchema = z.object({inviteId: idSchema});

export const INVITE_OPERATIONS = {
  acceptInvite: {
    schema: inviteRequestSchema,
    access: 'signedIn',
    requiresSubscription: false,
    handler: acceptInvite,
  },
  declineInvite: {
    schema: inviteRequestSchema,
    access: 'signedIn',
    requiresSubscription: false,
    handler: declineInvite,
  },
  inviteMember: {
    schema: inviteSchema.extend({requestId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: inviteMember,
  },
  listReceivedInvites: {
    schema: z.object({}),
    access: 'signedIn',
    requiresSubscription: false,
    handler: listReceivedInvites,
  },
  revokeInvite: {
    schema: inviteRequestSchema,
    access: 'owner',
    requiresSubscription: false,
    handler: revokeInvite,
  },
  sendInvite: {
    schema: inviteRequestSchema.extend({requestId: idSchema}),
    access: 'owner',
    requiresSubscription: true,
    handler: sendInvite,
  },
};
