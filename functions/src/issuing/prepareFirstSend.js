import {getLocalDate} from '../../domain/dates/calendar.js';
import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {getTaxRatePct} from '../../domain/documents/pricing.js';
import {createDocumentSnapshot} from '../../domain/documents/snapshot.js';
import {queryByBusiness} from '../firestore/records.js';
import {createPublicToken} from '../pages/publicTokens.js';

const NUMBERING = {
  quote: {counterField: 'nextQuoteNumber', getPrefix: () => 'Q-'},
  invoice: {
    counterField: 'nextNumber',
    getPrefix: business => business.invoicePrefix,
  },
};

/**
 * A new prefix can repeat a number: `A1` + 1001 equals `A` + 11001. The query
 * needs no lock, because every assignment also writes the business's counter.
 */
async function isNumberUsed(db, {kind, business, number}) {
  const {empty} = await queryByBusiness(
    db,
    DOCUMENT_KINDS[kind].table,
    business.id,
  )
    .where('number', '==', number)
    .select()
    .limit(1)
    .get();
  return !empty;
}

/**
 * Returns the `documentChanges` that issue a draft, and the `businessChanges`
 * that consume its number. The transaction that read `business` writes both.
 */
export async function prepareFirstSend(
  {db, clock},
  {kind, document, business, client},
) {
  const {counterField, getPrefix} = NUMBERING[kind];
  let counter = business[counterField];
  let number;
  do {
    number = `${getPrefix(business)}${counter}`;
    counter += 1;
  } while (await isNumberUsed(db, {kind, business, number}));

  const sentAt = clock.now();
  return {
    documentChanges: {
      status: 'sent',
      number,
      publicToken: createPublicToken(),
      issueDate: getLocalDate(sentAt, business.timeZone),
      sentAt,
      taxRatePct: getTaxRatePct(document, business),
      snapshot: createDocumentSnapshot({business, client}),
    },
    businessChanges: {[counterField]: counter, currencyLocked: true},
  };
}
