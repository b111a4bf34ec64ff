import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {requireRecord} from '../firestore/records.js';
import {createDocumentPdf} from './createDocumentPdf.js';

export async function previewDocumentPdf(
  context,
  {kind, documentId, isRevision},
) {
  const {db, business} = context;
  const document = requireRecord(
    await db.doc(`${DOCUMENT_KINDS[kind].table}/${documentId}`).get(),
    business.id,
  );
  const {fileName, data} = await createDocumentPdf(context, {
    kind,
    document: isRevision
      ? {...document, ...document.pendingRevision}
      : document,
  });
  return {fileName, base64: data.toString('base64')};
}
