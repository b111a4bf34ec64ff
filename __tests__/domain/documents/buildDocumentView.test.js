import {buildDocumentView} from '~domain/documents/buildDocumentView';
import {renderDocumentHtml} from '~domain/templates/renderDocumentHtml';
import {
  buildTestView,
  CARD_PAYMENT,
  CHECK_PAYMENT,
} from '~support/documentView';

describe('invoice', () => {
  test('lists the totals, then each active payment by local date', () => {
    const view = buildTestView({
      document: {amountPaid: 176560},
      payments: [
        CARD_PAYMENT,
        {...CHECK_PAYMENT, amount: 999, reversedAt: 1},
        CHECK_PAYMENT,
      ],
    });

    expect(view.totalRows).toEqual([
      {label: 'Subtotal', value: '$1,660.00'},
      {label: 'Tax 8.25% on $1,280.00', value: '$105.60'},
      {label: 'Total', value: '$1,765.60'},
      {label: 'Paid by check, Jan 15', value: '-$500.00'},
      {label: 'Paid by card, Jan 21', value: '-$1,265.60'},
    ]);
  });

  test('lists amountPaid as one row when payments is omitted', () => {
    const view = buildTestView({document: {amountPaid: 50000}});

    expect(view.totalRows.at(-1)).toEqual({
      label: 'Amount paid',
      value: '-$500.00',
    });
  });

  test('is overdue with its balance when part-paid after dueDate', () => {
    const view = buildTestView({
      document: {amountPaid: 50000},
      today: '2027-01-26',
    });

    expect(view).toMatchObject({
      badge: {label: 'Overdue'},
      finalRow: {value: '$1,265.60'},
    });
  });

  test('lists an overpayment and a zero balance', () => {
    const view = buildTestView({document: {amountPaid: 180000}});

    expect(view.totalRows.at(-1)).toEqual({label: 'Overpaid', value: '$34.40'});
    expect(view.finalRow.value).toBe('$0.00');
  });

  test('lists feeAmount apart from the totals', () => {
    const view = buildTestView({
      document: {amountPaid: 176560},
      payments: [CHECK_PAYMENT, CARD_PAYMENT],
    });

    expect(view.feeRows).toEqual([
      {label: 'Card payment', value: '$1,265.60'},
      {label: 'Online payment fee (0.5%)', value: '$6.33'},
      {label: 'Charged to your card', value: '$1,271.93'},
    ]);
  });

  test.each([
    [true, 'active', 'Online payments add a 0.5% fee ($8.83).'],
    [false, 'active', 'Checks payable to Larkfield.'],
    [true, 'not_connected', 'Checks payable to Larkfield.'],
  ])(
    'with clientFeeEnabled %s and processorStatus %s, howToPay starts with %j',
    (clientFeeEnabled, processorStatus, expectedLine) => {
      const view = buildTestView({
        business: {clientFeeEnabled, processorStatus},
      });

      expect(view.howToPay.lines[0]).toBe(expectedLine);
    },
  );

  test('requests no payment when void', () => {
    expect(buildTestView({document: {status: 'void'}})).toMatchObject({
      badge: {label: 'Void'},
      headline: {value: '$0.00'},
      finalRow: {value: '$0.00'},
      howToPay: null,
    });
  });
});

describe('quote', () => {
  test('is expired after validUntil', () => {
    expect(
      buildTestView({kind: 'quote', today: '2027-02-01'}).badge.label,
    ).toBe('Expired');
  });

  test('keeps its approval after conversion', () => {
    const view = buildTestView({
      kind: 'quote',
      document: {
        status: 'converted',
        approvedName: 'Nora Castillo',
        approvedAt: Date.parse('2027-01-22T02:05Z'),
      },
      signature: 'signature.png',
    });

    expect(view.approval).toEqual({
      label: 'Approved by',
      name: 'Nora Castillo',
      time: expect.stringMatching(/^Jan 21, 2027, 8:05\sPM$/),
      signature: 'signature.png',
    });
  });
});

test('prefers the snapshot and the stored totals to the current records', () => {
  const view = buildTestView({
    business: {taxRatePct: 20},
    document: {
      taxRatePct: 5,
      snapshot: {
        business: {name: 'Former Name', template: 'C'},
        client: {name: 'Helen Marsh', address: '1 Former Road'},
      },
    },
  });

  expect(view).toMatchObject({
    business: {name: 'Former Name'},
    client: {addressLines: ['1 Former Road']},
    template: {name: 'Minimal'},
    finalRow: {value: '$1,724.00'},
  });
});

test('recalculates the stale totals of a draft', () => {
  const view = buildTestView({
    document: {status: 'draft', tax: 1, total: 166001},
  });

  expect(view.finalRow.value).toBe('$1,765.60');
});

test('omits the tax row when taxRatePct is 0', () => {
  const view = buildTestView({business: {taxRatePct: 0}});

  expect(view.totalRows.map(row => row.label)).toEqual(['Subtotal', 'Total']);
});

test.each([
  ['CA', 'LETTER'],
  ['GB', 'A4'],
])('maps country %s to paperSize %s', (country, expectedPaperSize) => {
  expect(buildTestView({business: {country}}).paperSize).toBe(
    expectedPaperSize,
  );
});

test.each(['quote', 'invoice'])(
  'renders a draft %s without a client or optional fields',
  kind => {
    const view = buildDocumentView({
      kind,
      document: {
        status: 'draft',
        lineItems: [],
        amountPaid: 0,
        dueDate: '2027-01-25',
        validUntil: '2027-01-25',
      },
      business: {name: 'Sato', currency: 'JPY', taxRatePct: 10, template: 'B'},
      client: null,
      today: '2027-01-11',
    });

    expect(view).toMatchObject({
      number: 'Draft',
      client: null,
      finalRow: {value: '¥0'},
    });
    expect(renderDocumentHtml(view)).not.toMatch(/undefined|null|NaN/);
  },
);
