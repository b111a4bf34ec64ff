import {z} from 'zod/v3';
import {businessSchema} from './business.js';
import {epochMsSchema} from './fields.js';
import {signatureSchema, signerNameSchema} from './signature.js';

// The business's rate and terms can change before an approval is replayed.
const {taxRatePct, termsText} = businessSchema.shape;

export const approvalSignatureSchema = z.object({
  approvedName: signerNameSchema,
  signature: signatureSchema,
});

/** The fields that an approval SyncOp carries beside the quote's content. */
export const approvalSchema = z.discriminatedUnion('approvalMethod', [
  z.object({
    approvalMethod: z.literal('manual'),
    approvedAt: epochMsSchema,
    taxRatePct: taxRatePct.optional(),
  }),
  approvalSignatureSchema.extend({
    approvalMethod: z.literal('in_person'),
    approvedAt: epochMsSchema,
    taxRatePct,
    termsText,
  }),
]);
