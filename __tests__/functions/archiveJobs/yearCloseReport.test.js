import {getPackId} from '~domain/archive/yearClose';
import {extractZip, readStoredFile, runTestJob} from '~support/archive';
import {extractPdfText} from '~support/pdf';
import {getTestRecord} from '~support/server';
import {createTwoYearBusiness} from '~support/twoYearBusiness';

let files;
let summaryText;

beforeAll(async () => {
  const fixture = await createTwoYearBusiness();
  await runTestJob(fixture, 'closeYear', {year: 2024});
  const packId = getPackId(fixture.business.id, 2024);
  const pack = await getTestRecord(fixture.context, 'archiveItems', packId);
  files = extractZip(await readStoredFile(fixture, pack));
  summaryText = extractPdfText(files['Revenue summary 2024.pdf']).replace(
    /\s+/g,
    ' ',
  );
});

test('holds the reports and only the PDFs that are paid in the year', () => {
  expect(Object.keys(files)).toEqual([
    'Revenue summary 2024.pdf',
    'Payments 2024.csv',
    '2024/03/INV-1001 Maria Lopez.pdf',
    '2024/06/INV-1002 =SUM(A1).pdf',
  ]);
});

test.each([
  'Revenue received $1,740.00',
  'Total invoiced $2,310.00',
  'Tax invoiced $210.00',
  'Unpaid at year end $520.00',
  'January $0.00 February $300.00 March $800.00 April $0.00',
  'June $550.00 July -$50.00 August $0.00 September $0.00',
  'December $140.00 Total $1,740.00',
  'Check $800.00 Card $500.00 Cash $300.00 Transfer $140.00 Total $1,740.00',
  'Unpaid at year start $0.00 Total invoiced $2,310.00 Revenue received -$1,740.00',
  'reopen an invoice -$50.00',
  'void invoices $0.00 Unpaid at year end $520.00',
  'INV-1003 · Maria Lopez · due Sep 1, 2024 $220.00',
  'INV-1005 · Zoë Nguyễn · due Nov 1, 2024 $300.00 Total $520.00',
])('prints %j in the summary', expectedText => {
  expect(summaryText).toContain(expectedText);
});

test('lists the payments and refunds as formula-safe UTF-8 CSV', () => {
  expect(files['Payments 2024.csv'].toString().split('\r\n')).toEqual([
    '\uFEFFDate,Type,Invoice,Client,Method,Amount,Client fee,Currency,Reference,Note',
    '2024-02-20,Payment,INV-1001,Maria Lopez,Cash,300.00,,USD,,',
    '2024-03-31,Payment,INV-1001,Maria Lopez,Check,800.00,,USD,,',
    '2024-06-05,Payment,INV-1002,"\'=SUM(A1)",Card,550.00,2.75,USD,pi_1,',
    '2024-07-02,Refund,INV-1002,"\'=SUM(A1)",Card,-50.00,,USD,pi_1,',
    '2024-12-31,Payment,INV-1005,Zoë Nguyễn,Transfer,140.00,,USD,,',
    '',
  ]);
});
