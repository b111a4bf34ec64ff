/** A link stays valid across revisions, so it must never show another client. */
export function findClientChangeIssue(quote, {clientId}) {
  if (quote.status === 'draft' || clientId === quote.clientId) {
    return null;
  }
  return {
    field: 'clientId',
    message:
      'A sent quote stays with its client. Duplicate it for another client.',
  };
}
