import {
  formatAmountInput,
  formatMoney,
  formatQuantity,
} from '~domain/money/format';

test.each([
  [124950, 'USD', 'en-US', '$1,249.50'],
  [-2000, 'USD', 'en-US', '-$20.00'],
  [-0, 'USD', 'en-US', '$0.00'],
  [99999999999, 'USD', 'en-US', '$999,999,999.99'],
  [124950, 'EUR', 'de-DE', '1.249,50\u00a0€'],
  [123456700, 'INR', 'en-IN', '₹12,34,567.00'],
  [11006, 'JPY', 'en-US', '¥11,006'],
])(
  'formatMoney formats %d %s in %s as %s',
  (amount, currency, locale, expected) => {
    expect(formatMoney(amount, {currency, locale})).toBe(expected);
  },
);

test('formatMoney throws for an unsupported currency', () => {
  expect(() => formatMoney(1, {currency: 'XXX', locale: 'en-US'})).toThrow(
    'currency must be a key of CURRENCIES, received XXX',
  );
});

test.each([
  [124950, 'USD', 'en-US', '1249.50'],
  [124950, 'EUR', 'de-DE', '1249,50'],
  [11006, 'JPY', 'ja-JP', '11006'],
])(
  'formatAmountInput formats %d %s in %s as %s',
  (amount, currency, locale, expected) => {
    expect(formatAmountInput(amount, {currency, locale})).toBe(expected);
  },
);

test.each([
  [1200, 'en-US', '1200'],
  [0.333, 'en-US', '0.333'],
  [1.5, 'de-DE', '1,5'],
])('formatQuantity formats %d in %s as %s', (quantity, locale, expected) => {
  expect(formatQuantity(quantity, {locale})).toBe(expected);
});
