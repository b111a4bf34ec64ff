import fc from 'fast-check';
import {MAX_AMOUNT, MAX_QUANTITY} from '~domain/limits';
import {CURRENCIES} from '~domain/money/currencies';
import {
  formatAmountInput,
  formatMoney,
  formatQuantity,
} from '~domain/money/format';
import {parseAmount, parseQuantity} from '~domain/money/parse';

const RUN_OPTIONS = {seed: 1, numRuns: 1000};

const LOCALE_BY_CURRENCY = {
  AED: 'ar-AE',
  BRL: 'pt-BR',
  CAD: 'fr-CA',
  CHF: 'de-CH',
  CLP: 'es-CL',
  CZK: 'cs-CZ',
  DKK: 'da-DK',
  EUR: 'de-DE',
  ILS: 'he-IL',
  INR: 'en-IN',
  JPY: 'ja-JP',
  KES: 'en-KE',
  MYR: 'ms-MY',
  NGN: 'en-NG',
  NOK: 'nb-NO',
  PLN: 'pl-PL',
  SEK: 'sv-SE',
  THB: 'th-TH',
  TRY: 'tr-TR',
  VND: 'vi-VN',
  ZAR: 'en-ZA',
};

const optionsArbitrary = fc
  .constantFrom(...Object.keys(CURRENCIES))
  .map(currency => ({
    currency,
    locale: LOCALE_BY_CURRENCY[currency] ?? 'en-US',
  }));

test.each([
  ['formatAmountInput', formatAmountInput],
  ['formatMoney', formatMoney],
])('parseAmount inverts %s', (_, formatAmount) => {
  fc.assert(
    fc.property(
      fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT}),
      optionsArbitrary,
      (amount, options) => {
        expect(parseAmount(formatAmount(amount, options), options)).toBe(
          amount,
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('parseQuantity inverts formatQuantity', () => {
  const quantityArbitrary = fc
    .oneof(fc.nat(999999), fc.nat(MAX_QUANTITY * 1000))
    .map(thousandths => thousandths / 1000);

  fc.assert(
    fc.property(quantityArbitrary, optionsArbitrary, (quantity, options) => {
      expect(parseQuantity(formatQuantity(quantity, options), options)).toBe(
        quantity,
      );
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['parseAmount', 'a safe integer', parseAmount, Number.isSafeInteger],
  ['parseQuantity', 'a finite number', parseQuantity, Number.isFinite],
])(
  '%s returns null or %s for any text',
  (_name, _resultType, parseText, isValidResult) => {
    const textArbitrary = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.string({unit: fc.constantFrom(..."0123456789.,' -+$e")}),
    );

    fc.assert(
      fc.property(textArbitrary, optionsArbitrary, (text, options) => {
        const result = parseText(text, options);

        expect(result === null || isValidResult(result)).toBe(true);
      }),
      RUN_OPTIONS,
    );
  },
);
