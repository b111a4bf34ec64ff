import {z} from 'zod/v3';
import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {idSchema} from '../../domain/schemas/fields.js';
import {previewDocumentPdf} from './previewDocumentPdf.js';

export const PAGE_OPERATIONS = {
  previewDocumentPdf: {
    schema: z.object({
      kind: z.enum(Object.keys(DOCUMENT_KINDS)),
      documentId: idSchema,
      isRevision: z.boolean().default(false),
    }),
    access: 'owner',
    requiresSubscription: false,
    handler: previewDocumentPdf,
  },
};
