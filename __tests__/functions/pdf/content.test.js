import {renderDocumentPdf} from '~server/pdf/renderDocumentPdf';
import {
  buildTestView,
  CARD_PAYMENT,
  CHECK_PAYMENT,
} from '~support/documentView';
import {extractPdfText} from '~support/pdf';
import {
  createImage,
  renderImageSizes,
  renderPages,
  renderTestPdf,
  renderText,
  TEMPLATES,
} from './fixtures';

const APPROVED_QUOTE = {
  kind: 'quote',
  document: {
    status: 'approved',
    approvedName: 'H. Marsh',
    approvedAt: Date.UTC(2027, 0, 12, 20, 5),
  },
};

describe.each(TEMPLATES)('template %s', template => {
  test('prints the parties, line items, totals, notes and terms', async () => {
    const expectedTexts = [
      'Larkfield Plumbing',
      '48 Foundry Lane',
      'M-40217',
      'Helen Marsh',
      'INV-1042',
      'Jan 11, 2027',
      'Water heater',
      'Subtotal $1,660.00',
      'Tax 8.25% on $1,280.00 $105.60',
      'Total $1,765.60',
      'Labor is guaranteed',
      'Parts remain ours',
      'Checks payable to Larkfield.',
    ];

    const text = await renderText({template});

    expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual(
      [],
    );
  });

  test('prints each payment above the balance due', async () => {
    const text = await renderText({
      template,
      document: {amountPaid: 50000},
      payments: [CHECK_PAYMENT],
    });

    expect(text).toMatch(
      /Paid by check, Jan 15 -\$500\.00\sBalance due[^$]+\$1,265\.60/i,
    );
  });

  test('marks a paid invoice', async () => {
    const text = await renderText({template, document: {amountPaid: 176560}});

    expect(text).toContain('PAID IN FULL');
  });

  test('prints the name and time of an approval', async () => {
    const text = await renderText({...APPROVED_QUOTE, template});

    expect(text).toMatch(/APPROVED BY\sH\. Marsh\sJan 12, 2027, 2:05\sPM/);
  });

  test('draws the signature of an approval', async () => {
    const signature = await createImage({width: 600, height: 200});

    expect(
      await renderImageSizes({...APPROVED_QUOTE, template, signature}),
    ).toEqual([{width: 144, height: 48}]);
  });

  test('marks a draft that has no client and no line items', async () => {
    const view = buildTestView({
      business: {template},
      document: {status: 'draft', number: null, lineItems: []},
    });

    const text = extractPdfText(
      await renderDocumentPdf({...view, client: null}),
    );

    expect(text).toContain('DRAFT');
  });

  test.each([
    ['wide', {width: 2000, height: 100, format: 'jpeg'}, 20],
    ['tall', {width: 100, height: 2000}, 0.05],
    ['transparent', {width: 300, height: 200, alpha: 0.5}, 1.5],
  ])(
    'keeps the aspect ratio of a %s logo',
    async (_, imageOptions, expectedRatio) => {
      const [{width, height}] = await renderImageSizes({
        template,
        logo: await createImage(imageOptions),
      });

      expect(width / height).toBeCloseTo(expectedRatio, 3);
    },
  );
});

test('marks a void invoice', async () => {
  expect(await renderText({document: {status: 'void'}})).toContain('VOID');
});

test('prints the online payment fee on a receipt', async () => {
  const text = await renderText({
    document: {amountPaid: 176560},
    payments: [CHECK_PAYMENT, CARD_PAYMENT],
  });

  expect(text).toContain('Charged to your card $1,271.93');
});

test('adds a link annotation for publicUrl', async () => {
  const pdf = await renderTestPdf({publicUrl: 'https://example.com/i/7kq2'});

  expect(pdf.toString('latin1')).toContain('/URI (https://example.com/i/7kq2)');
});

test.each([
  ['US', {width: 612, height: 792}],
  ['GB', {width: 595.28, height: 841.89}],
])('uses the paper size of country %s', async (country, expectedSize) => {
  expect(await renderPages({business: {country}})).toMatchObject([
    expectedSize,
  ]);
});
