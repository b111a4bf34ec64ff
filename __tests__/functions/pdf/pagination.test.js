import {CHECK_PAYMENT} from '~support/documentView';
import {createLineItem, renderPages, renderText, TEMPLATES} from './fixtures';

const MIN_MARGIN = 47.5;

function createLineItems(count) {
  return Array(count).fill(createLineItem());
}

function createWords(count) {
  return Array.from({length: count}, (_, index) => `word${index}`);
}

function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width - 0.5 &&
    second.x < first.x + first.width - 0.5 &&
    first.baselineY - first.size < second.baselineY &&
    second.baselineY - second.size < first.baselineY
  );
}

/** Returns the text runs that overlap another run or cross a side margin. */
function findMisplacedRuns({textRuns, width}) {
  return textRuns.filter(
    run =>
      run.x < MIN_MARGIN ||
      run.x + run.width > width - MIN_MARGIN ||
      textRuns.some(other => other !== run && isOverlapping(run, other)),
  );
}

describe.each(TEMPLATES)('template %s', template => {
  test('continues a description that is longer than a page', async () => {
    const words = createWords(600);

    const text = await renderText({
      template,
      lineItems: [createLineItem({description: words.join(' ')})],
    });

    expect(text.match(/word\d+/g)).toEqual(words);
  });

  test('continues notes that are longer than a page', async () => {
    const words = createWords(1200);

    const text = await renderText({
      template,
      document: {notes: words.join(' ')},
    });

    expect(text.match(/word\d+/g)).toEqual(words);
  });

  test('continues totals that are longer than a page', async () => {
    const text = await renderText({
      template,
      document: {amountPaid: 6000},
      payments: Array(60).fill({...CHECK_PAYMENT, amount: 100}),
    });

    expect(text.match(/Paid by check/g)).toHaveLength(60);
  });

  test('reduces the spacing to fit 13 line items and terms on one page', async () => {
    const pages = await renderPages({
      template,
      lineItems: createLineItems(13),
      publicUrl: 'https://example.com/i/7kq2',
    });

    expect(pages).toHaveLength(1);
  });

  test('has no overlapping text at the input limits', async () => {
    const party = {
      name: 'W'.repeat(200),
      email: `${'m'.repeat(242)}@example.com`,
      address: 'x\n'.repeat(250),
    };

    const pages = await renderPages({
      template,
      business: {...party, currency: 'CHF'},
      client: party,
      document: {number: `${'W'.repeat(20)}1042`},
      lineItems: [
        createLineItem({description: 'x'.repeat(5000), unitPrice: 88888888888}),
        createLineItem({qty: 999999998.999, unitPrice: 1}),
      ],
    });

    expect(pages.flatMap(findMisplacedRuns)).toEqual([]);
  });
});

test.each([
  ['A', 21],
  ['B', 19],
  ['C', 17],
])(
  'template %s moves the totals to page 2 whole after %i line items',
  async (template, lineItemCount) => {
    const [, secondPage] = await renderPages({
      template,
      lineItems: createLineItems(lineItemCount),
    });

    expect(
      secondPage.text.toLowerCase().match(/water heater|subtotal|balance due/g),
    ).toEqual(['subtotal', 'balance due']);
  },
);

test.each(['A', 'B'])(
  'template %s repeats the table header on each page',
  async template => {
    const pages = await renderPages({template, lineItems: createLineItems(60)});

    expect(
      pages.map(page =>
        page.text.includes('Description Qty Unit price Taxable Amount'),
      ),
    ).toEqual([true, true, true]);
  },
);

test('numbers the pages', async () => {
  const text = await renderText({lineItems: createLineItems(60)});

  expect(text.match(/Page \d+ of \d+/g)).toEqual([
    'Page 1 of 3',
    'Page 2 of 3',
    'Page 3 of 3',
  ]);
});

test('prints all of MAX_LINE_ITEM_COUNT line items', async () => {
  const text = await renderText({lineItems: createLineItems(500)});

  expect(text.match(/Water heater/g)).toHaveLength(500);
});
