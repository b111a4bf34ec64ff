import {
  MAX_AMOUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from '~domain/limits';
import {renderDocumentHtml} from '~domain/templates/renderDocumentHtml';
import {
  createBrowserPage,
  findAccessibilityViolations,
  getVisibleText,
} from '~support/browser';
import {
  buildTestView,
  CARD_PAYMENT,
  CHECK_PAYMENT,
} from '~support/documentView';

const INPUTS_BY_STATE = {
  'an overdue invoice': {today: '2027-03-01'},
  'a receipt': {
    document: {amountPaid: 176560},
    payments: [CHECK_PAYMENT, CARD_PAYMENT],
  },
  'an approved quote': {
    kind: 'quote',
    document: {status: 'approved', approvedName: 'Helen Marsh'},
  },
};

let page;

beforeAll(async () => {
  ({page} = await createBrowserPage({colorScheme: 'dark'}));
});

async function renderView(input, width) {
  await page.setViewportSize({width, height: 844});
  await page.setContent(renderDocumentHtml(buildTestView(input)));
}

/** Returns an input in which every field that a user types is `text`. */
function createInputWithText(template, text, lineItem) {
  const party = {name: text, address: text, phone: text, email: text};
  return {
    business: {
      ...party,
      template,
      taxLabel: text,
      taxNumber: text,
      termsText: text,
      paymentInstructions: text,
    },
    client: party,
    document: {
      number: text,
      notes: text,
      lineItems: [
        {
          description: text,
          qty: 1,
          unitPrice: 100,
          taxable: false,
          ...lineItem,
        },
      ],
    },
  };
}

describe.each(['A', 'B', 'C'])('template %s', template => {
  describe.each([320, 1024])('at %i px', width => {
    test('displays the number, the parties, the due date and the balance', async () => {
      await renderView({business: {template}}, width);

      const text = await getVisibleText(page);
      expect(text).toContain('INV-1042');
      expect(text).toContain('48 Foundry Lane');
      expect(text).toContain('M-40217');
      expect(text).toContain('72 Birch Hollow');
      expect(text).toMatch(/Jan(uary)? 25, 2027/);
      expect(text).toMatch(/Balance due.*\$1,765\.60/);
    });

    test.each(Object.keys(INPUTS_BY_STATE))(
      'has no axe violation for %s',
      async state => {
        await renderView(
          {...INPUTS_BY_STATE[state], business: {template}},
          width,
        );

        expect(await findAccessibilityViolations(page)).toEqual([]);
      },
    );

    test('does not overflow with the longest text and amount', async () => {
      const lineItem = {
        description: 'W'.repeat(MAX_DESCRIPTION_LENGTH),
        unitPrice: MAX_AMOUNT,
      };

      await renderView(
        createInputWithText(template, 'W'.repeat(MAX_NAME_LENGTH), lineItem),
        width,
      );

      expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(
        width,
      );
    });
  });

  test('displays markup and mustache tags in user text literally', async () => {
    const text = 'Smith & Sons <Ltd> "{{number}}" </title><ltd>';

    await renderView(createInputWithText(template, text), 1024);

    expect(await getVisibleText(page)).toContain(text);
    expect(await page.locator('ltd').count()).toBe(0);
  });
});
