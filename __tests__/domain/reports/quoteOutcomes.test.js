import {summarizeQuoteOutcomes} from '~domain/reports/quoteOutcomes';

function summarizeQuotes(quotes) {
  return summarizeQuoteOutcomes(
    quotes.map(quote => ({
      issueDate: '2027-02-01',
      validUntil: '2027-03-15',
      ...quote,
    })),
    {startDate: '2027-02-01', endDate: '2027-02-28'},
    '2027-03-15',
  );
}

test('divides the won quotes by the won, declined and expired ones', () => {
  expect(
    summarizeQuotes([
      {status: 'approved'},
      {status: 'converted'},
      {status: 'converted'},
      {status: 'declined'},
      {status: 'viewed', validUntil: '2027-03-14'},
    ]),
  ).toMatchObject({decidedCount: 5, winRatePct: 60});
});

test.each([
  {status: 'draft'},
  {status: 'sent'},
  {status: 'approved', issueDate: '2027-01-31'},
])('excludes a quote with %j', quote => {
  expect(summarizeQuotes([quote]).winRatePct).toBeNull();
});
