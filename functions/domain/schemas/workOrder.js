import {z} from 'zod/v3';
import {
  MAX_ADDRESS_LENGTH,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHONE_LENGTH,
} from '../limits.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  epochMsSchema,
  idSchema,
} from './fields.js';
import {signatureSchema, signerNameSchema} from './signature.js';

const MAX_ASSIGNEE_COUNT = 100;

export const MISSING_CLIENT_MESSAGE = 'Choose a client';
export const CHECKLIST_LIMIT_MESSAGE = `A checklist can have at most ${MAX_CHECKLIST_ITEM_COUNT} tasks`;

const checklistItemSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH, 'Describe the task'),
  done: z.boolean(),
});

export const noteSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema(MAX_NOTES_LENGTH, 'Write a note'),
});

/** The fields that an edit replaces. `findWorkOrderIssue` compares them. */
export const workOrderFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a job title'),
  clientId: idSchema.nullable().refine(Boolean, MISSING_CLIENT_MESSAGE),
  clientName: createTextSchema(MAX_NAME_LENGTH),
  clientPhone: createTextSchema(MAX_PHONE_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  assigneeIds: z
    .array(idSchema)
    .max(MAX_ASSIGNEE_COUNT, `Assign at most ${MAX_ASSIGNEE_COUNT} people`),
  start: epochMsSchema,
  end: epochMsSchema,
});

export const newWorkOrderSchema = workOrderFieldsSchema.extend({
  checklistChanges: z
    .array(checklistItemSchema.omit({done: true}))
    .max(MAX_CHECKLIST_ITEM_COUNT, CHECKLIST_LIMIT_MESSAGE)
    .optional(),
  newNote: noteSchema.optional(),
});

/** A null `text` removes the item. `index` positions a new one. */
const checklistChangeSchema = checklistItemSchema
  .extend({
    text: checklistItemSchema.shape.text.nullable(),
    index: z.number().int().nonnegative(),
  })
  .partial({text: true, done: true, index: true});

export const workOrderEditSchema = newWorkOrderSchema
  .extend({
    status: z.enum(['scheduled', 'in_progress', 'cancelled']),
    // One edit can remove every item and add as many.
    checklistChanges: z
      .array(checklistChangeSchema)
      .max(2 * MAX_CHECKLIST_ITEM_COUNT, CHECKLIST_LIMIT_MESSAGE),
  })
  .partial();

export const signOffSchema = z.object({
  signerName: signerNameSchema,
  signature: signatureSchema,
});
