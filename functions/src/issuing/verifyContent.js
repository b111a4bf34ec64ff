import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {calculateDocumentTotals} from '../../domain/documents/pricing.js';
import {findSendIssue} from '../../domain/documents/validation.js';
import {OperationError} from '../operations/OperationError.js';
import {assertNoIssue, parseInput} from '../operations/parseInput.js';

/**
 * Validates the stored `document`, whose lines the rules cannot check. Returns
 * its content with recalculated totals, provided that this equals
 * `expectedContent`, the version that the owner saw.
 */
export function verifyContent({kind, document, business, expectedContent}) {
  const storedContent = parseInput(DOCUMENT_KINDS[kind].schema, document);
  assertNoIssue(findSendIssue(document, business));

  const content = {
    ...storedContent,
    ...calculateDocumentTotals(document, business),
  };
  // The schema gives both the same key order. JSON equates a stored -0 (a zero
  // discount) with the 0 that a request carries.
  const differingField = Object.keys(content).find(
    field =>
      JSON.stringify(content[field]) !== JSON.stringify(expectedContent[field]),
  );
  if (differingField) {
    throw new OperationError(
      'version-mismatch',
      `field ${differingField} of ${kind} ${document.id} differs from expectedContent`,
    );
  }
  return content;
}
