import {findClientChangeIssue} from '../../domain/quotes/revisions.js';
import {getParties} from '../issuing/getParties.js';
import {prepareFirstSend} from '../issuing/prepareFirstSend.js';
import {verifyContent} from '../issuing/verifyContent.js';
import {assertNoIssue} from '../operations/parseInput.js';

/**
 * Prepares to show `quote`, with `edits` applied, to its client. Returns
 * `{business, client, changes, businessChanges}`; the last is set only for a
 * draft, which consumes a number. It writes nothing.
 */
export async function preparePublication(
  context,
  transaction,
  {quote, edits, expectedContent},
) {
  const document = {...quote, ...edits};
  assertNoIssue(findClientChangeIssue(quote, document));
  const parties = await getParties(context, transaction, document);
  const records = {kind: 'quote', document, ...parties};
  const content = verifyContent({...records, expectedContent});
  if (quote.status !== 'draft') {
    return {...parties, changes: content, businessChanges: null};
  }

  const {documentChanges, businessChanges} = await prepareFirstSend(
    context,
    records,
  );
  return {
    ...parties,
    changes: {...content, ...documentChanges, revision: 1},
    businessChanges,
  };
}
